import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { buildCardContent, createTestDeck, createTestUser } from '../../test/factories';
import { startTestServer } from '../../test/test-server';
import { cards } from './tables';
import { insertCards, type NewCard } from './writes';

const server = await startTestServer();
const { database } = server.context;
const user = await createTestUser(server);

async function insertIntoNewDeck(newCards: NewCard[]) {
  const deck = await createTestDeck(server, user);
  await database.transaction((transaction) =>
    insertCards(transaction, deck.id, newCards, new Date()),
  );
  return database.select().from(cards).where(eq(cards.deckId, deck.id)).orderBy(cards.position);
}

it('numbers cards in order across batches', async () => {
  const newCards = Array.from({ length: 1_001 }, (_, index) =>
    buildCardContent({ prompt: `Card ${index + 1}` }),
  );

  const storedCards = await insertIntoNewDeck(newCards);

  expect(storedCards.slice(-2)).toMatchObject([
    { prompt: 'Card 1000', position: 1_000, version: 1_000 },
    { prompt: 'Card 1001', position: 1_001, version: 1_001 },
  ]);
});

it('assigns ids that ascend with the position', async () => {
  const storedCards = await insertIntoNewDeck(Array.from({ length: 20 }, () => buildCardContent()));

  const cardIds = storedCards.map(({ id }) => id);
  expect(cardIds).toEqual(cardIds.toSorted());
});

it('stores an unpaired surrogate as the replacement character', async () => {
  const storedCards = await insertIntoNewDeck([buildCardContent({ prompt: 'Cut \ud83d' })]);

  expect(storedCards).toMatchObject([{ prompt: 'Cut \ufffd' }]);
});
