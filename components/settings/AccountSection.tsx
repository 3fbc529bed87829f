import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { type UnsentWork, useCountUnsentWork } from '@/hooks/settings/useCountUnsentWork';

import { IconRow } from './IconRow';
import { SettingsSection } from './SettingsSection';

function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();
  const countUnsentWork = useCountUnsentWork();
  const signOut = useSignOut();

  async function confirmSignOut({ reviewCount, importCount }: UnsentWork): Promise<void> {
    const warnings = [
      reviewCount > 0 && t('settings.signOut.unsentReviews', { count: reviewCount }),
      importCount > 0 && t('settings.signOut.unsentImports', { count: importCount }),
    ].filter(Boolean);
    const isConfirmed = await requestConfirmation(
      warnings.length > 0
        ? {
            title: t('settings.signOut.unsentTitle'),
            message: [...warnings, t('settings.signOut.unsentAdvice')].join(' '),
            confirmLabel: t('settings.signOut.unsentConfirm'),
            isDestructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (isConfirmed) signOut.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <IconRow
      icon="logout"
      title={t('settings.signOut.action')}
      hasChevron={false}
      isBusy={countUnsentWork.isPending}
      onPress={() =>
        countUnsentWork.mutate(undefined, { onSuccess: confirmSignOut, onError: showErrorToast })
      }
    />
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { signInMethod } = useCurrentUser();

  return (
    <SettingsSection title={t('settings.sections.account')}>
      {signInMethod === 'password' && (
        <IconRow
          icon="key"
          title={t('settings.changePassword.title')}
          onPress={() => router.push('/settings/password')}
        />
      )}
      <SignOutRow />
      <IconRow
        icon="trash"
        title={t('settings.deleteAccount.title')}
        titleColor={colors.danger}
        onPress={() => router.push('/settings/delete-account')}
      />
    </SettingsSection>
  );
}
