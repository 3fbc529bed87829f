import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema, passwordSchema } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewPasswordField, PasswordField } from '@/components/auth/CredentialFields';
import { getFieldError } from '@/components/auth/field-errors';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { SubmitFooter } from '@/components/auth/SubmitFooter';
import { Screen, useGoBack, useToast } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { useChangePassword } from '@/hooks/settings/useChangePassword';

const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const changePassword = useChangePassword();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  function handleSaved(): void {
    showToast({ message: t('settings.changePassword.saved'), tone: 'success' });
    goBack();
  }

  const submitForm = handleSubmit((values) =>
    changePassword.mutate(values, { onSuccess: handleSaved }),
  );

  return (
    <Screen
      isNarrow
      navigation="back"
      footer={
        <SubmitFooter
          label={t('settings.changePassword.submit')}
          mutation={changePassword}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icon="key"
        color={deckColors.yellow}
        title={t('settings.changePassword.title')}
        subtitle={t('settings.changePassword.subtitle')}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        error={getFieldError(changePassword.error)}
        label={t('settings.changePassword.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
