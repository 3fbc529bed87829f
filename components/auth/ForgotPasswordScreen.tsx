import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { useRequestResetCode } from '@/hooks/auth/useRequestResetCode';

import { EmailField } from './CredentialFields';
import { FormIntroduction } from './FormIntroduction';
import { SubmitFooter } from './SubmitFooter';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => router.push({ pathname: '/reset-password', params: { email } }),
    }),
  );

  return (
    <Screen
      isNarrow
      navigation="back"
      footer={
        <SubmitFooter
          label={t('auth.forgotPassword.submit')}
          mutation={requestCode}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icon="key"
        color={deckColors.yellow}
        title={t('auth.forgotPassword.title')}
        subtitle={t('auth.forgotPassword.subtitle')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
