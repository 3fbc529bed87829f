import { and, eq, inArray, sum } from 'drizzle-orm';

import { requireOwnedMedia } from '../access/media';
import type { Queryable, Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { media, type MediaKind, type MediaRow } from './tables';

const MAX_UNCLAIMED_BYTES = 1024 ** 3;

/** Records an upload before its file is stored, so that no stored file lacks a row. */
export async function insertMedia(
  database: Queryable,
  file: typeof media.$inferInsert & { ownerId: string },
): Promise<void> {
  const [unclaimed] = await database
    .select({ byteCount: sum(media.byteCount) })
    .from(media)
    .where(and(eq(media.ownerId, file.ownerId), eq(media.isClaimed, false)));
  if (Number(unclaimed?.byteCount ?? 0) + file.byteCount > MAX_UNCLAIMED_BYTES) {
    throw new ApiError('rate_limited', `Unused uploads exceed ${MAX_UNCLAIMED_BYTES} bytes`);
  }
  await database.insert(media).values(file);
}

/**
 * Marks the user's files as used by a source or an avatar, and returns them in the given order.
 * The rows stay locked, so the clean-up cannot remove them before the transaction ends.
 */
export async function claimMedia(
  transaction: Transaction,
  userId: string,
  mediaKeys: string[],
  expectedKind: MediaKind,
): Promise<MediaRow[]> {
  await transaction
    .update(media)
    .set({ isClaimed: true })
    .where(and(inArray(media.mediaKey, mediaKeys), eq(media.ownerId, userId)));

  const files: MediaRow[] = [];
  for (const mediaKey of mediaKeys) {
    const file = await requireOwnedMedia(transaction, userId, mediaKey);
    if (file.kind !== expectedKind) {
      const message = `Expected media of kind ${expectedKind}, but ${mediaKey} is ${file.kind}`;
      throw new ApiError('file_unsupported', message);
    }
    files.push(file);
  }
  return files;
}
