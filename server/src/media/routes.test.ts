import { appendFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import { addDays, addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeContentProcessor } from '../../dev/fake-content-processor';
import { createTestUser, type TestUser } from '../../test/factories';
import { buildBlankImage, buildPdf, buildSilentRecording, drawText } from '../../test/sample-files';
import { getSource, postSource, uploadFile } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { users } from '../users/tables';
import { mediaCleanupHandler } from './cleanup';
import { getPartialFilePath } from './partial-files';
import { media } from './tables';

const server = await startTestServer({ adapters: { contentProcessor: fakeContentProcessor } });
const { storage, database, config, jobs } = server.context;
const IMAGE = await buildBlankImage(600, 800);
const PDF = await buildPdf([drawText('One'), drawText('Two')]);
const RECORDING = buildSilentRecording(1);
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

/** Returns a tiny PNG whose header claims 60,000 x 60,000 pixels. */
async function buildHugePixelImage(): Promise<Buffer> {
  const png = await sharp(IMAGE).png().toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function createUpload(byteCount = RECORDING.length): Promise<string> {
  const response = await user.api
    .post('/media/uploads')
    .set({ ...TUS_HEADERS, 'Upload-Length': String(byteCount) })
    .expect(201);
  return response.headers.location!.replace('/media/uploads/', '');
}

function sendChunk(mediaKey: string, offset: number, chunk: Buffer, sender = user) {
  return sender.api
    .patch(`/media/uploads/${mediaKey}`)
    .set({ ...TUS_HEADERS, 'Upload-Offset': String(offset) })
    .type('application/offset+octet-stream')
    .send(chunk);
}

async function getUploadOffset(mediaKey: string): Promise<number> {
  const response = await user.api.head(`/media/uploads/${mediaKey}`).set(TUS_HEADERS).expect(200);
  return Number(response.headers['upload-offset']);
}

function runCleanup(payload = {}): Promise<void> {
  return mediaCleanupHandler.handleJob(server.context, payload, { isLastAttempt: false });
}

describe('POST /media', () => {
  it("returns a PDF's page count, whatever the file is called", async () => {
    const response = await user.api.post('/media').attach('file', PDF, 'photo.jpg');

    expect(response.body).toMatchObject({ kind: 'pdf', pdf: { pageCount: 2, chapters: [] } });
  });

  it.each([
    ['an empty file', 'file_empty', async () => Buffer.alloc(0)],
    ['text labelled as a PDF', 'file_unsupported', async () => Buffer.from('Just some text')],
    ['a truncated PDF', 'file_unreadable', async () => PDF.subarray(0, -150)],
    ['a truncated JPEG', 'file_unreadable', async () => IMAGE.subarray(0, IMAGE.length / 2)],
    ['a 3.6-gigapixel image', 'image_too_large', buildHugePixelImage],
    [
      'a password-protected PDF',
      'pdf_password_protected',
      () => buildPdf([drawText('One')], { userPassword: 'secret' }),
    ],
  ])('refuses %s with %s', async (_description, expectedCode, buildFile) => {
    const response = await user.api.post('/media').attach('file', await buildFile(), 'notes.pdf');

    expect(response.body.code).toBe(expectedCode);
  });

  it('refuses a file one byte over 50 MB', async () => {
    const file = Buffer.alloc(50 * 1024 * 1024 + 1);

    const response = await user.api.post('/media').attach('file', file, 'notes.pdf');

    expect(response.status).toBe(413);
  });

  it('refuses a request without the file field', async () => {
    const response = await user.api.post('/media').attach('photo', IMAGE, 'page.jpg');

    expect(response.body.code).toBe('invalid_input');
  });

  it('refuses a request without a token', async () => {
    const response = await server.api.post('/media').attach('file', IMAGE, 'page.jpg');

    expect(response.status).toBe(401);
  });
});

describe('reading media', () => {
  it('returns the uploaded bytes to their owner', async () => {
    const mediaKey = await uploadFile(user, IMAGE);

    const response = await user.api.get(`/media/${mediaKey}/content`);

    expect(response.body).toEqual(IMAGE);
  });

  it.each(['', '/content'])('refuses /media/:mediaKey%s to another user', async (suffix) => {
    const mediaKey = await uploadFile(user, IMAGE);
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.get(`/media/${mediaKey}${suffix}`);

    expect(response.body.code).toBe('not_owner');
  });
});

describe('resumable uploads', () => {
  it('resumes from the offset that it reports', async () => {
    const mediaKey = await createUpload();
    await sendChunk(mediaKey, 0, RECORDING.subarray(0, 3_000));
    const offset = await getUploadOffset(mediaKey);

    await sendChunk(mediaKey, offset, RECORDING.subarray(offset)).expect(204);

    expect(Buffer.from(await storage.getBytes(mediaKey))).toEqual(RECORDING);
  });

  it('reports the full length to a client that lost the last response', async () => {
    const mediaKey = await createUpload();

    await sendChunk(mediaKey, 0, RECORDING);

    expect(await getUploadOffset(mediaKey)).toBe(8_044);
  });

  it('stores an upload whose server stopped right after the last byte', async () => {
    const mediaKey = await createUpload();
    await appendFile(getPartialFilePath(config, mediaKey), RECORDING);

    await getUploadOffset(mediaKey);

    expect(await storage.exists(mediaKey)).toBe(true);
  });

  it('refuses a chunk from another user', async () => {
    const mediaKey = await createUpload();

    const response = await sendChunk(mediaKey, 0, RECORDING, await createTestUser(server));

    expect(response.status).toBe(403);
  });

  it('refuses a length over 200 MB before any byte is sent', async () => {
    const headers = { ...TUS_HEADERS, 'Upload-Length': String(200 * 1024 * 1024 + 1) };

    const response = await user.api.post('/media/uploads').set(headers);

    expect(JSON.parse(response.text).code).toBe('too_large');
  });

  it('refuses a file that is not audio', async () => {
    const mediaKey = await createUpload(PDF.length);

    const response = await sendChunk(mediaKey, 0, PDF);

    expect(JSON.parse(response.text).code).toBe('file_unsupported');
  });

  it('reports the received bytes on a source that waits for its upload', async () => {
    const mediaKey = await createUpload();
    await sendChunk(mediaKey, 0, RECORDING.subarray(0, 3_000));
    await getUploadOffset(mediaKey);

    const source = await postSource(user, { kind: 'audio', mediaKeys: [mediaKey] });

    expect(source.status).toBe('uploading');
    expect(source.progress).toEqual({ unit: 'bytes', completed: 3_000, total: 8_044 });
  });

  it('starts a waiting source with the last chunk', async () => {
    const mediaKey = await createUpload();
    const { id } = await postSource(user, { kind: 'audio', mediaKeys: [mediaKey] });

    await sendChunk(mediaKey, 0, RECORDING);

    expect((await getSource(user, id)).status).toBe('extracting');
  });

  it('starts a waiting source whose server stopped right after storing the upload', async () => {
    const mediaKey = await createUpload();
    const { id } = await postSource(user, { kind: 'audio', mediaKeys: [mediaKey] });
    await database.update(media).set({ isStored: true }).where(eq(media.mediaKey, mediaKey));

    await getUploadOffset(mediaKey);

    expect((await getSource(user, id)).status).toBe('extracting');
  });
});

describe('media clean-up', () => {
  it('removes the files of a deleted deck', async () => {
    const mediaKey = await uploadFile(user, IMAGE);
    const { deckId } = await postSource(user, { kind: 'photo', mediaKeys: [mediaKey] });
    const enqueueJob = vi.spyOn(jobs, 'enqueueJob');
    await user.api.delete(`/decks/${deckId}`);

    await runCleanup(enqueueJob.mock.lastCall![2]);

    expect(await storage.exists(mediaKey)).toBe(false);
  });

  it("keeps a PDF that another chapter's source still uses", async () => {
    const fields = { kind: 'pdf', mediaKeys: [await uploadFile(user, PDF)] };
    const { id } = await postSource(user, fields);
    await postSource(user, fields);
    await user.api.delete(`/sources/${id}`);

    await runCleanup();

    expect(await storage.exists(fields.mediaKeys[0]!)).toBe(true);
  });

  it('removes the files of a deleted account', async () => {
    const mediaKey = await uploadFile(user, IMAGE);
    await database.delete(users).where(eq(users.id, user.id));

    await runCleanup({ ownerId: user.id });

    expect(await storage.exists(mediaKey)).toBe(false);
  });

  it.each([
    [23, true],
    [25, false],
  ])('after %i hours, keeps an upload without a source: %s', async (hourCount, isKept) => {
    const mediaKey = await uploadFile(user, IMAGE);
    server.setNow(addHours(new Date(), hourCount));

    await runCleanup();

    expect(await storage.exists(mediaKey)).toBe(isKept);
  });

  it('fails a source whose upload was abandoned for a week', async () => {
    const { id } = await postSource(user, { kind: 'audio', mediaKeys: [await createUpload()] });
    server.setNow(addDays(new Date(), 8));

    await runCleanup();

    expect((await getSource(user, id)).failureCode).toBe('upload_incomplete');
  });
});
