import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { userEndpoints } from '../http/endpoints';
import { idInputSchema } from '../http/schemas';
import { timeCursorSchema } from '../http/time-cursor';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { listActivities } from './list-activities';
import { addReaction, removeReaction } from './reactions';
import { activitySchema } from './schemas';

export const activityRoutes: Routing = {
  'get /activities': userEndpoints.build({
    operationId: 'listActivities',
    input: z.object({
      scope: z.enum(['all', 'own']).default('all'),
      cursor: timeCursorSchema.optional(),
    }),
    output: z.object({ activities: z.array(activitySchema), nextCursor: z.string().nullable() }),
    handler: ({ input, ctx }) => listActivities(ctx.database, ctx.userId, input),
  }),

  'put /activities/:id/reaction': createLimitedEndpoints('socialAction').buildVoid({
    operationId: 'addReaction',
    input: idInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction((transaction) =>
        addReaction(transaction, ctx.userId, input.id, ctx.getNow()),
      ),
  }),

  'delete /activities/:id/reaction': userEndpoints.buildVoid({
    operationId: 'removeReaction',
    input: idInputSchema,
    handler: ({ input, ctx }) => removeReaction(ctx.database, ctx.userId, input.id),
  }),
};
