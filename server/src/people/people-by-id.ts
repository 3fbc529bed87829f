import { inArray } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { users } from '../users/tables';
import { personColumns, type Person } from './person';

/** Returns a lookup of the given users. It yields null for a null id or a deleted account. */
export async function loadPeople(
  database: Queryable,
  userIds: (string | null)[],
): Promise<(userId: string | null) => Person | null> {
  const distinctIds = [...new Set(userIds)].filter((userId) => userId !== null);
  const people = await database
    .select(personColumns)
    .from(users)
    .where(inArray(users.id, distinctIds));
  const peopleById = new Map<string | null, Person>(people.map((person) => [person.id, person]));
  return (userId) => peopleById.get(userId) ?? null;
}
