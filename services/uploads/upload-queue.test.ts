import { createTestFiles } from '@/test/capture-services';
import { openTestConnection } from '@/test/sqlite-connection';

import { createApiClient } from '../api/client';
import { openLocalDatabase } from '../database/local-database';
import { addPendingImport, readPendingImports } from './pending-imports';
import { processQueuedImports } from './upload-queue';

const BYTE_COUNT = 1_200_000;
const listeners = { onProgress: () => undefined, onSourceCreated: () => undefined };

/** A tus server that holds `storedByteCount` bytes of the upload "stored" and accepts any source. */
function createServer({ storedByteCount = 0, sourceStatus = 200, failingOffset = -1 } = {}) {
  const patchedOffsets = [];
  async function handleRequest(url, { method, headers, body }) {
    if (url.endsWith('/sources')) return new Response('{}', { status: sourceStatus });
    if (method === 'POST')
      return new Response(null, { status: 201, headers: { Location: '/media/uploads/created' } });
    if (method === 'HEAD') {
      return new Response(null, {
        status: url.endsWith('/stored') ? 200 : 404,
        headers: { 'Upload-Offset': String(storedByteCount) },
      });
    }
    const offset = Number(headers['Upload-Offset']);
    if (offset === failingOffset) throw new TypeError('Network request failed');
    patchedOffsets.push(offset);
    return new Response(null, {
      status: 204,
      headers: { 'Upload-Offset': String(offset + body.length) },
    });
  }
  return { fetch: handleRequest, patchedOffsets };
}

async function uploadRecording(server, mediaKey = null) {
  const services = {
    apiUrl: 'http://api.test',
    fetch: server.fetch,
    files: createTestFiles({}, BYTE_COUNT),
  };
  const database = await openLocalDatabase(openTestConnection());
  await addPendingImport(database, {
    id: 'import-1',
    kind: 'audio',
    name: 'Lecture',
    deck: { deckId: 'deck-1' },
    files: [{ path: 'lecture.aac', mediaKey }],
    status: 'queued',
    failure: null,
  });
  await processQueuedImports(
    services,
    { token: 'token', database, api: createApiClient(services) },
    listeners,
  );
  return { files: services.files, pendingImports: await database.read(readPendingImports) };
}

it('removes an uploaded recording from the queue', async () => {
  const { pendingImports } = await uploadRecording(createServer());

  expect(pendingImports).toEqual([]);
});

it('resumes at the offset that the server reports', async () => {
  const server = createServer({ storedByteCount: 1_000_000 });

  await uploadRecording(server, 'stored');

  expect(server.patchedOffsets).toEqual([1_000_000]);
});

it('starts again when the earlier upload has expired', async () => {
  const server = createServer();

  await uploadRecording(server, 'expired');

  expect(server.patchedOffsets).toEqual([0, 524_288, 1_048_576]);
});

it('keeps the media key of an interrupted upload', async () => {
  const { pendingImports } = await uploadRecording(createServer({ failingOffset: 524_288 }));

  expect(pendingImports).toMatchObject([
    { failure: { kind: 'offline' }, files: [{ mediaKey: 'created' }] },
  ]);
});

it('keeps the file when a response has no Upload-Offset header', async () => {
  const { files } = await uploadRecording({ fetch: async () => new Response('{}') }, 'stored');

  expect(files.getByteCount('lecture.aac')).toBe(BYTE_COUNT);
});

it('keeps the file when the source is refused', async () => {
  const { files } = await uploadRecording(createServer({ sourceStatus: 500 }));

  expect(files.getByteCount('lecture.aac')).toBe(1_200_000);
});

it('targets a new deck after the chosen one was deleted', async () => {
  const { pendingImports } = await uploadRecording(createServer({ sourceStatus: 404 }));

  expect(pendingImports[0].deck).toEqual({ deckTitle: 'Lecture' });
});
