import type { Schemas } from '@/services/api/types';

import type { RealtimeEvent } from './frames';

type LiveSession = Schemas['LiveSession'];
type LiveSessionSummary = Schemas['LiveSessionSummary'];

export type LiveEvent = Extract<RealtimeEvent, { liveSessionId: string }>;

function upsertParticipant(
  participants: LiveSession['participants'],
  joined: Schemas['LiveParticipant'],
): LiveSession['participants'] {
  return participants.some(({ person }) => person.id === joined.person.id)
    ? participants.map((other) => (other.person.id === joined.person.id ? joined : other))
    : [...participants, joined];
}

function getChanges(session: LiveSession, event: LiveEvent): Partial<LiveSession> {
  switch (event.type) {
    case 'join':
      return {
        hostId: event.hostId,
        participants: upsertParticipant(session.participants, event.participant),
      };
    case 'leave':
      return {
        hostId: event.hostId,
        participants: session.participants.map(({ person }) => ({
          person,
          isPresent: event.presentUserIds.includes(person.id),
        })),
      };
    case 'advance':
      // Unless the session ends, a `question` event follows and changes the screen in one step.
      return event.summary.state === 'ended' ? { state: 'ended' } : {};
    case 'question':
      return {
        state: 'question',
        currentIndex: event.question.index,
        question: event.question,
        answeredUserIds: [],
        ownAnswerText: null,
        reveal: null,
      };
    case 'answer':
      return { answeredUserIds: [...new Set([...session.answeredUserIds, ...event.userIds])] };
    case 'reveal':
      return { state: 'reveal', reveal: event.reveal, scores: event.scores };
  }
}

/** Returns the session after `event`, or null when an event between them is missing. */
export function applyLiveEvent(session: LiveSession, event: LiveEvent): LiveSession | null {
  if (event.version <= session.version) return session;
  if (event.version > session.version + 1) return null;
  return { ...session, ...getChanges(session, event), version: event.version };
}

export function updateActiveSessions(
  activeSessions: LiveSessionSummary[],
  summary: LiveSessionSummary,
): LiveSessionSummary[] {
  if (summary.state === 'ended') return activeSessions.filter(({ id }) => id !== summary.id);
  return activeSessions.some(({ id }) => id === summary.id)
    ? activeSessions.map((other) => (other.id === summary.id ? summary : other))
    : [...activeSessions, summary];
}
