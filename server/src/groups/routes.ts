import { groupNameSchema, handleSchema } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import {
  isGroupMember,
  requireAttachableDeck,
  requireDeckSharedWithUser,
  requireGroupMember,
  requireGroupOwner,
  requireInvitation,
  requireSelfOrGroupOwner,
} from '../access/groups';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/client';
import { userEndpoints } from '../http/endpoints';
import { idInputSchema, idSchema } from '../http/schemas';
import { createLimitedEndpoints } from '../rate-limits/limited-endpoints';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { addMember, deleteInvitation, inviteUser, removeMember } from './membership';
import { presentGroup } from './present-group';
import {
  createGroup,
  deleteGroup,
  getGroup,
  listGroups,
  listInvitations,
  lockGroup,
  renameGroup,
} from './queries';
import { groupInvitationSchema, groupSchema, groupSummarySchema } from './schemas';
import {
  attachDeck,
  detachDeck,
  findAttachedDeckOwnerId,
  subscribeToDeck,
  unsubscribeFromDeck,
} from './shared-decks';
import type { GroupRow } from './tables';

function changeGroup(
  { database }: ServerContext,
  groupId: string,
  applyChange: (transaction: Transaction, group: GroupRow) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) =>
    applyChange(transaction, await lockGroup(transaction, groupId)),
  );
}

const groupUserInputSchema = idInputSchema.extend({ userId: idSchema });

export const groupRoutes: Routing = {
  'get /groups': userEndpoints.build({
    operationId: 'listGroups',
    output: z.object({
      groups: z.array(groupSummarySchema),
      invitations: z.array(groupInvitationSchema),
    }),
    handler: async ({ ctx }) => ({
      groups: await listGroups(ctx.database, ctx.userId),
      invitations: await listInvitations(ctx.database, ctx.userId),
    }),
  }),

  'post /groups': createLimitedEndpoints('creation').build({
    operationId: 'createGroup',
    input: z.object({ id: idSchema.optional(), name: groupNameSchema }),
    output: groupSchema,
    handler: async ({ input, ctx }) => {
      const group = await ctx.database.transaction((transaction) =>
        createGroup(transaction, { ...input, ownerId: ctx.userId }, ctx.getNow()),
      );
      return presentGroup(ctx, group.id);
    },
  }),

  'get /groups/:id': userEndpoints.build({
    operationId: 'getGroup',
    input: idInputSchema,
    output: groupSchema,
    handler: async ({ input, ctx }) => {
      await requireGroupMember(ctx.database, ctx.userId, await getGroup(ctx.database, input.id));
      return presentGroup(ctx, input.id);
    },
  }),

  'patch /groups/:id': userEndpoints.build({
    operationId: 'renameGroup',
    input: idInputSchema.extend({ name: groupNameSchema }),
    output: groupSchema,
    handler: async ({ input, ctx }) => {
      await changeGroup(ctx, input.id, async (transaction, group) => {
        requireGroupOwner(ctx.userId, group);
        await renameGroup(transaction, group.id, input.name);
      });
      return presentGroup(ctx, input.id);
    },
  }),

  'delete /groups/:id': userEndpoints.buildVoid({
    operationId: 'deleteGroup',
    input: idInputSchema,
    handler: ({ input, ctx }) =>
      changeGroup(ctx, input.id, async (transaction, group) => {
        requireGroupOwner(ctx.userId, group);
        await deleteGroup(transaction, group.id);
      }),
  }),

  'post /groups/:id/invitations': userEndpoints.build({
    operationId: 'inviteToGroup',
    input: idInputSchema.extend({ handle: handleSchema }),
    output: groupSchema,
    handler: async ({ input, ctx }) => {
      await consumeRateLimit(ctx, 'groupInvitation', ctx.userId);
      await changeGroup(ctx, input.id, async (transaction, group) => {
        requireGroupOwner(ctx.userId, group);
        await inviteUser(transaction, group, input.handle, ctx.getNow());
      });
      return presentGroup(ctx, input.id);
    },
  }),

  'delete /groups/:id/invitations/:userId': userEndpoints.buildVoid({
    operationId: 'deleteGroupInvitation',
    description: 'The invitee declines the invitation, or the owner withdraws it.',
    input: groupUserInputSchema,
    handler: ({ input, ctx }) =>
      changeGroup(ctx, input.id, async (transaction, group) => {
        requireSelfOrGroupOwner(ctx.userId, input.userId, group);
        await deleteInvitation(transaction, group.id, input.userId);
      }),
  }),

  'post /groups/:id/members': userEndpoints.build({
    operationId: 'acceptGroupInvitation',
    input: idInputSchema,
    output: groupSchema,
    handler: async ({ input, ctx }) => {
      await changeGroup(ctx, input.id, async (transaction, group) => {
        if (await isGroupMember(transaction, ctx.userId, group.id)) return;
        await requireInvitation(transaction, ctx.userId, group.id);
        await addMember(transaction, group.id, ctx.userId, ctx.getNow());
      });
      return presentGroup(ctx, input.id);
    },
  }),

  'delete /groups/:id/members/:userId': userEndpoints.buildVoid({
    operationId: 'removeGroupMember',
    description: 'A member leaves, or the owner removes them.',
    input: groupUserInputSchema,
    handler: ({ input, ctx }) =>
      changeGroup(ctx, input.id, async (transaction, group) => {
        requireSelfOrGroupOwner(ctx.userId, input.userId, group);
        await removeMember(transaction, group, input.userId);
      }),
  }),

  'post /groups/:id/decks': userEndpoints.build({
    operationId: 'attachGroupDeck',
    input: idInputSchema.extend({
      deckId: idSchema,
      isAudienceConfirmed: z
        .boolean()
        .optional()
        .describe('Required for a friends-only deck: members who are not friends will see it'),
    }),
    output: groupSchema,
    handler: async ({ input, ctx }) => {
      await changeGroup(ctx, input.id, async (transaction, group) => {
        await requireGroupMember(transaction, ctx.userId, group);
        await requireAttachableDeck(transaction, ctx.userId, input);
        await attachDeck(transaction, group.id, input.deckId, ctx.getNow());
      });
      return presentGroup(ctx, input.id);
    },
  }),

  'delete /groups/:id/decks/:deckId': userEndpoints.buildVoid({
    operationId: 'detachGroupDeck',
    input: idInputSchema.extend({ deckId: idSchema }),
    handler: ({ input, ctx }) =>
      changeGroup(ctx, input.id, async (transaction, group) => {
        await requireGroupMember(transaction, ctx.userId, group);
        const deckOwnerId = await findAttachedDeckOwnerId(transaction, group.id, input.deckId);
        if (deckOwnerId === undefined) return;
        requireSelfOrGroupOwner(ctx.userId, deckOwnerId, group);
        await detachDeck(transaction, group.id, input.deckId);
      }),
  }),

  'put /decks/:id/subscription': userEndpoints.buildVoid({
    operationId: 'subscribeToDeck',
    description: 'Adds a deck of one of the caller’s groups to the decks that a sync returns.',
    input: idInputSchema,
    handler: ({ input, ctx }) =>
      ctx.database.transaction(async (transaction) => {
        await requireDeckSharedWithUser(transaction, ctx.userId, input.id);
        await subscribeToDeck(transaction, ctx.userId, input.id);
      }),
  }),

  'delete /decks/:id/subscription': userEndpoints.buildVoid({
    operationId: 'unsubscribeFromDeck',
    input: idInputSchema,
    handler: ({ input, ctx }) => unsubscribeFromDeck(ctx.database, ctx.userId, input.id),
  }),
};
