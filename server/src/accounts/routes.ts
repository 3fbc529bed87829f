import { Readable } from 'node:stream';

import { passwordSchema } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { requireOwnGrant } from '../auth/oauth/identities';
import { grantSchema } from '../auth/oauth/schemas';
import { requireCurrentPassword } from '../auth/password-accounts';
import { ApiError } from '../http/api-error';
import { createContentEndpoints } from '../http/content-endpoints';
import { sessionMiddleware, userEndpoints } from '../http/endpoints';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';

export const accountRoutes: Routing = {
  'get /me/export': createContentEndpoints('application/json', 'no-store')
    .addMiddleware(sessionMiddleware)
    .build({
      operationId: 'exportAccount',
      description: "A file with `exportedAt` and `tables`, the caller's rows by table name.",
      output: z.object({ content: z.instanceof(Readable) }),
      handler: async ({ ctx }) => {
        await consumeRateLimit(ctx, 'dataExport', ctx.userId);
        return { content: await exportAccount(ctx.database, ctx.userId, ctx.getNow()) };
      },
    }),

  'delete /me': userEndpoints.buildVoid({
    operationId: 'deleteAccount',
    description: 'Needs `password`, or for a provider account the `grant` of a fresh sign-in.',
    input: z.object({ password: passwordSchema.optional(), grant: grantSchema.optional() }),
    handler: async ({ input: { password, grant }, ctx }) => {
      if (password) await requireCurrentPassword(ctx, ctx.userId, password);
      else if (grant) await requireOwnGrant(ctx, ctx.userId, grant);
      else throw new ApiError('invalid_input', 'Either password or grant is required');
      await deleteAccount(ctx, ctx.userId);
    },
  }),
};
