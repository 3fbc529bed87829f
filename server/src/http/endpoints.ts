import { EndpointsFactory, Middleware, ResultHandler } from 'express-zod-api';
import { z } from 'zod';

import { authenticateRequest } from '../auth/sessions';
import { errorBodySchema } from './api-error';
import { sendError } from './error-response';
import { getServerContext } from './request-context';

function isEmptySchema(schema: z.ZodType): boolean {
  return schema instanceof z.ZodObject && Object.keys(schema.shape).length === 0;
}

/** Sends the output as the JSON body, or 204 for an endpoint made with `buildVoid`. */
const resultHandler = new ResultHandler({
  positive: (output) =>
    isEmptySchema(output)
      ? { statusCode: 204, mimeType: null, schema: output }
      : { schema: output },
  negative: { statusCode: 400, schema: errorBodySchema },
  handler: ({ error, output, request, response }) => {
    if (error) sendError(error, request, response);
    else if (Object.keys(output).length === 0) response.status(204).end();
    else response.json(output);
  },
});

/** Builds endpoints that need no token. `ctx` is the `ServerContext`. */
export const publicEndpoints = new EndpointsFactory(resultHandler).addMiddleware({
  handler: async ({ request }) => ({ ...getServerContext(request) }),
});

/** Requires a session. `ctx` is then the `ServerContext` with `userId` and `sessionId`. */
export const sessionMiddleware = new Middleware({
  security: { type: 'bearer' },
  handler: async ({ request }) => {
    const context = getServerContext(request);
    return { ...context, ...(await authenticateRequest(context, request)) };
  },
});

/** Builds endpoints that need a session. */
export const userEndpoints = new EndpointsFactory(resultHandler).addMiddleware(sessionMiddleware);
