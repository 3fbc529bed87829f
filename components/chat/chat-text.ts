import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import { formatTimeOfDay } from '@/lib/feed-format';
import type { Schemas } from '@/services/api/types';

const WEEKDAY_NAME_DAY_COUNT = 7;

function formatDay(t: TFunction, time: number, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return t('chat.today');
  if (dayCount === 1) return t('chat.yesterday');
  const date = new Date(time);
  if (dayCount > 0 && dayCount < WEEKDAY_NAME_DAY_COUNT)
    return date.toLocaleDateString(undefined, { weekday: 'long' });
  const year = isSameYear(now, time) ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { year, month: 'short', day: 'numeric' });
}

/** The chat library uses this text as a list key, so it includes the time of day. */
export function formatSeparator(t: TFunction, time: number, now: Date): string {
  return `${formatDay(t, time, now)}, ${formatTimeOfDay(time)}`;
}

export function formatListTime(t: TFunction, time: number, now: Date): string {
  return differenceInCalendarDays(now, time) === 0
    ? formatTimeOfDay(time)
    : formatDay(t, time, now);
}

export function getPersonName(t: TFunction, person: Schemas['Person'] | null): string {
  return person ? person.displayName : t('chat.deletedUser');
}

export function getConversationTitle(t: TFunction, conversation: Schemas['Conversation']): string {
  return conversation.groupName ?? getPersonName(t, conversation.otherUser);
}

export function getConversationPreview(
  t: TFunction,
  { kind, lastMessage }: Schemas['Conversation'],
  ownUserId: string,
): string {
  if (!lastMessage) return t('chat.list.noMessages');
  const text =
    lastMessage.kind === 'text' ? (lastMessage.text ?? '') : t(`chat.list.${lastMessage.kind}`);
  if (lastMessage.senderId === ownUserId)
    return t('chat.list.senderPreview', { name: t('common.you'), text });
  if (kind === 'direct') return text;
  return t('chat.list.senderPreview', { name: getPersonName(t, lastMessage.sender), text });
}
