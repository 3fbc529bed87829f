import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast, useToast } from '@/components/ui';
import { useSetBlocked } from '@/hooks/moderation/useSetBlocked';

type BlockPerson = (person: { id: string; displayName: string }) => Promise<boolean>;

/** Returns a function that confirms, blocks, and resolves to whether the person is now blocked. */
export function useBlockPerson(): BlockPerson {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const setBlocked = useSetBlocked();

  return async ({ id, displayName: name }) => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.block.title', { name }),
      message: t('settings.block.message'),
      confirmLabel: t('settings.block.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await setBlocked.mutateAsync({ userId: id, isBlocked: true });
      showToast({ message: t('settings.block.blocked', { name }), tone: 'success' });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
