import { pipeline } from 'node:stream/promises';

import { type Request, type Response, Router } from 'express';
import type { Routing } from 'express-zod-api';

import { requireOwnedMedia } from '../access/media';
import { authenticateRequest } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { userEndpoints } from '../http/endpoints';
import { getServerContext } from '../http/request-context';
import { handleMultipartUpload } from './multipart-upload';
import { createResumableUploadHandlers, RESUMABLE_UPLOAD_PATH } from './resumable-upload';
import { mediaKeyInputSchema, mediaSchema, parseMediaKey } from './schemas';

export const mediaRoutes: Routing = {
  'get /media/:mediaKey': userEndpoints.build({
    operationId: 'getMedia',
    input: mediaKeyInputSchema,
    output: mediaSchema,
    handler: ({ input, ctx }) => requireOwnedMedia(ctx.database, ctx.userId, input.mediaKey),
  }),
};

async function sendMediaContent(request: Request, response: Response): Promise<void> {
  const context = getServerContext(request);
  const { userId } = await authenticateRequest(context, request);
  const file = await requireOwnedMedia(context.database, userId, parseMediaKey(request));
  if (!file.isStored) throw new ApiError('not_found', `Media ${file.mediaKey} is still uploading`);
  response.set({
    'Content-Type': file.contentType,
    'Content-Length': String(file.byteCount),
    'Content-Disposition': 'attachment',
    'Cache-Control': 'private, max-age=86400',
    Vary: 'Authorization',
  });
  await pipeline(await context.storage.getStream(file.mediaKey), response);
}

/** The routes whose bodies are not JSON. `openapi-paths.ts` documents them. */
export function createMediaRouter(context: ServerContext): Router {
  const uploads = createResumableUploadHandlers(context);
  const router = Router();
  router.post('/media', handleMultipartUpload);
  router.get('/media/:mediaKey/content', sendMediaContent);
  router.post(RESUMABLE_UPLOAD_PATH, uploads.createUpload);
  router
    .route(`${RESUMABLE_UPLOAD_PATH}/:mediaKey`)
    .head(uploads.getOffset)
    .patch(uploads.appendChunk)
    .delete(uploads.cancelUpload);
  return router;
}
