import type { TFunction } from 'i18next';

import { getPersonName } from '@/components/chat/chat-text';
import type { Schemas } from '@/services/api/types';

type LiveSession = Schemas['LiveSession'];

export function listPresentPeople(session: LiveSession): Schemas['Person'][] {
  return session.participants.filter(({ isPresent }) => isPresent).map(({ person }) => person);
}

export function findPerson(session: LiveSession, userId: string | null): Schemas['Person'] | null {
  return session.participants.find(({ person }) => person.id === userId)?.person ?? null;
}

export function getParticipantName(
  t: TFunction,
  session: LiveSession,
  userId: string | null,
  ownUserId: string,
): string {
  return userId === ownUserId ? t('common.you') : getPersonName(t, findPerson(session, userId));
}
