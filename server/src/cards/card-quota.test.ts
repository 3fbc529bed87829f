import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  buildCardContent,
  createTestCard,
  createTestDeck,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();

async function createUserWithCardCount(cardCount: number): Promise<TestUser> {
  const user = await createTestUser(server);
  await createTestDeck(server, user, { cardCount });
  return user;
}

function importTwoCards(user: TestUser, id = randomUUID()) {
  const file = { text: 'Ion,charged\nAtom,neutral' };
  return user.api.post('/card-files').send({ id, file, deck: { deckTitle: 'Chemistry' } });
}

it('refuses the whole of an import that passes 500,000 cards', async () => {
  const user = await createUserWithCardCount(499_999);

  const response = await importTwoCards(user);

  expect([response.status, response.body.code]).toEqual([409, 'library_full']);
  expect((await user.api.get('/decks')).body.decks).toHaveLength(1);
});

it('accepts the retry of an import that reached 500,000 cards', async () => {
  const user = await createUserWithCardCount(499_998);
  const id = randomUUID();
  await importTwoCards(user, id);

  const response = await importTwoCards(user, id);

  expect(response.status).toBe(200);
});

it('refuses a copy that passes 500,000 cards', async () => {
  const user = await createUserWithCardCount(499_999);
  const deck = await createTestDeck(server, user);
  await createTestCard(server, deck);

  const response = await user.api.post(`/decks/${deck.id}/copy`);

  expect(response.body.code).toBe('library_full');
});

it('refuses a single card after 500,000', async () => {
  const user = await createUserWithCardCount(500_000);
  const deck = await createTestDeck(server, user);

  const response = await user.api.post('/cards').send({ ...buildCardContent(), deckId: deck.id });

  expect(response.body.code).toBe('library_full');
});
