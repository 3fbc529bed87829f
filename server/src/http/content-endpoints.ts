import { EndpointsFactory, ResultHandler } from 'express-zod-api';
import { z } from 'zod';

import { errorBodySchema } from './api-error';
import { sendError } from './error-response';

// With `ez.buffer()`, a JSON `mimeType` would log a schema warning at every start.
const contentSchema = z.unknown().meta({ format: 'binary' });

/** Builds endpoints that send the `content` buffer of their output as the response body. */
export function createContentEndpoints(mimeType: string, cacheControl: string): EndpointsFactory {
  return new EndpointsFactory(
    new ResultHandler({
      positive: { mimeType, schema: contentSchema },
      negative: { statusCode: 400, schema: errorBodySchema },
      handler: ({ error, output, request, response }) => {
        if (error) return sendError(error, request, response);
        response.type(mimeType).set('Cache-Control', cacheControl).end(output.content);
      },
    }),
  );
}
