import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { isUniqueViolation } from '../database/errors';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import { users, type UserRow } from './tables';

export async function getUser(database: Queryable, userId: string): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('not_found', `User ${userId} does not exist`);
  return user;
}

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return getUser(database, userId);
  try {
    const rows = await database.update(users).set(changes).where(eq(users.id, userId)).returning();
    return getOnlyRow(rows);
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw new ApiError('handle_taken', `handle "${changes.handle}" belongs to another user`);
    }
    throw error;
  }
}

/** The handle is also the display name of a user who has none. */
export async function setHandle(
  database: Queryable,
  userId: string,
  handle: string,
): Promise<UserRow> {
  const { displayName } = await getUser(database, userId);
  return updateUser(database, userId, { handle, displayName: displayName || handle });
}
