import { EndpointsFactory, ez, ResultHandler } from 'express-zod-api';
import type { z } from 'zod';

import { errorBodySchema } from './api-error';
import { sendError } from './error-response';

const contentSchema = ez.buffer();

/** Builds endpoints that send the `content` buffer of their output as the response body. */
export function createContentEndpoints(mimeType: string, cacheControl: string): EndpointsFactory {
  return new EndpointsFactory(
    new ResultHandler({
      positive: { mimeType, schema: contentSchema },
      negative: { statusCode: 400, schema: errorBodySchema },
      handler: ({ error, output, request, response }) => {
        if (error) return sendError(error, request, response);
        const content = output.content as z.output<typeof contentSchema>;
        response.type(mimeType).set('Cache-Control', cacheControl).send(content);
      },
    }),
  );
}
