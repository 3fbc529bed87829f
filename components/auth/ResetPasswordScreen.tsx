import { zodResolver } from '@hookform/resolvers/zod';
import {
  newPasswordSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  resetCodeSchema,
} from '@riffle/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Identifier, Screen, TextButton, useErrorToast, useToast } from '@/components/ui';
import { deckColors, MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useRequestResetCode } from '@/hooks/auth/useRequestResetCode';
import { useResetPassword } from '@/hooks/auth/useResetPassword';

import { NewPasswordField } from './CredentialFields';
import { getFieldError } from './field-errors';
import { FormField } from './FormField';
import { FormIntroduction } from './FormIntroduction';
import { SubmitFooter } from './SubmitFooter';

const resetPasswordSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });

function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => showToast({ message: t('auth.resetPassword.resent'), tone: 'success' }),
      onError: showErrorToast,
    });
  }

  return (
    <TextButton
      label={t('auth.resetPassword.resend')}
      icon="refresh"
      isDisabled={requestCode.isPending}
      onPress={resendCode}
    />
  );
}

export function ResetPasswordScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => resetPassword.mutate({ ...values, email }));

  return (
    <Screen
      isNarrow
      navigation="back"
      footer={
        <SubmitFooter
          label={t('auth.resetPassword.submit')}
          mutation={resetPassword}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icon="mail"
        color={deckColors.blue}
        title={t('auth.resetPassword.title')}
        subtitle={t('auth.resetPassword.subtitle', { minutes: RESET_CODE_LIFETIME_MINUTES })}
      >
        <Identifier variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {email}
        </Identifier>
      </FormIntroduction>
      <FormField
        control={control}
        name="code"
        error={getFieldError(resetPassword.error)}
        label={t('auth.resetPassword.code')}
        invalidMessage={t('auth.resetPassword.codeError', { length: RESET_CODE_LENGTH })}
        icon="key"
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <NewPasswordField
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
