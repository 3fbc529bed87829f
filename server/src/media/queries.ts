import { and, eq, inArray } from 'drizzle-orm';

import { requireOwnedMedia } from '../access/media';
import type { ServerContext } from '../context';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { requireStorageCapacity } from './storage-quota';
import { media, type MediaKind, type MediaRow } from './tables';

/** Records an upload before its file is stored, so that no stored file lacks a row. */
export function insertMedia(
  { database, config }: ServerContext,
  file: typeof media.$inferInsert & { ownerId: string },
): Promise<void> {
  return database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `media:${file.ownerId}`);
    await requireStorageCapacity(transaction, config, file);
    await transaction.insert(media).values(file);
  });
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
