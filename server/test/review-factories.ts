import { randomUUID } from 'node:crypto';

import { NEW_REVIEW_STATE, scheduleReview } from '@riffle/domain';

import type { DeckRow } from '../src/decks/tables';
import type { ReviewLog } from '../src/reviews/review-log';
import type { SyncPage } from '../src/reviews/schemas';
import { createTestCard, createTestDeck, createTestUser, type TestUser } from './factories';
import type { TestServer } from './test-server';

export type LogBody = Omit<ReviewLog, 'at'> & { at: string };

/** By default the first review of a card that does not exist, graded Good. */
export function buildLogBody(overrides: Partial<LogBody> = {}): LogBody {
  return {
    id: randomUUID(),
    cardId: randomUUID(),
    result: 'good',
    msToAnswer: 3_000,
    at: '2025-05-10T10:00:00.000Z',
    utcOffsetMinutes: 0,
    reviewState: scheduleReview(NEW_REVIEW_STATE, overrides.result ?? 'good', 0),
    ...overrides,
  };
}

export function buildLogBodies(logCount: number, overrides: Partial<LogBody> = {}): LogBody[] {
  return Array.from({ length: logCount }, () => buildLogBody(overrides));
}

export async function syncReviews(
  user: TestUser,
  logs: LogBody[] = [],
  cursor?: string,
): Promise<SyncPage> {
  const response = await user.api.post('/reviews/sync').send({ logs, cursor }).expect(200);
  return response.body as SyncPage;
}

/** A user with one deck of one card. */
export async function createTestLearner(
  server: TestServer,
): Promise<{ user: TestUser; deck: DeckRow; cardId: string }> {
  const user = await createTestUser(server);
  const deck = await createTestDeck(server, user);
  return { user, deck, cardId: (await createTestCard(server, deck)).id };
}
