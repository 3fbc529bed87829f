import { ez, type Routing } from 'express-zod-api';
import { z } from 'zod';

import { createContentEndpoints } from '../http/content-endpoints';
import { sessionMiddleware, userEndpoints } from '../http/endpoints';
import { idSchema } from '../http/schemas';
import { mediaKeyInputSchema } from '../media/schemas';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { presentUser } from '../users/present-user';
import { userSchema } from '../users/schemas';
import { AVATAR_CONTENT_TYPE, readAvatar, removeAvatar, setAvatar } from './avatar';

// A new photo gets a new key, so the content of a key never changes.
const imageEndpoints = createContentEndpoints(
  AVATAR_CONTENT_TYPE,
  'private, max-age=31536000, immutable',
).addMiddleware(sessionMiddleware);

export const avatarRoutes: Routing = {
  'put /me/avatar': userEndpoints.build({
    operationId: 'setAvatar',
    input: mediaKeyInputSchema,
    output: userSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'upload', ctx.userId);
      return presentUser(await setAvatar(ctx, ctx.userId, input.mediaKey), ctx.getNow());
    },
  }),

  'delete /me/avatar': userEndpoints.build({
    operationId: 'removeAvatar',
    output: userSchema,
    handler: async ({ ctx }) => presentUser(await removeAvatar(ctx, ctx.userId), ctx.getNow()),
  }),

  'get /avatars/:avatarKey': imageEndpoints.build({
    operationId: 'getAvatar',
    input: z.object({ avatarKey: idSchema }),
    output: z.object({ content: ez.buffer() }),
    handler: async ({ input, ctx }) => ({
      content: await readAvatar(ctx, ctx.userId, input.avatarKey),
    }),
  }),
};
