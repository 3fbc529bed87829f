import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { interleaveRequest } from '../../test/interleave-request';
import { buildLogBody, createTestLearner, syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { deleteCards } from '../cards/writes';
import { deleteDeck } from '../decks/queries';
import { decks } from '../decks/tables';
import { recordSourceReady } from './rewards';

const server = await startTestServer();

it('awards the XP of a review whose deck is being deleted', async () => {
  const { user, deck, cardId } = await createTestLearner(server);

  const page = await interleaveRequest(server, {
    before: (transaction) => deleteDeck(transaction, deck.id),
    sendRequest: () => syncReviews(user, [buildLogBody({ cardId })]),
  });

  expect(page.dailySummaries).toMatchObject([{ xp: 10 }]);
});

it('lets a deck be deleted while one of its cards is reviewed again', async () => {
  const { user, deck, cardId } = await createTestLearner(server);
  await syncReviews(user, [buildLogBody({ cardId, at: '2025-05-09T10:00:00.000Z' })]);

  const page = await interleaveRequest(server, {
    before: (transaction) =>
      transaction.select().from(decks).where(eq(decks.id, deck.id)).for('update'),
    sendRequest: () => syncReviews(user, [buildLogBody({ cardId })]),
    after: (transaction) => deleteDeck(transaction, deck.id),
  });

  expect(page.decks).toEqual([]);
});

it('lets a regeneration remove a card while it is reviewed', async () => {
  const { user, deck, cardId } = await createTestLearner(server);

  const page = await interleaveRequest(server, {
    before: (transaction) => deleteCards(transaction, deck.id, [cardId], new Date()),
    sendRequest: () => syncReviews(user, [buildLogBody({ cardId })]),
    after: (transaction) => recordSourceReady(transaction, deck, new Date()),
  });

  expect(page.deletedCardIds).toEqual([cardId]);
});

it('lets a regeneration remove a card while it is suspended', async () => {
  const { user, deck, cardId } = await createTestLearner(server);

  const response = await interleaveRequest(server, {
    before: (transaction) => deleteCards(transaction, deck.id, [cardId], new Date()),
    sendRequest: () => user.api.put(`/cards/${cardId}/suspension`).send({ isSuspended: true }),
    after: (transaction) => recordSourceReady(transaction, deck, new Date()),
  });

  expect(response.status).toBe(404);
});
