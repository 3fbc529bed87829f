import { expect, it } from 'vitest';

import { createTestUser } from '../../test/factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
const user = await createTestUser(server);

it('answers malformed JSON with 400', async () => {
  const response = await user.api.post('/decks').type('json').send('{"title":');

  expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
});

it('answers a NUL character with 400', async () => {
  const response = await user.api.post('/decks').send({ title: 'a\0b' });

  expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
});

it('answers an oversized body with 413', async () => {
  const response = await user.api.post('/decks').send({ title: 'a'.repeat(1_100_000) });

  expect([response.status, response.body.code]).toEqual([413, 'too_large']);
});

it('answers an unknown route with 404', async () => {
  const response = await user.api.get('/unknown');

  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});
