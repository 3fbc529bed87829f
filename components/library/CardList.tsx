import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryContent, RowGroupItem, SkeletonRows } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCardList, type CardListEntry, type CardListFilter } from '@/hooks/library/useCardList';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';

import { CardRow } from './CardRow';
import { CardSheet } from './CardSheet';

interface Props {
  /** With `null`, only `header` is shown. */
  filter: CardListFilter | null;
  /** The decks that the matching cards may belong to. */
  decks: readonly LocalDeck[];
  header: ReactElement;
  emptyState: ReactElement;
  refreshControl?: FlatListProps<CardListEntry>['refreshControl'];
}

/** A virtualized list of the cards that match `filter`. Pressing one opens its sheet. */
export function CardList({
  filter,
  decks,
  header,
  emptyState,
  refreshControl,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { query, loadMore } = useCardList(filter);
  const [selectedCard, setSelectedCard] = useState<CardListEntry | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedDeck = decks.find((deck) => deck.id === selectedCard?.deckId);
  const cards = (filter && query.data) ?? [];

  function openCard(card: CardListEntry): void {
    Keyboard.dismiss();
    setSelectedCard(card);
    setIsSheetVisible(true);
  }

  return (
    <>
      <FlatList
        data={cards}
        keyExtractor={(card) => card.id}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={cards.length}>
            <CardRow card={item} onPress={() => openCard(item)} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={filter ? undefined : styles.soleHeader}
        ListEmptyComponent={
          filter && (
            <QueryContent query={query} skeleton={<SkeletonRows />}>
              {() => !query.isPlaceholderData && emptyState}
            </QueryContent>
          )
        }
        onEndReached={loadMore}
        refreshControl={refreshControl}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      />
      {selectedCard && selectedDeck && (
        <CardSheet
          cardId={selectedCard.id}
          deck={selectedDeck}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  soleHeader: { flexGrow: 1 },
});
