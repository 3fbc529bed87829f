import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { EndpointsFactory, ResultHandler } from 'express-zod-api';
import { z } from 'zod';

import { errorBodySchema } from './api-error';
import { abortResponse, sendError } from './error-response';

// With `ez.buffer()`, a JSON `mimeType` would log a schema warning at every start.
const contentSchema = z.unknown().meta({ format: 'binary' });

/** Builds endpoints that send the `content` of their output, a buffer or a stream, as the body. */
export function createContentEndpoints(mimeType: string, cacheControl: string): EndpointsFactory {
  return new EndpointsFactory(
    new ResultHandler({
      positive: { mimeType, schema: contentSchema },
      negative: { statusCode: 400, schema: errorBodySchema },
      handler: async ({ error, output, request, response }) => {
        if (error) return sendError(error, request, response);
        response.type(mimeType).set('Cache-Control', cacheControl);
        const { content } = output;
        if (content instanceof Readable) {
          await pipeline(content, response).catch((streamError: unknown) =>
            abortResponse(streamError, request, response),
          );
        } else {
          response.end(content);
        }
      },
    }),
  );
}
