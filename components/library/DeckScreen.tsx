import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ErrorState,
  IconButton,
  QueryContent,
  Screen,
  SkeletonPanel,
  SkeletonRows,
  useOfflineBanner,
} from '@/components/ui';
import { radii } from '@/constants/theme';
import { useLibraryDecks } from '@/hooks/library/useLibraryDecks';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAccount } from '@/hooks/useAccount';

import { DeckCards } from './DeckCards';
import { DeckMenu } from './DeckMenu';
import { DeckSources } from './DeckSources';
import { DeckSummary } from './DeckSummary';
import { useDeckListState } from './useDeckListState';
import { useDeckRemoval } from './useDeckRemoval';

function DeckSkeleton(): ReactElement {
  return (
    <>
      <SkeletonPanel height={180} radius={radii.card} />
      <SkeletonRows rowCount={4} />
    </>
  );
}

/** A sync that is under way may still bring the deck. */
function MissingDeck({ isExpected }: { isExpected: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isSyncing } = useSyncStatus();
  if (isExpected || isSyncing) return <DeckSkeleton />;
  return (
    <ErrorState
      icon="cards"
      title={t('library.deck.missingTitle')}
      message={t('library.deck.missingMessage')}
    />
  );
}

export function DeckScreen({ deckId }: { deckId: string }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const offlineBanner = useOfflineBanner();
  const deckListState = useDeckListState(useLibraryDecks());
  const { confirmRemoval, isRemoving } = useDeckRemoval();
  const deck = deckListState.data?.find((candidate) => candidate.id === deckId);

  if (!deck) {
    return (
      <Screen navigation="back">
        <QueryContent query={deckListState} skeleton={<DeckSkeleton />}>
          {() => <MissingDeck isExpected={isRemoving || deckListState.isFetching} />}
        </QueryContent>
      </Screen>
    );
  }

  const isOwner = deck.ownerId === userId;
  const action =
    isOwner && !isRemoving ? (
      <DeckMenu deck={deck} onDelete={() => void confirmRemoval(deck)} />
    ) : (
      <IconButton
        icon="remove"
        accessibilityLabel={t('library.deck.unsubscribe')}
        isBusy={isRemoving}
        onPress={() => void confirmRemoval(deck)}
      />
    );

  return (
    <Screen
      navigation="back"
      action={action}
      banner={offlineBanner}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <DeckCards deck={deck} isOwner={isOwner}>
        <DeckSummary deck={deck} isOwner={isOwner} />
        {isOwner && <DeckSources deckId={deck.id} />}
      </DeckCards>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
});
