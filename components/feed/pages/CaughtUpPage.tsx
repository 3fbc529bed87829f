import { DAILY_NEW_CARD_LIMIT, MAX_COUNTED_DUE_CARDS } from '@riffle/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NearestFriendRow } from '@/components/people/NearestFriendRow';
import { Button, useErrorToast, useGoBack } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useFeedContext } from '@/hooks/feed/useFeedContext';
import { useFeedOutlook } from '@/hooks/feed/useFeedOutlook';
import { useServices } from '@/hooks/useServices';
import { formatTimeOfDay } from '@/lib/feed-format';
import type { FeedOutlook } from '@/services/feed/outlook-queries';

import { ReminderOffer } from '../reminders/ReminderOffer';
import { NoticeFrame } from './NoticeFrame';
import { TodayStats } from './TodayStats';

function describeDueTime(at: number, now: Date, t: TFunction): string {
  const dayCount = differenceInCalendarDays(at, now);
  if (dayCount <= 0) return t('feed.summary.atTime', { time: formatTimeOfDay(at) });
  if (dayCount === 1) return t('feed.summary.tomorrowAtTime', { time: formatTimeOfDay(at) });
  const date = new Date(at).toLocaleDateString(undefined, { month: 'long', day: 'numeric' });
  return t('feed.summary.onDate', { date });
}

function describeOutlook({ nextDue, newCardCount }: FeedOutlook, now: Date, t: TFunction): string {
  const sentences: string[] = [];
  if (nextDue) {
    const values = { count: nextDue.cardCount, when: describeDueTime(nextDue.at, now, t) };
    const isExact = nextDue.cardCount < MAX_COUNTED_DUE_CARDS;
    sentences.push(
      t(isExact ? 'feed.summary.cardsComeBack' : 'feed.summary.manyCardsComeBack', values),
    );
  }
  if (newCardCount > 0) {
    const count = Math.min(newCardCount, DAILY_NEW_CARD_LIMIT);
    sentences.push(t('feed.summary.newCardsWait', { count, limit: DAILY_NEW_CARD_LIMIT }));
  }
  return sentences.join('\n');
}

export function CaughtUpPage({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { session, scope } = useFeedContext();
  const { clock } = useServices();
  const { data: outlook } = useFeedOutlook();
  const goBack = useGoBack();
  const showError = useErrorToast();

  if (scope.mode === 'weak') {
    const hasNoWeakSpots = outlook?.hasWeakConcepts === false;
    return (
      <NoticeFrame
        icon="target"
        color={colors.success}
        title={t(hasNoWeakSpots ? 'feed.summary.weakNone' : 'feed.summary.weakDone')}
        message={hasNoWeakSpots ? t('feed.summary.weakNoneMessage') : ''}
        isCurrent={isCurrent}
      >
        <TodayStats />
        <Button label={t('common.done')} onPress={goBack} />
      </NoticeFrame>
    );
  }

  const weakSpotParams = { mode: 'weak', ...(scope.deckId !== null && { deckId: scope.deckId }) };
  return (
    <NoticeFrame
      icon="check"
      color={colors.success}
      title={t('feed.summary.caughtUp')}
      message={outlook ? describeOutlook(outlook, clock.now(), t) : ''}
      isCurrent={isCurrent}
    >
      <TodayStats />
      <ReminderOffer fallback={<NearestFriendRow />} />
      {outlook?.canStudyAhead && (
        <Button
          label={t('feed.summary.studyAhead')}
          onPress={() => session.startStudyAhead().catch(showError)}
        />
      )}
      {outlook?.hasWeakConcepts && (
        <Button
          label={t('feed.summary.practiceWeakSpots')}
          variant="secondary"
          onPress={() => router.push({ pathname: '/study', params: weakSpotParams })}
        />
      )}
      {outlook && !outlook.canStudyAhead && (
        <Button label={t('feed.empty.action')} icon="add" onPress={() => router.push('/import')} />
      )}
    </NoticeFrame>
  );
}
