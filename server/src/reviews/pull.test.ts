import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildCardContent,
  createTestCard,
  createTestDeck,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import { buildLogBody, createTestLearner, syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { insertCards } from '../cards/writes';
import { deckSubscriptions, groupDecks, groupMembers, groups } from '../groups/tables';
import { recordReviews } from './record-reviews';
import type { SyncPage } from './schemas';

const server = await startTestServer();
const { database } = server.context;

async function pullAllPages(user: TestUser, cursor?: string): Promise<SyncPage[]> {
  const page = await syncReviews(user, [], cursor);
  return page.hasMore ? [page, ...(await pullAllPages(user, page.cursor))] : [page];
}

function createCards(deckId: string, cardCount: number): Promise<void> {
  const newCards = Array.from({ length: cardCount }, () => buildCardContent());
  return database.transaction((transaction) =>
    insertCards(transaction, deckId, newCards, new Date()),
  );
}

function buildDailyLogs(firstDayIndex: number, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildLogBody({ at: new Date(Date.UTC(2020, 0, 1 + firstDayIndex + index)).toISOString() }),
  );
}

async function createSubscriber() {
  const [owner, member] = [await createTestUser(server), await createTestUser(server)];
  const deck = await createTestDeck(server, owner, { visibility: 'friends', isPaused: true });
  const card = await createTestCard(server, deck, { excerpt: 'From the notes', pageNumber: 3 });
  const groupId = randomUUID();
  await database.insert(groups).values({ id: groupId, name: 'Biology', ownerId: owner.id });
  await database
    .insert(groupMembers)
    .values([owner, member].map(({ id }) => ({ groupId, userId: id })));
  await database.insert(groupDecks).values({ groupId, deckId: deck.id });
  const subscription = { userId: member.id, deckId: deck.id };
  await database.insert(deckSubscriptions).values(subscription);
  return { owner, member, subscription, cardId: card.id };
}

describe('POST /reviews/sync: pull', () => {
  it('lists the decks but no cards or states when nothing changed', async () => {
    const { user, deck, cardId } = await createTestLearner(server);
    const { cursor } = await syncReviews(user, [buildLogBody({ cardId })]);

    const page = await syncReviews(user, [], cursor);

    expect(page).toMatchObject({
      decks: [{ id: deck.id }],
      cards: [],
      reviewStates: [],
      dailySummaries: [],
      achievements: [],
      hasMore: false,
    });
  });

  it('returns an edited card', async () => {
    const { user, cardId } = await createTestLearner(server);
    const { cursor } = await syncReviews(user);
    await user.api
      .put(`/cards/${cardId}`)
      .send(buildCardContent({ prompt: 'Edited' }))
      .expect(200);

    const page = await syncReviews(user, [], cursor);

    expect(page.cards).toMatchObject([{ id: cardId, prompt: 'Edited' }]);
  });

  it('returns the id of a deleted card', async () => {
    const { user, cardId } = await createTestLearner(server);
    const { cursor } = await syncReviews(user);
    await user.api.delete(`/cards/${cardId}`).expect(204);

    const page = await syncReviews(user, [], cursor);

    expect(page.deletedCardIds).toEqual([cardId]);
  });

  it('returns the id of a deleted card after another user has reused that id', async () => {
    const { user, cardId } = await createTestLearner(server);
    const other = await createTestLearner(server);
    const { cursor } = await syncReviews(user);
    await user.api.delete(`/cards/${cardId}`).expect(204);
    const otherCard = { ...buildCardContent(), id: cardId, deckId: other.deck.id };
    await other.user.api.post('/cards').send(otherCard).expect(200);
    await other.user.api.delete(`/cards/${cardId}`).expect(204);

    const page = await syncReviews(user, [], cursor);

    expect(page.deletedCardIds).toEqual([cardId]);
  });

  it('delivers the cards of several decks once each, at most 500 a page', async () => {
    const user = await createTestUser(server);
    await createCards((await createTestDeck(server, user)).id, 700);
    await createCards((await createTestDeck(server, user)).id, 400);

    const pages = await pullAllPages(user);

    expect(pages.map((page) => page.cards.length)).toEqual([500, 500, 100]);
    expect(new Set(pages.flatMap((page) => page.cards.map(({ id }) => id))).size).toBe(1_100);
  });

  it('ends a page of daily totals between two uploads', async () => {
    const user = await createTestUser(server);
    for (const dayIndex of [0, 300, 600]) await syncReviews(user, buildDailyLogs(dayIndex, 300));

    const pages = await pullAllPages(user);

    expect(pages.map((page) => page.dailySummaries.length)).toEqual([600, 300]);
  });

  it('includes the day of an uploaded log in a page that ends before its version', async () => {
    const user = await createTestUser(server);
    await syncReviews(user, buildDailyLogs(0, 500));

    const page = await syncReviews(user, [buildLogBody({ at: '2025-05-10T10:00:00Z' })]);

    expect(page.hasMore).toBe(true);
    expect(page.dailySummaries.at(-1)).toMatchObject({ date: '2025-05-10', xp: 10 });
  });

  it('returns a review whose transaction commits after a pull', async () => {
    const { user, cardId } = await createTestLearner(server);
    const log = { ...buildLogBody({ cardId }), at: Date.parse('2025-05-10T10:00:00Z') };
    const { cursor } = await database.transaction(async (transaction) => {
      await recordReviews(transaction, user.id, [log], new Date());
      return syncReviews(user);
    });

    const page = await syncReviews(user, [], cursor);

    expect(page.reviewStates).toMatchObject([{ cardId }]);
  });

  it("returns a subscribed deck without its owner's pause, excerpt and page", async () => {
    const { member } = await createSubscriber();

    const page = await syncReviews(member);

    expect(page).toMatchObject({
      decks: [{ isPaused: false }],
      cards: [{ excerpt: null, pageNumber: null, sourceName: null }],
    });
  });

  it('drops a subscribed deck that its owner made private', async () => {
    const { owner, member, subscription } = await createSubscriber();
    const { cursor } = await syncReviews(member);
    await owner.api
      .patch(`/decks/${subscription.deckId}`)
      .send({ visibility: 'private' })
      .expect(200);

    const page = await syncReviews(member, [], cursor);

    expect(page.decks).toEqual([]);
  });

  it('sends the cards and states again when a deck returns', async () => {
    const { member, subscription, cardId } = await createSubscriber();
    const subscribedPage = await syncReviews(member, [buildLogBody({ cardId })]);
    await database.delete(deckSubscriptions).where(eq(deckSubscriptions.userId, member.id));
    const { cursor } = await syncReviews(member, [], subscribedPage.cursor);
    await database.insert(deckSubscriptions).values(subscription);

    const page = await syncReviews(member, [], cursor);

    expect(page).toMatchObject({ cards: [{ id: cardId }], reviewStates: [{ cardId }] });
  });

  it('refuses a cursor that the server did not issue', async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/reviews/sync').send({ logs: [], cursor: 'page-2' });

    expect(response.body).toMatchObject({
      code: 'invalid_input',
      message: expect.stringMatching(/^cursor/),
    });
  });
});

describe('PUT /cards/:id/suspension', () => {
  it('keeps a card suspended when an offline review of it arrives', async () => {
    const { user, cardId } = await createTestLearner(server);
    await user.api.put(`/cards/${cardId}/suspension`).send({ isSuspended: true }).expect(200);

    const page = await syncReviews(user, [buildLogBody({ cardId })]);

    expect(page.suspensions).toEqual([{ cardId, isSuspended: true }]);
  });

  it('delivers the end of a suspension', async () => {
    const { user, cardId } = await createTestLearner(server);
    await user.api.put(`/cards/${cardId}/suspension`).send({ isSuspended: true });
    const { cursor } = await syncReviews(user);

    await user.api.put(`/cards/${cardId}/suspension`).send({ isSuspended: false });

    expect((await syncReviews(user, [], cursor)).suspensions).toEqual([
      { cardId, isSuspended: false },
    ]);
  });

  it("suspends a group deck's card for the caller alone", async () => {
    const { owner, member, cardId } = await createSubscriber();

    await member.api.put(`/cards/${cardId}/suspension`).send({ isSuspended: true }).expect(200);

    expect((await syncReviews(owner)).suspensions).toEqual([]);
  });

  it("refuses a card of another user's private deck", async () => {
    const { cardId } = await createTestLearner(server);
    const stranger = await createTestUser(server);

    const response = await stranger.api
      .put(`/cards/${cardId}/suspension`)
      .send({ isSuspended: true });

    expect(response.status).toBe(403);
  });
});
