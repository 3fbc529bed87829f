import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createTestDeck, createTestUser } from '../../test/factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();

function buildImport(overrides = {}) {
  return {
    id: randomUUID(),
    file: { text: 'Ion,charged\nAtom,neutral' },
    deck: { deckTitle: 'Chemistry' },
    ...overrides,
  };
}

it('stores the cards of a repeated import once', async () => {
  const user = await createTestUser(server);
  const body = buildImport();
  await user.api.post('/card-files').send(body);

  await user.api.post('/card-files').send(body);

  expect((await user.api.get('/decks')).body.decks).toMatchObject([
    { title: 'Chemistry', cardCount: 2 },
  ]);
});

it("stores every card of an import whose id is that of another user's import", async () => {
  const { id } = buildImport();
  const otherUser = await createTestUser(server);
  await otherUser.api.post('/card-files').send(buildImport({ id })).expect(200);
  const user = await createTestUser(server);
  const deck = await createTestDeck(server, user);

  await user.api.post('/card-files').send(buildImport({ id, deck: { deckId: deck.id } }));

  expect((await user.api.get(`/decks/${deck.id}`)).body.cardCount).toBe(2);
});

it('stores the cards of two simultaneous requests for one import once', async () => {
  const user = await createTestUser(server);
  const deck = await createTestDeck(server, user);
  const body = buildImport({ deck: { deckId: deck.id } });

  await Promise.all([1, 2].map(() => user.api.post('/card-files').send(body).expect(200)));

  expect((await user.api.get(`/decks/${deck.id}`)).body.cardCount).toBe(2);
});

it('awards no XP for an import', async () => {
  const user = await createTestUser(server);

  await user.api.post('/card-files').send(buildImport()).expect(200);

  expect((await user.api.get('/me')).body.xp).toBe(0);
});

it('creates no deck for a file without cards', async () => {
  const user = await createTestUser(server);

  await user.api
    .post('/card-files')
    .send(buildImport({ file: { text: 'Ion' } }))
    .expect(400);

  expect((await user.api.get('/decks')).body.decks).toEqual([]);
});

it("refuses an import into another user's deck", async () => {
  const deck = await createTestDeck(server, await createTestUser(server), { visibility: 'public' });
  const user = await createTestUser(server);

  const response = await user.api
    .post('/card-files')
    .send(buildImport({ deck: { deckId: deck.id } }));

  expect(response.status).toBe(403);
});
