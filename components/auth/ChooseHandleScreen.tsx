import { zodResolver } from '@hookform/resolvers/zod';
import { handleSchema } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Avatar, Button, Screen, ScreenTitle, TextButton } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useChooseHandle } from '@/hooks/auth/useChooseHandle';
import { useSessionStore } from '@/hooks/auth/useSessionStore';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';
import { getErrorMessage } from '@/i18n/error-message';

import { FormField } from './FormField';

const chooseHandleSchema = z.object({ handle: handleSchema });

export function ChooseHandleScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.session?.user.id ?? '');
  const chooseHandle = useChooseHandle();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(chooseHandleSchema),
    defaultValues: { handle: '' },
  });
  const handle = useWatch({ control, name: 'handle' });
  const submitForm = handleSubmit((values) => chooseHandle.mutate(values));
  useHideSplashScreen();

  return (
    <Screen
      isNarrow
      footer={
        <Button
          label={t('auth.handle.submit')}
          isBusy={chooseHandle.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextButton
        label={t('auth.handle.switchAccount')}
        variant="body"
        color={colors.textSecondary}
        onPress={signOut.mutate}
        style={styles.switchAccount}
      />
      <View style={styles.introduction}>
        <Avatar name={handle.trim() || '@'} colorSeed={userId} size={72} />
        <ScreenTitle title={t('auth.handle.title')} subtitle={t('auth.handle.subtitle')} />
      </View>
      <FormField
        control={control}
        name="handle"
        label={t('auth.handle.label')}
        placeholder={t('auth.handle.placeholder')}
        hint={t('auth.handle.rule')}
        invalidMessage={t('auth.handle.rule')}
        error={chooseHandle.error && getErrorMessage(chooseHandle.error)}
        icon="at"
        autoComplete="off"
        autoFocus
        returnKeyType="go"
        onChange={chooseHandle.reset}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switchAccount: { alignSelf: 'flex-end', marginTop: spacing.sm },
  introduction: { gap: spacing.lg, paddingBottom: spacing.md },
});
