import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../users/tables';

/** What any signed-in user may see of another. */
export const personSchema = z
  .object({
    id: z.uuid(),
    handle: z.string(),
    displayName: z.string(),
    avatarKey: z.string().nullable(),
  })
  .meta({ id: 'Person' });

export type Person = z.output<typeof personSchema>;

/** Selects a `Person` from `users`. */
export const personColumns = {
  id: users.id,
  handle: sql<string>`coalesce(${users.handle}, '')`,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
};

/** `personColumns` as one value, for a named query. */
export const personJson = sql<Person>`json_build_object(
  'id', ${personColumns.id}, 'handle', ${personColumns.handle},
  'displayName', ${personColumns.displayName}, 'avatarKey', ${personColumns.avatarKey})`;
