import { Readable } from 'node:stream';

import { expect, it, vi } from 'vitest';

import { createTestUser } from '../../test/factories';
import { buildBlankImage } from '../../test/sample-files';
import { uploadFile } from '../../test/source-factories';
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

it('answers a signed-out import with 401 before parsing its body', async () => {
  const response = await server.api.post('/card-files').type('json').send('{"file":');

  expect([response.status, response.body.code]).toEqual([401, 'unauthenticated']);
});

it('answers an unknown route with 404', async () => {
  const response = await user.api.get('/unknown');

  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});

it('logs an error that follows the first bytes of a response', async () => {
  const { storage, logger } = server.context;
  const mediaKey = await uploadFile(user, await buildBlankImage());
  const error = new Error('The disk failed');
  async function* readOneChunk() {
    yield 'chunk';
    throw error;
  }
  vi.spyOn(storage, 'getStream').mockResolvedValueOnce(Readable.from(readOneChunk()));
  const logWarning = vi.spyOn(logger, 'warn');

  await expect(user.api.get(`/media/${mediaKey}/content`)).rejects.toThrow();

  await expect.poll(() => logWarning.mock.lastCall?.[0].err, { timeout: 30_000 }).toBe(error);
});
