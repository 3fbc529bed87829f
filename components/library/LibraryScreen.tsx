import { normalizeSearchText } from '@riffle/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportList } from '@/components/import/ImportList';
import {
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ScreenTitle,
  SearchField,
  SectionHeader,
  useOfflineBanner,
  useRefreshControl,
} from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useLibraryDecks, type LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useDebouncedText } from '@/hooks/useDebouncedText';

import { CardList } from './CardList';
import { DeckGrid, DeckGridSkeleton } from './DeckGrid';
import { NewDeckButton } from './NewDeckButton';
import { useDeckListState } from './useDeckListState';

function openImport(): void {
  router.push('/import');
}

function LibraryTitle({ decks }: { decks: readonly LocalDeck[] }): ReactElement {
  const { t } = useTranslation();
  const dueCount = decks.reduce((sum, deck) => sum + (deck.isPaused ? 0 : deck.dueCount), 0);
  const summary = t('library.summary', {
    decks: t('library.deckCount', { count: decks.length }),
    due: t('library.dueCardCount', { count: dueCount }),
  });
  return (
    <ScreenTitle
      title={t('library.title')}
      subtitle={decks.length > 0 ? summary : undefined}
      action={
        <IconButton
          icon="add"
          variant="primary"
          size={sizes.tabs}
          accessibilityLabel={t('library.addMaterial')}
          onPress={openImport}
        />
      }
    />
  );
}

function DeckOverview({ decks }: { decks: readonly LocalDeck[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ImportList />
      {decks.length > 0 ? (
        <DeckGrid decks={decks} />
      ) : (
        <EmptyState
          title={t('library.empty.title')}
          message={t('library.empty.message')}
          actionLabel={t('library.empty.action')}
          onAction={openImport}
        />
      )}
      <NewDeckButton />
    </>
  );
}

function DeckSearchResults({ decks }: { decks: readonly LocalDeck[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {decks.length > 0 && <SectionHeader title={t('library.search.decks')} />}
      {decks.length > 0 && <DeckGrid decks={decks} />}
      <SectionHeader title={t('library.search.cards')} />
    </>
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const offlineBanner = useOfflineBanner();
  const refreshControl = useRefreshControl(useSyncNow());
  const deckListState = useDeckListState(useLibraryDecks());
  const decks = deckListState.data ?? [];
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(useDebouncedText(searchText));
  const matchingDecks = decks.filter((deck) =>
    normalizeSearchText(deck.title).includes(searchTerm),
  );

  const header = (
    <View style={styles.header}>
      <LibraryTitle decks={decks} />
      {offlineBanner}
      {(decks.length > 0 || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('library.search.placeholder')}
        />
      )}
      <QueryContent query={deckListState} skeleton={<DeckGridSkeleton />}>
        {() =>
          searchTerm ? <DeckSearchResults decks={matchingDecks} /> : <DeckOverview decks={decks} />
        }
      </QueryContent>
    </View>
  );

  return (
    <Screen isTab isScrollable={false} contentStyle={styles.content}>
      <CardList
        filter={searchTerm ? { status: 'all', searchText: searchTerm } : null}
        decks={decks}
        header={header}
        refreshControl={refreshControl}
        emptyState={
          // The wrapper keeps the message at the top of the list, above the open keyboard.
          <View>
            <EmptyState
              isCompact
              icon="search"
              title={t('library.search.noCards')}
              message={t('library.search.noCardsMessage')}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  header: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
