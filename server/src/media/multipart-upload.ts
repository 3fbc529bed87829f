import { randomUUID } from 'node:crypto';
import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';

import { MAX_PDF_BYTES } from '@riffle/domain';
import { eq } from 'drizzle-orm';
import type { Request, Response } from 'express';
import multer from 'multer';

import { authenticateRequest } from '../auth/sessions';
import { ApiError } from '../http/api-error';
import { getServerContext } from '../http/request-context';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { withTemporaryFile } from '../storage/local-files';
import { inspectFile } from './inspect-file';
import { insertMedia } from './queries';
import { mediaSchema } from './schemas';
import { requireStorageCapacity } from './storage-quota';
import { media } from './tables';

const MAX_FILE_BYTES = MAX_PDF_BYTES;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createTooLargeError(): ApiError {
  return new ApiError('too_large', `The file exceeds ${MAX_FILE_BYTES} bytes`);
}

function toApiError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createTooLargeError();
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  return isSystemError ? error : new ApiError('invalid_input', 'The multipart body is malformed');
}

/** Refuses by `Content-Length`, before the body is read. */
async function checkDeclaredSize(request: Request, ownerId: string): Promise<void> {
  const { database, config } = getServerContext(request);
  const byteCount = Number(request.headers['content-length'] ?? 0);
  if (byteCount > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) throw createTooLargeError();
  await requireStorageCapacity(database, config, { ownerId, byteCount });
}

/** Streams the request's `file` part to `filePath`. */
async function receiveFile(request: Request, response: Response, filePath: string): Promise<void> {
  const storage = multer.diskStorage({
    destination: dirname(filePath),
    filename: (_request, _file, setName) => setName(null, basename(filePath)),
  });
  const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024 };
  try {
    await promisify(multer({ storage, limits }).single('file'))(request, response);
  } catch (error) {
    throw toApiError(error);
  }
  if (!request.file) throw new ApiError('invalid_input', 'Expected a multipart field named file');
}

export async function handleMultipartUpload(request: Request, response: Response): Promise<void> {
  const context = getServerContext(request);
  const { userId } = await authenticateRequest(context, request);
  await consumeRateLimit(context, 'upload', userId);
  await checkDeclaredSize(request, userId);
  const mediaKey = randomUUID();

  const file = await withTemporaryFile('upload', async (filePath) => {
    await receiveFile(request, response, filePath);
    const details = await inspectFile(context.threadPools, filePath);
    const createdAt = context.getNow();
    await insertMedia(context, { ...details, mediaKey, ownerId: userId, createdAt });
    await context.storage.copyFromFs(filePath, mediaKey);
    return details;
  });
  await context.database
    .update(media)
    .set({ isStored: true, receivedByteCount: file.byteCount })
    .where(eq(media.mediaKey, mediaKey));
  response.json(mediaSchema.parse({ ...file, mediaKey }));
}
