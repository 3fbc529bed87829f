import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@riffle/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from './FormField';

const PASSWORD_LENGTHS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

export function EmailField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.fields.email')}
      invalidMessage={t('auth.fields.emailError')}
      icon="mail"
      autoComplete="email"
      textContentType="username"
      inputMode="email"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.fields.password')}
      invalidMessage={t('auth.fields.passwordError')}
      icon="lock"
      autoComplete="current-password"
      secureTextEntry
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.fields.newPassword')}
      hint={t('auth.fields.newPasswordHint', PASSWORD_LENGTHS)}
      invalidMessage={t('auth.fields.newPasswordError', PASSWORD_LENGTHS)}
      icon="lock"
      autoComplete="new-password"
      secureTextEntry
      {...props}
    />
  );
}
