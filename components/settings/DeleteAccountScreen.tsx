import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSchema } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PasswordField } from '@/components/auth/CredentialFields';
import { getFieldError } from '@/components/auth/field-errors';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { SubmitFooter } from '@/components/auth/SubmitFooter';
import { RowGroup, Screen, Text, useConfirmation } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useDeleteAccount } from '@/hooks/settings/useDeleteAccount';

import { IconRow } from './IconRow';

const passwordFormSchema = z.object({ password: passwordSchema });

const CONSEQUENCES = [
  { name: 'deleted', icon: 'cards' },
  { name: 'messages', icon: 'chat' },
  { name: 'groups', icon: 'group' },
  { name: 'copies', icon: 'copy' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { signInMethod } = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const deleteAccount = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  async function confirmDeletion(credentials: { password?: string } = {}): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.subtitle'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate(credentials);
  }

  return (
    <Screen
      isNarrow
      navigation="back"
      footer={
        <SubmitFooter
          label={t('settings.deleteAccount.submit')}
          variant="danger"
          mutation={deleteAccount}
          onPress={signInMethod === 'password' ? handleSubmit(confirmDeletion) : confirmDeletion}
        />
      }
    >
      <FormIntroduction
        icon="trash"
        color={colors.danger}
        title={t('settings.deleteAccount.heading')}
        subtitle={t('settings.deleteAccount.subtitle')}
      />
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <IconRow key={name} icon={icon} title={t(`settings.deleteAccount.${name}`)} />
        ))}
      </RowGroup>
      {signInMethod === 'password' ? (
        <PasswordField
          control={control}
          name="password"
          error={getFieldError(deleteAccount.error)}
          label={t('settings.deleteAccount.password')}
          isLabelHidden
        />
      ) : (
        <Text color={colors.textSecondary}>{t(`settings.deleteAccount.${signInMethod}`)}</Text>
      )}
    </Screen>
  );
}
