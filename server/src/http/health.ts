import { sql } from 'drizzle-orm';
import type { Routing } from 'express-zod-api';

import { publicEndpoints } from './endpoints';

export const healthRoutes: Routing = {
  'get /health': publicEndpoints.buildVoid({
    operationId: 'getHealth',
    handler: async ({ ctx }) => {
      await ctx.database.execute(sql`SELECT 1`);
    },
  }),
};
