import { CARD_STATES } from '@riffle/domain';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ChipGroup,
  EmptyState,
  SearchField,
  SectionHeader,
  TextButton,
  useIsLargeText,
  useRefreshControl,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { CardStatusFilter } from '@/hooks/library/useCardList';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useSuspendedCardCount } from '@/hooks/library/useSuspendedCardCount';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useDebouncedText } from '@/hooks/useDebouncedText';

import { CardList } from './CardList';
import { openCardCheck } from './open-card-check';

const MIN_SEARCHABLE_CARD_COUNT = 20;

interface StatusChipsProps {
  deck: LocalDeck;
  value: CardStatusFilter;
  onChange: (status: CardStatusFilter) => void;
}

function StatusChips({ deck, value, onChange }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const counts = { ...deck.stateCounts, all: 0, suspended: useSuspendedCardCount(deck.id) };
  const options = (['all', ...CARD_STATES, 'suspended'] as const)
    .filter((status) => status === 'all' || status === value || counts[status] > 0)
    .map((status) => ({
      value: status,
      label: t(`library.statuses.${status}`),
      count: counts[status],
    }));
  return (
    <ChipGroup
      options={options}
      value={value}
      onChange={onChange}
      countColor={colors.textSecondary}
    />
  );
}

interface Props {
  deck: LocalDeck;
  isOwner: boolean;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function DeckCards({ deck, isOwner, children }: Props): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useSyncNow());
  const [status, setStatus] = useState<CardStatusFilter>('all');
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedText(searchText);
  const hasCards = deck.cardCount > 0;
  const isLargeText = useIsLargeText();

  const selectButton = isOwner && hasCards && (
    <TextButton
      label={t(isLargeText ? 'library.deck.selectLabel' : 'library.deck.select')}
      accessibilityLabel={t('library.deck.selectLabel')}
      variant="captionStrong"
      onPress={() => openCardCheck(deck.id)}
      style={isLargeText ? styles.stackedSelectButton : styles.selectButton}
    />
  );
  const header = (
    <View style={styles.header}>
      {children}
      <SectionHeader
        title={t('library.deck.cards')}
        actionLabel={isOwner ? t('library.deck.newCard') : undefined}
        onAction={() => router.push(`/decks/${deck.id}/new-card`)}
        trailing={!isLargeText && selectButton}
      />
      {isLargeText && selectButton}
      {(deck.cardCount >= MIN_SEARCHABLE_CARD_COUNT || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('library.deck.searchPlaceholder')}
        />
      )}
      {hasCards && <StatusChips deck={deck} value={status} onChange={setStatus} />}
    </View>
  );
  const emptyState = hasCards ? (
    <EmptyState
      isCompact
      icon="search"
      title={t('library.search.noCards')}
      message={t('library.deck.noMatchMessage')}
    />
  ) : (
    <EmptyState
      isCompact
      title={t('library.deck.emptyTitle')}
      message={t(isOwner ? 'library.deck.emptyMessage' : 'library.deck.emptySharedMessage')}
    />
  );

  return (
    <CardList
      filter={{ deckId: deck.id, status, searchText: searchTerm }}
      decks={[deck]}
      header={header}
      emptyState={emptyState}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  // The right margin keeps its touch target apart from that of the header's action.
  selectButton: { marginVertical: -spacing.md, marginRight: spacing.md },
  stackedSelectButton: { alignSelf: 'flex-end' },
});
