import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareableDeck } from '@/components/library/useShareableDeck';
import {
  EmptyState,
  IconTile,
  QueryContent,
  Row,
  RowGroup,
  Sheet,
  SkeletonRows,
} from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { type LocalDeck, useLibraryDecks } from '@/hooks/library/useLibraryDecks';

interface Props {
  isVisible: boolean;
  onClose: () => void;
  /** Receives a deck that is not private. */
  onSelect: (deckId: string) => void;
}

export function DeckPickerSheet({ isVisible, onClose, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const decksQuery = useLibraryDecks();
  const shareWhenVisible = useShareableDeck();

  function selectDeck(deck: LocalDeck): void {
    onClose();
    void shareWhenVisible(deck, () => onSelect(deck.id));
  }

  function describeDeck(deck: LocalDeck): string {
    const cardCount = t('common.cardCount', { count: deck.cardCount });
    return deck.visibility === 'private' ? t('chat.deck.private', { cardCount }) : cardCount;
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('chat.composer.shareDeck')}>
      <QueryContent query={decksQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(decks) =>
          decks.length === 0 ? (
            <EmptyState
              isCompact
              icon="cards"
              title={t('chat.deck.emptyTitle')}
              message={t('chat.deck.emptyMessage')}
            />
          ) : (
            <RowGroup isRaised>
              {decks.map((deck) => (
                <Row
                  key={deck.id}
                  title={deck.title}
                  subtitle={describeDeck(deck)}
                  leading={<IconTile icon={deck.icon} color={deckColors[deck.color]} />}
                  onPress={() => selectDeck(deck)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
