import { eq, sql } from 'drizzle-orm';

import type { Config } from '../config';
import type { Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import { media } from './tables';

const BYTES_PER_GB = 1024 ** 3;
const MAX_UNCLAIMED_BYTES = BYTES_PER_GB;

/** Throws unless the owner may store `byteCount` more bytes. Unfinished uploads count in full. */
export async function requireStorageCapacity(
  database: Queryable,
  { STORAGE_QUOTA_GB }: Config,
  { ownerId, byteCount }: { ownerId: string; byteCount: number },
): Promise<void> {
  const { totalBytes, unclaimedBytes } = getOnlyRow(
    await database
      .select({
        totalBytes: sql`coalesce(sum(${media.byteCount}), 0)`.mapWith(Number),
        unclaimedBytes:
          sql`coalesce(sum(${media.byteCount}) FILTER (WHERE NOT ${media.isClaimed}), 0)`.mapWith(
            Number,
          ),
      })
      .from(media)
      .where(eq(media.ownerId, ownerId)),
  );
  if (totalBytes + byteCount > STORAGE_QUOTA_GB * BYTES_PER_GB) {
    throw new ApiError('storage_full', `The account's files would exceed ${STORAGE_QUOTA_GB} GB`);
  }
  if (unclaimedBytes + byteCount > MAX_UNCLAIMED_BYTES) {
    throw new ApiError('rate_limited', `Unused uploads exceed ${MAX_UNCLAIMED_BYTES} bytes`);
  }
}
