import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { publicEndpoints, userEndpoints } from '../http/endpoints';
import { presentUser } from '../users/present-user';
import { timezoneSchema, userSchema } from '../users/schemas';
import type { UserRow } from '../users/tables';
import { createPasswordAccount, verifyCredentials } from './password-accounts';
import { createSession, deleteSession } from './sessions';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

async function startSession(
  { database, getNow }: ServerContext,
  user: UserRow,
): Promise<z.input<typeof sessionSchema>> {
  const now = getNow();
  return { token: await createSession(database, user.id, now), user: presentUser(user, now) };
}

export const authRoutes: Routing = {
  'post /auth/signup': publicEndpoints.build({
    operationId: 'signUp',
    input: z.object({
      email: emailSchema,
      password: passwordSchema.min(MIN_PASSWORD_LENGTH),
      timezone: timezoneSchema.optional(),
    }),
    output: sessionSchema,
    handler: async ({ input, ctx }) =>
      startSession(ctx, await createPasswordAccount(ctx.database, input)),
  }),

  'post /auth/login': publicEndpoints.build({
    operationId: 'signIn',
    input: z.object({ email: emailSchema, password: passwordSchema }),
    output: sessionSchema,
    handler: async ({ input, ctx }) =>
      startSession(ctx, await verifyCredentials(ctx.database, input)),
  }),

  'post /auth/logout': userEndpoints.buildVoid({
    operationId: 'signOut',
    handler: ({ ctx }) => deleteSession(ctx.database, ctx.sessionId),
  }),
};
