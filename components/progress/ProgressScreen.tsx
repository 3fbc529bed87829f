import { countCards, summarizeProgress } from '@riffle/domain';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { QueryContent, Screen, SkeletonChart, SkeletonRows } from '@/components/ui';
import { useOwnProgress } from '@/hooks/progress/useOwnProgress';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { OwnProgressData } from '@/lib/progress-data';

import { CardStatesPanel } from './CardStatesPanel';
import { DeckMasteryPanel } from './DeckMasteryPanel';
import { FirstStepsPanel } from './FirstStepsPanel';
import { ForecastPanel } from './ForecastPanel';
import { LevelPanel } from './LevelPanel';
import { ProgressVisibilityRow } from './ProgressVisibilityRow';
import { ReviewsPanel } from './ReviewsPanel';
import { StreakPanel } from './StreakPanel';
import { SyncNotice } from './SyncNotice';
import { WeakSpotsPanel } from './WeakSpotsPanel';

function ProgressSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRows rowCount={1} />
      <SkeletonChart height={248} />
      <SkeletonRows rowCount={2} />
      <SkeletonChart height={156} />
    </>
  );
}

function OwnProgress({ data }: { data: OwnProgressData }): ReactElement {
  const { dailySummaries, today } = data;
  const summary = useMemo(() => summarizeProgress(dailySummaries, today), [dailySummaries, today]);
  const hasReviews = summary.reviewCount > 0;

  return (
    <>
      <SyncNotice />
      <LevelPanel summary={summary} />
      {!hasReviews && <FirstStepsPanel hasCards={countCards(data.stateCounts) > 0} />}
      <ReviewsPanel summary={summary} />
      <CardStatesPanel counts={data.stateCounts} />
      {hasReviews && <WeakSpotsPanel concepts={data.weakConcepts} />}
      <StreakPanel summary={summary} dailySummaries={dailySummaries} />
      <ForecastPanel days={data.dueForecast} dueTodayCount={data.dueTodayCount} />
      <DeckMasteryPanel
        decks={data.decks}
        onOpenDeck={(deckId) => router.push(`/decks/${deckId}`)}
      />
      <ProgressVisibilityRow />
    </>
  );
}

export function ProgressScreen(): ReactElement {
  const progress = useOwnProgress();
  const syncNow = useSyncNow();
  const { isInitialSyncComplete, isSyncing, error } = useSyncStatus();
  // Before the first sync the tables are empty, which says nothing about the account.
  const initialSync = { data: undefined, error, isFetching: isSyncing, refetch: syncNow };

  return (
    <Screen isTab onRefresh={syncNow}>
      <QueryContent
        query={isInitialSyncComplete ? progress : initialSync}
        skeleton={<ProgressSkeleton />}
      >
        {(data) => <OwnProgress data={data} />}
      </QueryContent>
    </Screen>
  );
}
