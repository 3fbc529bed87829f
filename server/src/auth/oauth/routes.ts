import { EndpointsFactory, ez, ResultHandler, type Routing } from 'express-zod-api';
import { z } from 'zod';

import { errorBodySchema } from '../../http/api-error';
import { sendError } from '../../http/error-response';
import { getServerContext } from '../../http/request-context';
import { consumeRateLimit } from '../../rate-limits/rate-limiter';
import { sessionSchema, startSession } from '../session-response';
import { signedOutEndpoints } from '../signed-out-endpoints';
import {
  CALLBACK_PATH,
  completeAuthorization,
  redeemGrant,
  startAuthorization,
} from './authorization';
import { findOrCreateProviderAccount } from './identities';
import { authorizationInputSchema, callbackInputSchema, grantSchema } from './schemas';

const redirectSchema = z.object({ location: z.string() });

const redirectHandler = new ResultHandler({
  positive: { statusCode: 303, mimeType: null, schema: z.never() },
  negative: { statusCode: 400, schema: errorBodySchema },
  handler: ({ error, output, request, response }) => {
    if (error) sendError(error, request, response);
    else response.redirect(303, redirectSchema.parse(output).location);
  },
});

/** Builds the endpoints that the phone's browser visits. Each answers with a redirect. */
const browserEndpoints = new EndpointsFactory(redirectHandler).addMiddleware({
  handler: async ({ request }) => {
    const context = getServerContext(request);
    await consumeRateLimit(context, 'signInByAddress', request.ip ?? 'unknown');
    const serverUrl = context.config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return { ...context, serverUrl: serverUrl.replace(/\/$/, '') };
  },
});

export const oauthRoutes: Routing = {
  'get /auth/oauth/authorize': browserEndpoints.build({
    operationId: 'startAuthorization',
    input: authorizationInputSchema,
    output: redirectSchema,
    handler: async ({ input, ctx }) => ({
      location: await startAuthorization(ctx, input, ctx.serverUrl),
    }),
  }),

  [`get ${CALLBACK_PATH}`]: browserEndpoints.build({
    operationId: 'receiveQueryCallback',
    input: callbackInputSchema,
    output: redirectSchema,
    handler: async ({ input, ctx }) => ({ location: await completeAuthorization(ctx, input) }),
  }),

  [`post ${CALLBACK_PATH}`]: browserEndpoints.build({
    operationId: 'receiveFormCallback',
    input: ez.form(callbackInputSchema),
    output: redirectSchema,
    handler: async ({ input, ctx }) => ({ location: await completeAuthorization(ctx, input) }),
  }),

  'post /auth/oauth': signedOutEndpoints.build({
    operationId: 'signInWithProvider',
    input: grantSchema,
    output: sessionSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'signInByAddress', ctx.clientAddress);
      const identity = await redeemGrant(ctx, input);
      const user = await ctx.database.transaction((transaction) =>
        findOrCreateProviderAccount(transaction, identity),
      );
      return startSession(ctx, user);
    },
  }),
};
