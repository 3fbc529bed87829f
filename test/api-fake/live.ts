import type { Schemas } from '@/services/api/types';

import { FakeApiError, type FakeServer } from './fake-server';

type LiveSession = Schemas['LiveSession'];

export function buildLiveSession(overrides: Partial<LiveSession> = {}): LiveSession {
  return {
    id: 'live-1',
    groupId: 'group-1',
    groupName: 'Bio 101 crew',
    deckId: 'deck-1',
    deckTitle: 'Cell Biology',
    deckColor: 'mint',
    deckIcon: 'biology',
    hostId: null,
    state: 'lobby',
    currentIndex: 0,
    questionCount: 10,
    version: 1,
    serverTime: '2027-03-01T10:00:00.000Z',
    participants: [],
    question: null,
    answeredUserIds: [],
    ownAnswerText: null,
    reveal: null,
    scores: [],
    ...overrides,
  };
}

/** Commands only succeed; a test scripts the events that follow them. */
export function addLiveRoutes(server: FakeServer): {
  sessions: LiveSession[];
  missedCards: Schemas['MissedCard'][];
} {
  const data = { sessions: [] as LiveSession[], missedCards: [] as Schemas['MissedCard'][] };

  function getSession({ params }: { params: { id: string } }): LiveSession {
    const session = data.sessions.find(({ id }) => id === params.id);
    if (!session) throw new FakeApiError(404, 'not_found');
    return session;
  }

  server.on('get', '/live-sessions', () => ({
    liveSessions: data.sessions.filter(({ state }) => state !== 'ended'),
  }));
  server.on('post', '/live-sessions', ({ body: { groupId, deckId, cardCount } }) => {
    const session = buildLiveSession({ groupId, deckId, questionCount: cardCount });
    data.sessions.push(session);
    return session;
  });
  server.on('get', '/live-sessions/{id}', getSession);
  server.on('post', '/live-sessions/{id}/join', getSession);
  server.on('post', '/live-sessions/{id}/leave', () => undefined);
  server.on('post', '/live-sessions/{id}/answers', () => undefined);
  server.on('post', '/live-sessions/{id}/advance', () => undefined);
  server.on('get', '/live-sessions/{id}/missed-cards', () => ({ cards: data.missedCards }));
  return data;
}
