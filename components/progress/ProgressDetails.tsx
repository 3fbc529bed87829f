import { summarizeProgress } from '@riffle/domain';
import type { ReactElement } from 'react';

import type { ProgressData } from '@/lib/progress-data';

import { CardStatesPanel } from './CardStatesPanel';
import { DeckMasteryPanel } from './DeckMasteryPanel';
import { ReviewsPanel } from './ReviewsPanel';
import { StreakPanel } from './StreakPanel';

interface Props {
  data: ProgressData;
  onOpenDeck: (deckId: string) => void;
}

/** The panels of the Progress screen that a friend sees too. The parent sets their spacing. */
export function ProgressDetails({ data, onOpenDeck }: Props): ReactElement {
  const summary = summarizeProgress(data.dailySummaries, data.today);

  return (
    <>
      <ReviewsPanel summary={summary} />
      <CardStatesPanel counts={data.stateCounts} />
      <StreakPanel summary={summary} dailySummaries={data.dailySummaries} />
      <DeckMasteryPanel decks={data.decks} onOpenDeck={onOpenDeck} />
    </>
  );
}
