import { randomBytes, randomUUID } from 'node:crypto';

import type { CardContent } from '@riffle/domain';
import supertest from 'supertest';

import { createSession } from '../src/auth/sessions';
import { insertCards, type NewCard } from '../src/cards/writes';
import { getOnlyRow } from '../src/database/rows';
import { createDeck } from '../src/decks/queries';
import type { DeckRow } from '../src/decks/tables';
import { follows } from '../src/people/tables';
import { users, type UserRow } from '../src/users/tables';
import type { ApiAgent, TestServer } from './test-server';

type Server = Pick<TestServer, 'context' | 'url'>;

export interface TestUser extends UserRow {
  token: string;
  /** Sends requests with the user's token. */
  api: ApiAgent;
}

export async function createTestUser(
  { context, url }: Server,
  overrides: Partial<UserRow> = {},
): Promise<TestUser> {
  const handle = overrides.handle ?? `user_${randomBytes(6).toString('hex')}`;
  const values = { handle, displayName: handle, email: `${handle}@example.com`, ...overrides };
  const user = getOnlyRow(await context.database.insert(users).values(values).returning());
  const token = await createSession(context.database, user.id, context.getNow());
  return { ...user, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
}

export async function createTestFollow(
  { context }: Server,
  follower: UserRow,
  followee: UserRow,
): Promise<void> {
  await context.database
    .insert(follows)
    .values({ followerId: follower.id, followeeId: followee.id });
}

export async function createTestFriendship(
  server: Server,
  user: UserRow,
  friend: UserRow,
): Promise<void> {
  await createTestFollow(server, user, friend);
  await createTestFollow(server, friend, user);
}

export function createTestDeck(
  { context }: Server,
  owner: UserRow,
  overrides: Partial<DeckRow> = {},
): Promise<DeckRow> {
  const deck = { ownerId: owner.id, title: 'Cell Biology', ...overrides };
  return context.database.transaction((transaction) =>
    createDeck(transaction, deck, context.getNow()),
  );
}

export function buildCardContent(overrides: Partial<CardContent> = {}): CardContent {
  return {
    type: 'flash',
    prompt: 'Where is ribosomal RNA made?',
    options: [],
    correctIndex: null,
    answer: 'Nucleolus',
    explanation: null,
    concept: 'nucleolus',
    ...overrides,
  };
}

export async function createTestCard(
  { context }: Server,
  deck: DeckRow,
  overrides: Partial<NewCard> = {},
): Promise<NewCard & { id: string }> {
  const card = { id: randomUUID(), ...buildCardContent(), ...overrides };
  await context.database.transaction((transaction) =>
    insertCards(transaction, deck.id, [card], context.getNow()),
  );
  return card;
}
