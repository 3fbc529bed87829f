import { expect, it } from 'vitest';

import {
  buildCardContent,
  createTestCard,
  createTestDeck,
  createTestUser,
} from '../../test/factories';
import { startTestServer } from '../../test/test-server';
import { insertCards } from './writes';

const server = await startTestServer();
const owner = await createTestUser(server);

it('stores the correct option as the answer of a choice card', async () => {
  const deck = await createTestDeck(server, owner);
  const card = {
    deckId: deck.id,
    type: 'mcq',
    prompt: '2 + 2?',
    options: ['3', '4'],
    correctIndex: 1,
  };

  const response = await owner.api.post('/cards').send(card);

  expect(response.body.answer).toBe('4');
});

it('refuses a duplicate option and names it', async () => {
  const deck = await createTestDeck(server, owner);
  const card = {
    deckId: deck.id,
    type: 'mcq',
    prompt: '2 + 2?',
    options: ['4', '4'],
    correctIndex: 0,
  };

  const response = await owner.api.post('/cards').send(card);

  expect([response.status, response.body.fields]).toEqual([400, ['options.1']]);
});

it('keeps the excerpt of an edited card', async () => {
  const card = await createTestCard(server, await createTestDeck(server, owner), {
    excerpt: 'Passage',
  });

  const response = await owner.api
    .put(`/cards/${card.id}`)
    .send(buildCardContent({ prompt: 'Edited' }));

  expect(response.body).toMatchObject({ prompt: 'Edited', excerpt: 'Passage' });
});

it("lowers the deck's card count on deletion", async () => {
  const deck = await createTestDeck(server, owner);
  const card = await createTestCard(server, deck);

  await owner.api.delete(`/cards/${card.id}`).expect(204);

  expect((await owner.api.get(`/decks/${deck.id}`)).body.cardCount).toBe(0);
});

it('continues a long list at the cursor', async () => {
  const deck = await createTestDeck(server, owner);
  const cards = Array.from({ length: 201 }, (_, index) =>
    buildCardContent({ prompt: `Card ${index + 1}` }),
  );
  await server.context.database.transaction((transaction) =>
    insertCards(transaction, deck.id, cards, new Date()),
  );
  const { body: firstPage } = await owner.api.get('/cards').query({ deckId: deck.id });

  const response = await owner.api
    .get('/cards')
    .query({ deckId: deck.id, cursor: firstPage.nextCursor });

  expect(response.body).toMatchObject({ cards: [{ prompt: 'Card 201' }], nextCursor: null });
});
