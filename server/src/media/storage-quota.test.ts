import { expect, it } from 'vitest';

import { createTestUser, type TestUser } from '../../test/factories';
import { buildSilentRecording } from '../../test/sample-files';
import { postSource } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { mediaCleanupHandler } from './cleanup';

const server = await startTestServer({ environment: { STORAGE_QUOTA_GB: '0.125' } });
const QUOTA_BYTES = 128 * 1024 * 1024;
const RECORDING = buildSilentRecording(1);

function createUpload(user: TestUser, byteCount: number) {
  const headers = { 'Tus-Resumable': '1.0.0', 'Upload-Length': String(byteCount) };
  return user.api.post('/media/uploads').set(headers);
}

/** The user's only source takes all of the quota but `freeByteCount`. */
async function createUserWithFreeBytes(freeByteCount: number) {
  const user = await createTestUser(server);
  const upload = await createUpload(user, QUOTA_BYTES - freeByteCount).expect(201);
  const mediaKeys = [upload.get('Location')?.split('/').at(-1)];
  return { user, source: await postSource(user, { kind: 'audio', mediaKeys }) };
}

it('refuses a resumable upload one byte over the quota', async () => {
  const { user } = await createUserWithFreeBytes(1_000);

  const response = await createUpload(user, 1_001);

  expect([response.status, JSON.parse(response.text).code]).toEqual([409, 'storage_full']);
});

it('refuses a multipart upload before inspecting its file', async () => {
  const { user } = await createUserWithFreeBytes(0);

  const response = await user.api.post('/media').attach('file', Buffer.from('Text'), 'notes.pdf');

  expect(response.body.code).toBe('storage_full');
});

it('accepts only one of several simultaneous uploads that each fit', async () => {
  const { user } = await createUserWithFreeBytes(1_000);

  const responses = await Promise.all(Array.from({ length: 4 }, () => createUpload(user, 1_000)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

it('frees the storage of a deleted source', async () => {
  const { user, source } = await createUserWithFreeBytes(0);
  await user.api.delete(`/sources/${source.id}`);
  await mediaCleanupHandler.handleJob(server.context, { ownerId: user.id });

  const response = await user.api.post('/media').attach('file', RECORDING, 'lecture.wav');

  expect(response.status).toBe(200);
});
