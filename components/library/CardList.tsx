import { useState, type ReactElement } from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryContent, RowGroupItem, SkeletonRows } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCardList, type CardListEntry, type CardListFilter } from '@/hooks/library/useCardList';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';

import { CardRow } from './CardRow';
import { CardSheet } from './CardSheet';

/** Kept visible between the focused search field and the keyboard. */
const SEARCH_RESULTS_HEIGHT = 140;

interface Props {
  /** With `null`, only `header` is shown. */
  filter: CardListFilter | null;
  /** The decks that the matching cards may belong to. */
  decks: readonly LocalDeck[];
  header: ReactElement;
  emptyState: ReactElement;
  refreshControl?: FlatListProps<CardListEntry>['refreshControl'];
}

/** Keeps a search field in `header` above the keyboard, which a plain list does only on iOS. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={SEARCH_RESULTS_HEIGHT} />;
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
        renderScrollComponent={renderScrollView}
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
