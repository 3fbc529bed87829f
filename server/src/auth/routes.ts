import { emailSchema, newPasswordSchema, passwordSchema, resetCodeSchema } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { userEndpoints } from '../http/endpoints';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { timezoneSchema } from '../users/schemas';
import { oauthRoutes } from './oauth/routes';
import {
  createPasswordAccount,
  replacePasswordHash,
  requireCurrentPassword,
  requireUnchangedPassword,
  verifyCredentials,
} from './password-accounts';
import { requestResetCode, resetPassword } from './password-reset';
import { hashSecret } from './secrets';
import { sessionSchema, startSession } from './session-response';
import { deleteSession } from './sessions';
import { signedOutEndpoints } from './signed-out-endpoints';

export const authRoutes: Routing = {
  ...oauthRoutes,

  'post /auth/signup': signedOutEndpoints.build({
    operationId: 'signUp',
    input: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      timezone: timezoneSchema.optional(),
    }),
    output: sessionSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'signUpByAddress', ctx.clientAddress);
      return startSession(ctx, await createPasswordAccount(ctx.database, input));
    },
  }),

  'post /auth/login': signedOutEndpoints.build({
    operationId: 'signIn',
    input: z.object({ email: emailSchema, password: passwordSchema }),
    output: sessionSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'signInByAddress', ctx.clientAddress);
      const user = await verifyCredentials(ctx, input, ctx.clientAddress);
      return ctx.database.transaction(async (transaction) => {
        await requireUnchangedPassword(transaction, user);
        return startSession({ database: transaction, getNow: ctx.getNow }, user);
      });
    },
  }),

  'post /auth/logout': userEndpoints.buildVoid({
    operationId: 'signOut',
    handler: ({ ctx }) => deleteSession(ctx.database, ctx.sessionId),
  }),

  'post /auth/reset-code': signedOutEndpoints.buildVoid({
    operationId: 'requestResetCode',
    description: 'Mails a code if `email` has a password account. The response does not say.',
    input: z.object({ email: emailSchema }),
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'resetCodeByAddress', ctx.clientAddress);
      await consumeRateLimit(ctx, 'resetCodeByEmail', input.email);
      await requestResetCode(ctx, input.email);
    },
  }),

  'post /auth/reset-password': signedOutEndpoints.build({
    operationId: 'resetPassword',
    description: 'Sets the password, ends all sessions and starts a new one.',
    input: z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema }),
    output: sessionSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'signInByAddress', ctx.clientAddress);
      return startSession(ctx, await resetPassword(ctx, input));
    },
  }),

  'put /me/password': userEndpoints.buildVoid({
    operationId: 'changePassword',
    description: 'Sets the password and ends all other sessions.',
    input: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    handler: async ({ input, ctx }) => {
      const user = await requireCurrentPassword(ctx, ctx.userId, input.currentPassword);
      const passwordHash = await hashSecret(input.newPassword);
      await ctx.database.transaction(async (transaction) => {
        await requireUnchangedPassword(transaction, user);
        await replacePasswordHash(transaction, ctx.userId, passwordHash, ctx.sessionId);
      });
    },
  }),
};
