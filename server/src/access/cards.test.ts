import { v5 as createNameBasedUuid } from 'uuid';
import { describe, expect, it } from 'vitest';

import {
  buildCardContent,
  createTestCard,
  createTestDeck,
  createTestUser,
} from '../../test/factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();

describe("a card whose id derives from its private deck's id", async () => {
  const owner = await createTestUser(server);
  const deck = await createTestDeck(server, owner);
  const card = await createTestCard(server, deck, { id: createNameBasedUuid('0', deck.id) });
  const unusedId = createNameBasedUuid('1', deck.id);
  const { api } = await createTestUser(server);
  const { body: ownDeck } = await api.post('/decks').send({ title: 'Mine' });

  it.each([
    [
      'creating',
      (id) => api.post('/cards').send({ ...buildCardContent(), id, deckId: ownDeck.id }),
    ],
    ['editing', (id) => api.put(`/cards/${id}`).send(buildCardContent())],
    ['deleting', (id) => api.delete(`/cards/${id}`)],
    ['suspending', (id) => api.put(`/cards/${id}/suspension`).send({ isSuspended: true })],
  ])('looks like an unused id to another user who tries %s it', async (_action, sendRequest) => {
    const expectedResponse = await sendRequest(unusedId);

    const response = await sendRequest(card.id);

    expect(response.text).toBe(expectedResponse.text.replace(unusedId, card.id));
  });

  it('can be edited by its owner', async () => {
    const response = await owner.api.put(`/cards/${card.id}`).send(buildCardContent());

    expect(response.status).toBe(200);
  });
});
