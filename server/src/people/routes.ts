import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import {
  requireVisibleFollowLists,
  requireVisiblePerson,
  requireVisibleProgress,
} from '../access/people';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { avatarRoutes } from './avatar-routes';
import { followUser, unfollowUser } from './follow';
import { FOLLOW_LIST_KINDS, listFollows } from './follow-lists';
import { friendSchema, listFriends, listWeeklyRanking, rankingEntrySchema } from './friends';
import { linkRoutes } from './link-routes';
import { getProfile, listProfileDecks, profileDeckSchema, profileSchema } from './profile';
import { personProgressSchema, readPersonProgress } from './progress';
import { relatedPersonSchema } from './related-person';
import { searchPeople } from './search';
import { listSuggestions, suggestionSchema } from './suggestions';
import { timeCursorSchema } from '../http/time-cursor';
import { consumeRateLimit } from '../rate-limits/rate-limiter';

const MAX_QUERY_LENGTH = 100;

const followInputSchema = z.object({ followeeId: idSchema });

export const peopleRoutes: Routing = {
  ...avatarRoutes,
  ...linkRoutes,

  'post /follows': createLimitedEndpoints('socialAction').buildVoid({
    operationId: 'followUser',
    input: followInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction((transaction) =>
        followUser(transaction, { ...input, followerId: ctx.userId }, ctx.getNow()),
      ),
  }),

  'delete /follows/:followeeId': userEndpoints.buildVoid({
    operationId: 'unfollowUser',
    input: followInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction((transaction) =>
        unfollowUser(transaction, { ...input, followerId: ctx.userId }),
      ),
  }),

  'get /friends': userEndpoints.build({
    operationId: 'listFriends',
    output: z.object({ friends: z.array(friendSchema) }),
    handler: async ({ ctx }) => ({
      friends: await listFriends(ctx.database, ctx.userId, ctx.getNow()),
    }),
  }),

  'get /friends/ranking': userEndpoints.build({
    operationId: 'listWeeklyRanking',
    output: z.object({ entries: z.array(rankingEntrySchema) }),
    handler: async ({ ctx }) => ({
      entries: await listWeeklyRanking(ctx.database, ctx.userId, ctx.getNow()),
    }),
  }),

  'get /friends/suggestions': userEndpoints.build({
    operationId: 'listSuggestions',
    output: z.object({ people: z.array(suggestionSchema) }),
    handler: async ({ ctx }) => ({ people: await listSuggestions(ctx.database, ctx.userId) }),
  }),

  'get /people': userEndpoints.build({
    operationId: 'searchPeople',
    input: z.object({ query: z.string().max(MAX_QUERY_LENGTH) }),
    output: z.object({ people: z.array(relatedPersonSchema) }),
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'search', ctx.userId);
      return { people: await searchPeople(ctx.database, ctx.userId, input.query) };
    },
  }),

  'get /people/:id': userEndpoints.build({
    operationId: 'getProfile',
    input: idInputSchema,
    output: profileSchema,
    handler: async ({ input, ctx }) => {
      await requireVisiblePerson(ctx.database, ctx.userId, input.id);
      return getProfile(ctx.database, ctx.userId, input.id);
    },
  }),

  'get /people/:id/progress': userEndpoints.build({
    operationId: 'getPersonProgress',
    input: idInputSchema,
    output: personProgressSchema,
    handler: async ({ input, ctx }) => {
      const user = await requireVisibleProgress(ctx.database, ctx.userId, input.id);
      return readPersonProgress(ctx.database, ctx.userId, user, ctx.getNow());
    },
  }),

  'get /people/:id/decks': userEndpoints.build({
    operationId: 'listProfileDecks',
    input: idInputSchema,
    output: z.object({ decks: z.array(profileDeckSchema) }),
    handler: async ({ input, ctx }) => {
      await requireVisiblePerson(ctx.database, ctx.userId, input.id);
      return { decks: await listProfileDecks(ctx.database, ctx.userId, input.id) };
    },
  }),

  'get /people/:id/follows': userEndpoints.build({
    operationId: 'listFollows',
    input: idInputSchema.extend({
      kind: z.enum(FOLLOW_LIST_KINDS),
      cursor: timeCursorSchema.optional(),
    }),
    output: z.object({ people: z.array(relatedPersonSchema), nextCursor: z.string().nullable() }),
    handler: async ({ input: { id: userId, kind, cursor }, ctx }) => {
      await requireVisibleFollowLists(ctx.database, ctx.userId, userId);
      return listFollows(ctx.database, ctx.userId, { userId, kind, cursor });
    },
  }),
};
