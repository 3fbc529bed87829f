import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast, useGoBack, useToast } from '@/components/ui';
import { useUnsubscribeFromDeck } from '@/hooks/groups/useUnsubscribeFromDeck';
import { useDeleteDeck } from '@/hooks/library/useDeleteDeck';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useAccount } from '@/hooks/useAccount';

interface DeckRemoval {
  confirmRemoval: (deck: LocalDeck) => Promise<void>;
  /** Stays true after success, while the screen closes. */
  isRemoving: boolean;
}

/** Deletes the user's own deck or unsubscribes from a group's, then closes the screen. */
export function useDeckRemoval(): DeckRemoval {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const showToast = useToast();
  const showError = useErrorToast();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const mutations = { deletion: useDeleteDeck(), unsubscription: useUnsubscribeFromDeck() };

  async function confirmRemoval(deck: LocalDeck): Promise<void> {
    const kind = deck.ownerId === userId ? 'deletion' : 'unsubscription';
    const isConfirmed = await requestConfirmation({
      title: t(`library.${kind}.title`, { title: deck.title }),
      message: t(`library.${kind}.message`),
      confirmLabel: t(`library.${kind}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutations[kind].mutate(deck.id, {
      onSuccess() {
        showToast({ message: t(`library.${kind}.done`), tone: 'success' });
        goBack();
      },
      onError: showError,
    });
  }

  const isRemoving = Object.values(mutations).some(
    (mutation) => mutation.isPending || mutation.isSuccess,
  );
  return { confirmRemoval, isRemoving };
}
