import type { CardContent } from '@riffle/domain';
import { addSeconds } from 'date-fns';
import type supertest from 'supertest';

import type { DeckRow } from '../src/decks/tables';
import { groupDecks } from '../src/groups/tables';
import type { LiveSession } from '../src/live/schemas';
import { createTestCard, createTestDeck, createTestUser, type TestUser } from './factories';
import { createTestGroup, type TestGroup } from './group-factories';
import type { TestServer } from './test-server';

const START_TIME = new Date('2027-03-01T10:00:00.000Z');

const CHOICE_CARD: Partial<CardContent> = {
  type: 'mcq',
  options: ['Cytosol', 'Nucleolus'],
  correctIndex: 1,
  answer: 'Nucleolus',
  explanation: 'It builds ribosomal subunits.',
};

interface LiveGroup {
  host: TestUser;
  guest: TestUser;
  /** A member of the group who does not join by default. */
  thirdMember: TestUser;
  group: TestGroup;
  deck: DeckRow;
}

export interface TestLiveSession extends LiveGroup {
  id: string;
  sendCommand: (user: TestUser, command: 'join' | 'leave' | 'advance') => supertest.Test;
  sendAnswer: (user: TestUser, text: string, questionIndex?: number) => supertest.Test;
  getSession: (user: TestUser) => Promise<LiveSession>;
}

/** Returns the time `seconds` after a test session's creation and its first question. */
export function getTimeAfter(seconds: number): Date {
  return addSeconds(START_TIME, seconds);
}

export async function createLiveGroup(
  server: TestServer,
  cards: Partial<CardContent>[] = [CHOICE_CARD, CHOICE_CARD],
): Promise<LiveGroup> {
  server.setNow(START_TIME);
  const host = await createTestUser(server);
  const guest = await createTestUser(server);
  const thirdMember = await createTestUser(server);
  const group = await createTestGroup(server, [host, guest, thirdMember]);
  const deck = await createTestDeck(server, host, { visibility: 'friends' });
  for (const card of cards) await createTestCard(server, deck, card);
  await server.context.database.insert(groupDecks).values({ groupId: group.id, deckId: deck.id });
  return { host, guest, thirdMember, group, deck };
}

export function requestLiveSession(user: TestUser, { group, deck }: LiveGroup): supertest.Test {
  return user.api
    .post('/live-sessions')
    .send({ groupId: group.id, deckId: deck.id, cardCount: 10 });
}

/** Opens a lobby that `host` and `guest` have joined. */
export async function createLobby(
  server: TestServer,
  cards?: Partial<CardContent>[],
): Promise<TestLiveSession> {
  const liveGroup = await createLiveGroup(server, cards);
  const { id } = (await requestLiveSession(liveGroup.host, liveGroup).expect(200))
    .body as LiveSession;
  const path = `/live-sessions/${id}`;
  const live: TestLiveSession = {
    ...liveGroup,
    id,
    sendCommand: (user, command) => user.api.post(`${path}/${command}`),
    sendAnswer: (user, text, questionIndex = 0) =>
      user.api.post(`${path}/answers`).send({ questionIndex, text }),
    getSession: async (user) => (await user.api.get(path).expect(200)).body as LiveSession,
  };
  await live.sendCommand(live.guest, 'join').expect(200);
  return live;
}

export async function startFirstQuestion(
  server: TestServer,
  cards?: Partial<CardContent>[],
): Promise<TestLiveSession> {
  const live = await createLobby(server, cards);
  await live.sendCommand(live.host, 'advance').expect(204);
  return live;
}
