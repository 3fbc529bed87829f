import type { SQL } from 'drizzle-orm';
import { z } from 'zod';

import { buildFollowsCondition } from '../access/relationships';
import { users } from '../users/tables';
import { personColumns, personSchema } from './person';

export const relatedPersonSchema = z
  .object({
    ...personSchema.shape,
    isFollowing: z.boolean().describe('The caller follows this person'),
    isFollower: z.boolean().describe('This person follows the caller'),
  })
  .meta({ id: 'RelatedPerson' });

export type RelatedPerson = z.output<typeof relatedPersonSchema>;

/** Selects a `RelatedPerson` from `users`. */
export function buildRelatedPersonColumns(
  viewerId: string,
): typeof personColumns & Record<'isFollowing' | 'isFollower', SQL<boolean>> {
  return {
    ...personColumns,
    isFollowing: buildFollowsCondition(viewerId, users.id),
    isFollower: buildFollowsCondition(users.id, viewerId),
  };
}
