import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS, REPORT_TARGET_KINDS } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { userEndpoints } from '../http/endpoints';
import { idSchema } from '../http/schemas';
import { personSchema } from '../people/person';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { blockUser, listBlockedPeople, unblockUser } from './blocks';
import { createReport } from './reports';

const blockInputSchema = z.object({ userId: idSchema });

export const moderationRoutes: Routing = {
  'get /blocks': userEndpoints.build({
    operationId: 'listBlockedPeople',
    output: z.object({ people: z.array(personSchema) }),
    handler: async ({ ctx }) => ({ people: await listBlockedPeople(ctx.database, ctx.userId) }),
  }),

  'post /blocks': userEndpoints.buildVoid({
    operationId: 'blockUser',
    input: blockInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction((transaction) =>
        blockUser(transaction, { blockerId: ctx.userId, blockedId: input.userId }),
      ),
  }),

  'delete /blocks/:userId': userEndpoints.buildVoid({
    operationId: 'unblockUser',
    input: blockInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction((transaction) =>
        unblockUser(transaction, { blockerId: ctx.userId, blockedId: input.userId }),
      ),
  }),

  'post /reports': userEndpoints.buildVoid({
    operationId: 'createReport',
    input: z.object({
      targetKind: z.enum(REPORT_TARGET_KINDS),
      targetId: idSchema,
      reason: z.enum(REPORT_REASONS),
      details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH).default(''),
    }),
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'report', ctx.userId);
      await createReport(ctx.database, {
        ...input,
        reporterId: ctx.userId,
        createdAt: ctx.getNow(),
      });
    },
  }),
};
