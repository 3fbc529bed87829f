import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';

import { FileStore } from '@tus/file-store';
import { Server as TusServer } from '@tus/server';
import { and, eq } from 'drizzle-orm';
import type { RequestHandler } from 'express';

import { requireOwnedMedia } from '../access/media';
import { authenticateRequest, authenticateToken } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError, type ApiErrorCode, STATUS_BY_ERROR_CODE } from '../http/api-error';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { startUploadedSources } from '../sources/start-source';
import { detectFileType } from './inspect-file';
import { getPartialFileDirectory, getPartialFilePath, removePartialFile } from './partial-files';
import { insertMedia } from './queries';
import { parseMediaKey } from './schemas';
import { media, type MediaRow } from './tables';

export const RESUMABLE_UPLOAD_PATH = '/media/uploads';
/** 120 minutes of stereo AAC take 115 MB. */
const MAX_RECORDING_BYTES = 200 * 1024 * 1024;
const ERROR_CODE_BY_TUS_STATUS: Partial<Record<number, ApiErrorCode>> = {
  404: 'not_found',
  410: 'not_found',
  413: 'too_large',
};

interface TusError {
  status_code: number;
  body: string;
}

async function discardUpload(context: ServerContext, mediaKey: string): Promise<void> {
  await removePartialFile(context.config, mediaKey);
  await context.database
    .delete(media)
    .where(and(eq(media.mediaKey, mediaKey), eq(media.isStored, false)));
  await startUploadedSources(context, mediaKey);
}

async function detectAudioType(filePath: string): Promise<string> {
  const { kind, contentType } = await detectFileType(filePath);
  if (kind === 'audio') return contentType;
  throw new ApiError('file_unsupported', `Expected a recording, received ${contentType}`);
}

async function storeUpload(context: ServerContext, mediaKey: string): Promise<void> {
  const filePath = getPartialFilePath(context.config, mediaKey);
  const contentType = await detectAudioType(filePath).catch(async (error: unknown) => {
    if (error instanceof ApiError) await discardUpload(context, mediaKey);
    throw error;
  });
  await context.storage.copyFromFs(filePath, mediaKey);
  await context.database
    .update(media)
    .set({ contentType, isStored: true, receivedByteCount: media.byteCount })
    .where(eq(media.mediaKey, mediaKey));
}

/** Starts the sources that wait for a stored upload. Repeatable, since a crash can precede it. */
async function finishUpload(context: ServerContext, mediaKey: string): Promise<void> {
  await startUploadedSources(context, mediaKey);
  await removePartialFile(context.config, mediaKey);
}

/** Stores and returns the number of bytes that have arrived. */
async function recordProgress(context: ServerContext, file: MediaRow): Promise<number> {
  const { mediaKey } = file;
  const stats = await stat(getPartialFilePath(context.config, mediaKey)).catch(() => undefined);
  if (stats) {
    await context.database
      .update(media)
      .set({ receivedByteCount: stats.size })
      .where(eq(media.mediaKey, mediaKey));
  }
  return stats?.size ?? 0;
}

function describeTusError(context: ServerContext, error: Error | TusError): TusError {
  if (error instanceof ApiError) {
    const { code, message } = error;
    return { status_code: STATUS_BY_ERROR_CODE[code], body: JSON.stringify({ code, message }) };
  }
  if ('status_code' in error && error.status_code < 500) {
    const code = ERROR_CODE_BY_TUS_STATUS[error.status_code] ?? 'invalid_input';
    return { ...error, body: JSON.stringify({ code, message: error.body.trim() }) };
  }
  context.logger.error({ err: error }, 'Resumable upload failed');
  return describeTusError(context, new ApiError('internal_error', 'Internal server error'));
}

function createTusServer(context: ServerContext): TusServer {
  return new TusServer({
    path: RESUMABLE_UPLOAD_PATH,
    datastore: new FileStore({ directory: getPartialFileDirectory(context.config) }),
    maxSize: MAX_RECORDING_BYTES,
    relativeLocation: true,
    allowedOrigins: () => false,
    namingFunction: () => randomUUID(),
    // The same path segment that the ownership check reads, whatever the query string holds.
    getFileIdFromRequest: (request) => new URL(request.url).pathname.split('/')[3],
    async onUploadCreate(request, { id: mediaKey, size: byteCount }) {
      if (byteCount === undefined) throw new ApiError('invalid_input', 'Upload-Length is required');
      if (byteCount === 0) throw new ApiError('file_empty', 'Upload-Length is 0');
      const token = request.headers.get('authorization')?.split(' ')[1] ?? '';
      const { userId: ownerId } = await authenticateToken(context, token);
      const file = { mediaKey, ownerId, byteCount, contentType: 'application/octet-stream' };
      await insertMedia(context, { ...file, kind: 'audio', createdAt: context.getNow() });
      return {};
    },
    async onUploadFinish(_request, upload) {
      await storeUpload(context, upload.id);
      await finishUpload(context, upload.id);
      return {};
    },
    onResponseError: (_request, error) => describeTusError(context, error),
  });
}

/** Returns the tus 1.0 handlers. An upload's id is its `mediaKey`. */
export function createResumableUploadHandlers(
  context: ServerContext,
): Record<'createUpload' | 'getOffset' | 'appendChunk' | 'cancelUpload', RequestHandler> {
  const tusServer = createTusServer(context);

  async function requireOwnedUpload(request: Parameters<RequestHandler>[0]): Promise<MediaRow> {
    const { userId } = await authenticateRequest(context, request);
    return requireOwnedMedia(context.database, userId, parseMediaKey(request));
  }

  return {
    async createUpload(request, response) {
      const { userId } = await authenticateRequest(context, request);
      await consumeRateLimit(context, 'upload', userId);
      await tusServer.handle(request, response);
    },
    async getOffset(request, response) {
      const file = await requireOwnedUpload(request);
      // A client whose last response was lost asks again; the upload may be stored or only whole.
      if (!file.isStored) {
        const isWhole = (await recordProgress(context, file)) === file.byteCount;
        if (!isWhole) return tusServer.handle(request, response);
        await storeUpload(context, file.mediaKey);
      }
      await finishUpload(context, file.mediaKey);
      const length = String(file.byteCount);
      response.set({ 'Tus-Resumable': '1.0.0', 'Upload-Offset': length, 'Upload-Length': length });
      response.set('Cache-Control', 'no-store').end();
    },
    async appendChunk(request, response) {
      const file = await requireOwnedUpload(request);
      await tusServer.handle(request, response);
      await recordProgress(context, file);
    },
    async cancelUpload(request, response) {
      const file = await requireOwnedUpload(request);
      await discardUpload(context, file.mediaKey);
      response.set('Tus-Resumable', '1.0.0').status(204).end();
    },
  };
}
