import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { userEndpoints } from '../http/endpoints';
import { idInputSchema } from '../http/schemas';
import { decodeCursor } from './cursor';
import { pullChanges } from './pull';
import { recordReviews } from './record-reviews';
import { suspensionSchema, syncInputSchema, syncPageSchema } from './schemas';
import { setSuspension } from './suspensions';

export const reviewRoutes: Routing = {
  'post /reviews/sync': userEndpoints.build({
    operationId: 'syncReviews',
    input: syncInputSchema,
    output: syncPageSchema,
    handler: async ({ input, ctx: { database, userId, getNow } }) => {
      const cursor = decodeCursor(input.cursor);
      const receivedLogs = input.logs.map((log) => ({ ...log, at: Date.parse(log.at) }));
      const logs = await recordReviews(database, userId, receivedLogs, getNow());
      return pullChanges(database, userId, cursor, logs);
    },
  }),

  'put /cards/:id/suspension': userEndpoints.build({
    operationId: 'setCardSuspension',
    input: idInputSchema.extend({ isSuspended: z.boolean() }),
    output: suspensionSchema,
    handler: async ({ input, ctx }) => {
      const suspension = { cardId: input.id, isSuspended: input.isSuspended };
      await ctx.database.transaction((transaction) =>
        setSuspension(transaction, ctx.userId, suspension),
      );
      return suspension;
    },
  }),
};
