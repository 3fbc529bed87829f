import { displayNameSchema, handleSchema, REVIEW_PACES, VISIBILITIES } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { userEndpoints } from '../http/endpoints';
import { presentUser } from './present-user';
import { getUser, setHandle, updateUser } from './queries';
import { timezoneSchema, userSchema } from './schemas';

export const userRoutes: Routing = {
  'get /me': userEndpoints.build({
    operationId: 'getMe',
    output: userSchema,
    handler: async ({ ctx }) => presentUser(await getUser(ctx.database, ctx.userId), ctx.getNow()),
  }),

  'patch /me': userEndpoints.build({
    operationId: 'updateMe',
    input: z.object({
      displayName: displayNameSchema.optional(),
      handle: handleSchema.optional(),
      timezone: timezoneSchema.optional(),
      progressVisibility: z.enum(VISIBILITIES).optional(),
      reviewPace: z.enum(REVIEW_PACES).optional(),
    }),
    output: userSchema,
    handler: async ({ input, ctx }) =>
      presentUser(await updateUser(ctx.database, ctx.userId, input), ctx.getNow()),
  }),

  'post /handle': userEndpoints.build({
    operationId: 'setHandle',
    input: z.object({ handle: handleSchema }),
    output: userSchema,
    handler: async ({ input, ctx }) =>
      presentUser(await setHandle(ctx.database, ctx.userId, input.handle), ctx.getNow()),
  }),
};
