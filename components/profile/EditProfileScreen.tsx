import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, handleSchema, MAX_DISPLAY_NAME_LENGTH } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormField } from '@/components/auth/FormField';
import { ProgressVisibilityRow } from '@/components/progress/ProgressVisibilityRow';
import { Button, FieldError, Screen, useDiscardGuard, useGoBack, useToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUpdateCurrentUser } from '@/hooks/auth/useUpdateCurrentUser';
import { getErrorMessage } from '@/i18n/error-message';
import { isApiError } from '@/lib/api-error';

import { AvatarEditor } from './AvatarEditor';

const profileSchema = z.object({ displayName: displayNameSchema, handle: handleSchema });

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, handle } = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const showToast = useToast();
  const goBack = useGoBack();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, handle: handle ?? '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const errorMessage = updateUser.error && getErrorMessage(updateUser.error);
  const isHandleTaken = isApiError(updateUser.error, 'conflict');

  function leaveAfterSaving(): void {
    showToast({ message: t('profile.edit.saved'), tone: 'success' });
    allowLeaving();
    goBack();
  }

  const submitForm = handleSubmit((values) =>
    updateUser.mutate(values, { onSuccess: leaveAfterSaving }),
  );

  return (
    <Screen
      isNarrow
      navigation="back"
      title={t('profile.edit.title')}
      contentStyle={styles.content}
      footer={
        <>
          <FieldError message={isHandleTaken ? null : errorMessage} />
          <Button label={t('common.save')} isBusy={updateUser.isPending} onPress={submitForm} />
        </>
      }
    >
      <AvatarEditor />
      <FormField
        control={control}
        name="displayName"
        label={t('profile.edit.name')}
        invalidMessage={t('profile.edit.nameInvalid', { maxLength: MAX_DISPLAY_NAME_LENGTH })}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField
        control={control}
        name="handle"
        label={t('auth.handle.label')}
        hint={t('auth.handle.rule')}
        invalidMessage={t('auth.handle.rule')}
        error={isHandleTaken ? errorMessage : null}
        icon="at"
        autoComplete="off"
        returnKeyType="done"
        onChange={updateUser.reset}
        onSubmitEditing={() => submitForm()}
      />
      <ProgressVisibilityRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
