import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast, useToast } from '@/components/ui';
import { useDeleteCard } from '@/hooks/library/useDeleteCard';
import { useSuspendCard } from '@/hooks/library/useSuspendCard';

interface CardActions {
  confirmDeletion: (cardId: string, onDeleted?: () => void) => Promise<void>;
  isDeleting: boolean;
  setSuspended: (cardId: string, isSuspended: boolean) => void;
}

/** Deleting and suspending, with their dialog and toasts. The caller may unmount meanwhile. */
export function useCardActions(): CardActions {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const deleteCard = useDeleteCard();
  const suspendCard = useSuspendCard();

  async function confirmDeletion(cardId: string, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('library.card.deleteTitle'),
      message: t('library.card.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCard
      .mutateAsync(cardId, { onSuccess: () => onDeleted?.() })
      .then(() => showToast({ message: t('library.card.deleted'), tone: 'success' }), showError);
  }

  function setSuspended(cardId: string, isSuspended: boolean): void {
    const message = t(isSuspended ? 'library.card.suspended' : 'library.card.unsuspended');
    suspendCard
      .mutateAsync({ cardId, isSuspended })
      .then(() => showToast({ message, tone: 'success' }), showError);
  }

  return { confirmDeletion, isDeleting: deleteCard.isPending, setSuspended };
}
