import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, passwordSchema } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button, RequestError, Screen, TextButton } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/auth/useSignIn';

import { EmailField, PasswordField } from './CredentialFields';
import { LegalAgreement } from './LegalAgreement';
import { ProviderButtons } from './ProviderButtons';
import { SessionEndNotice } from './SessionEndNotice';
import { SignInHero } from './SignInHero';

/** From the e-mail field down to the end of the button. */
const KEYBOARD_CLEARANCE = 2 * (sizes.control + spacing.xxl);

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  function openWithEmail(pathname: string): void {
    router.push({ pathname, params: { email: getValues('email') } });
  }

  return (
    <Screen isNarrow keyboardClearance={KEYBOARD_CLEARANCE}>
      <SignInHero />
      <SessionEndNotice />
      <EmailField
        control={control}
        name="email"
        isLabelHidden
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isLabelHidden
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={signIn.error} />
      <Button label={t('auth.signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
      <View style={styles.links}>
        <TextButton
          label={t('auth.signIn.forgotPassword')}
          variant="body"
          color={colors.textSecondary}
          onPress={() => openWithEmail('/forgot-password')}
        />
        <TextButton
          label={t('auth.signIn.createAccount')}
          onPress={() => openWithEmail('/create-account')}
        />
      </View>
      <ProviderButtons />
      <LegalAgreement />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
