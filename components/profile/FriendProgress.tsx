import { summarizeProgress } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardStatesPanel } from '@/components/progress/CardStatesPanel';
import { DeckMasteryPanel } from '@/components/progress/DeckMasteryPanel';
import { formatAccuracy } from '@/components/progress/format-progress';
import { ReviewsPanel } from '@/components/progress/ReviewsPanel';
import { StreakPanel } from '@/components/progress/StreakPanel';
import { Panel, StatRow } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

import { AchievementsPanel } from './AchievementsPanel';
import { Milestones } from './Milestones';
import { WeekComparison } from './WeekComparison';

interface Props {
  person: Schemas['Person'];
  progress: Schemas['PersonProgress'];
  /** Shown between this week's figures and the detailed progress. */
  deckList: ReactNode;
}

export function FriendProgress({ person, progress, deckList }: Props): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeProgress(progress.dailySummaries, progress.today);
  return (
    <>
      <Panel>
        <StatRow
          stats={[
            { value: summary.xp, label: t('profile.stats.xp') },
            {
              value: summary.streakDays,
              label: t('profile.stats.streak'),
              color: summary.streakDays > 0 ? colors.accent : undefined,
            },
            { value: formatAccuracy(summary.accuracy), label: t('profile.stats.accuracy') },
          ]}
        />
      </Panel>
      <WeekComparison person={person} weekDays={summary.weekDays} />
      {deckList}
      <ReviewsPanel summary={summary} />
      <CardStatesPanel counts={progress.stateCounts} />
      <StreakPanel summary={summary} dailySummaries={progress.dailySummaries} />
      <DeckMasteryPanel
        decks={progress.decks}
        onOpenDeck={(deckId) => router.push(`/shared-decks/${deckId}`)}
      />
      <AchievementsPanel userId={person.id} achievements={progress.achievements} />
      <Milestones milestones={progress.milestones} />
    </>
  );
}
