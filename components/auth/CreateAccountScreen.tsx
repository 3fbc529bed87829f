import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, newPasswordSchema } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { useCreateAccount } from '@/hooks/auth/useCreateAccount';

import { EmailField, NewPasswordField } from './CredentialFields';
import { getFieldError } from './field-errors';
import { FormIntroduction } from './FormIntroduction';
import { LegalAgreement } from './LegalAgreement';
import { SubmitFooter } from './SubmitFooter';

const createAccountSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function CreateAccountScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const createAccount = useCreateAccount();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createAccountSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submitForm = handleSubmit((credentials) => createAccount.mutate(credentials));

  return (
    <Screen
      isNarrow
      navigation="back"
      footer={
        <SubmitFooter
          label={t('auth.createAccount.submit')}
          mutation={createAccount}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icon="bolt"
        color={deckColors.mint}
        title={t('auth.createAccount.title')}
        subtitle={t('auth.createAccount.subtitle')}
      />
      <EmailField
        control={control}
        name="email"
        error={getFieldError(createAccount.error)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.fields.password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <LegalAgreement />
    </Screen>
  );
}
