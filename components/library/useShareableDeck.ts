import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast } from '@/components/ui';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useUpdateDeck } from '@/hooks/library/useUpdateDeck';

/**
 * Returns a function that calls `shareDeck` once the deck is not private. For a private deck it
 * first offers to show the deck to friends.
 */
export function useShareableDeck(): (deck: LocalDeck, shareDeck: () => void) => Promise<void> {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();
  const updateDeck = useUpdateDeck();

  return async (deck, shareDeck) => {
    if (deck.visibility !== 'private') return shareDeck();
    const isConfirmed = await requestConfirmation({
      title: t('library.visibility.shareTitle'),
      message: t('library.visibility.shareMessage'),
      confirmLabel: t('library.visibility.shareConfirm'),
    });
    if (!isConfirmed) return;
    updateDeck.mutate(
      { id: deck.id, visibility: 'friends' },
      { onSuccess: () => shareDeck(), onError: showError },
    );
  };
}
