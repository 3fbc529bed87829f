import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import { media, type MediaRow } from '../media/tables';

export async function requireOwnedMedia(
  database: Queryable,
  userId: string,
  mediaKey: string,
): Promise<MediaRow> {
  const [file] = await database.select().from(media).where(eq(media.mediaKey, mediaKey));
  if (!file) throw new ApiError('not_found', `Media ${mediaKey} does not exist`);
  if (file.ownerId !== userId)
    throw new ApiError('not_owner', `Media ${mediaKey} has another owner`);
  return file;
}
