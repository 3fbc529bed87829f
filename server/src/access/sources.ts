import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import { sources } from '../sources/tables';

export async function requireOwnedSource(
  database: Queryable,
  userId: string,
  sourceId: string,
): Promise<void> {
  const [source] = await database
    .select({ ownerId: sources.ownerId })
    .from(sources)
    .where(eq(sources.id, sourceId));
  if (!source) throw new ApiError('not_found', `Source ${sourceId} does not exist`);
  if (source.ownerId !== userId) {
    throw new ApiError('not_owner', `Source ${sourceId} has another owner`);
  }
}
