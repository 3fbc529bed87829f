import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast, useToast } from '@/components/ui';
import { useDeleteCards } from '@/hooks/library/useDeleteCards';
import { useSuspendCard } from '@/hooks/library/useSuspendCard';

interface CardActions {
  confirmDeletion: (cardIds: readonly string[], onDeleted?: () => void) => Promise<void>;
  isDeleting: boolean;
  setSuspended: (cardId: string, isSuspended: boolean) => void;
}

/** Deleting and suspending, with their dialog and toasts. The caller may unmount meanwhile. */
export function useCardActions(): CardActions {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const deleteCards = useDeleteCards();
  const suspendCard = useSuspendCard();

  async function confirmDeletion(
    cardIds: readonly string[],
    onDeleted?: () => void,
  ): Promise<void> {
    const count = cardIds.length;
    const isConfirmed = await requestConfirmation({
      title: t('library.card.deleteTitle', { count }),
      message: t('library.card.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCards
      .mutateAsync(cardIds, { onSuccess: () => onDeleted?.() })
      .then(
        () => showToast({ message: t('library.card.deleted', { count }), tone: 'success' }),
        showError,
      );
  }

  function setSuspended(cardId: string, isSuspended: boolean): void {
    const message = t(isSuspended ? 'library.card.suspended' : 'library.card.unsuspended');
    suspendCard
      .mutateAsync({ cardId, isSuspended })
      .then(() => showToast({ message, tone: 'success' }), showError);
  }

  return { confirmDeletion, isDeleting: deleteCards.isPending, setSuspended };
}
