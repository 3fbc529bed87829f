import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

import { formatAccuracy } from '@/components/progress/format-progress';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';

type Activity = Schemas['Activity'];

function formatAge(at: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, at);
  const hourCount = differenceInHours(now, at);
  if (minuteCount < 1) return i18n.t('people.activity.justNow');
  if (hourCount < 1) return i18n.t('people.activity.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('people.activity.hoursAgo', { count: hourCount });
  return i18n.t('people.activity.daysAgo', { count: differenceInCalendarDays(now, at) });
}

function formatDetail({ payload, reactors, reactionCount }: Activity): string | undefined {
  if (reactors.length > 0) {
    const names = reactors.map((reactor) => reactor.displayName).join(', ');
    const count = reactionCount - reactors.length;
    return count > 0
      ? i18n.t('people.activity.cheeredByMore', { names, count })
      : i18n.t('people.activity.cheeredBy', { names });
  }
  if (payload.kind === 'studied') {
    const accuracy = formatAccuracy(payload.correctCount / payload.reviewCount);
    return i18n.t('people.activity.accuracy', { accuracy });
  }
  if (payload.kind === 'deckCreated') {
    return i18n.t('common.cardCount', { count: payload.deck.cardCount });
  }
  return undefined;
}

/** Returns text such as "4 min ago, 88% correct". */
export function formatActivitySubtitle(activity: Activity, now: Date): string {
  return [formatAge(activity.at, now), formatDetail(activity)].filter(Boolean).join(', ');
}

export function formatActivityDay({ at }: Activity, now: Date): string {
  const dayCount = differenceInCalendarDays(now, at);
  if (dayCount <= 0) return i18n.t('people.activity.today');
  return dayCount === 1 ? i18n.t('people.activity.yesterday') : format(at, 'EEEE d MMMM');
}
