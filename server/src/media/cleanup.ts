import { subDays } from 'date-fns';
import { and, eq, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/client';
import type { JobHandler } from '../jobs/job';
import { startUploadedSources } from '../sources/start-source';
import { sources } from '../sources/tables';
import { users } from '../users/tables';
import { removePartialFile } from './partial-files';
import { media } from './tables';

const UNCLAIMED_LIFETIME_DAYS = 1;
/** A phone may stay offline for days in the middle of an upload. */
const PARTIAL_LIFETIME_DAYS = 7;

function buildUnusedCondition(now: Date): SQL {
  const isReferenced = sql`(
    EXISTS (SELECT FROM ${sources}
      WHERE ${sources.ownerId} = ${media.ownerId} AND ${media.mediaKey} = ANY (${sources.mediaKeys}))
    OR EXISTS (SELECT FROM ${users}
      WHERE ${users.id} = ${media.ownerId} AND ${users.avatarKey} = ${media.mediaKey}::text))`;
  return sql`(${media.ownerId} IS NULL
    OR (${media.isClaimed} AND NOT ${isReferenced})
    OR (NOT ${media.isClaimed} AND ${media.isStored}
      AND ${media.createdAt} < ${subDays(now, UNCLAIMED_LIFETIME_DAYS)})
    OR (NOT ${media.isStored} AND ${media.createdAt} < ${subDays(now, PARTIAL_LIFETIME_DAYS)}))`;
}

async function removeIfUnused(context: ServerContext, mediaKey: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const hasKey = eq(media.mediaKey, mediaKey);
    // Waits for a transaction that is claiming the file; the next statement then sees its source.
    await transaction.select({ mediaKey: media.mediaKey }).from(media).where(hasKey).for('update');
    const deletedRows = await transaction
      .delete(media)
      .where(and(hasKey, buildUnusedCondition(context.getNow())))
      .returning({ mediaKey: media.mediaKey });
    if (deletedRows.length === 0) return;
    await context.storage.delete(mediaKey);
    await removePartialFile(context.config, mediaKey);
  });
  await startUploadedSources(context, mediaKey);
}

/** Removes files whose last source, avatar or account is gone, and uploads that were never used. */
export const mediaCleanupHandler: JobHandler<{ ownerId?: string }> = {
  job: { name: 'remove-unused-media', expireInSeconds: 900, retryLimit: 3 },
  cron: '17 * * * *',
  async handleJob(context, { ownerId }) {
    const ownerCondition = ownerId
      ? or(eq(media.ownerId, ownerId), isNull(media.ownerId))
      : undefined;
    const unusedFiles = await context.database
      .select({ mediaKey: media.mediaKey })
      .from(media)
      .where(and(ownerCondition, buildUnusedCondition(context.getNow())));
    for (const { mediaKey } of unusedFiles) await removeIfUnused(context, mediaKey);
  },
};

/** Removes the files that `transaction` leaves unused, soon after it commits. */
export function scheduleMediaCleanup(
  { jobs }: Pick<ServerContext, 'jobs'>,
  transaction: Queryable,
  ownerId: string,
): Promise<void> {
  return jobs.enqueueJob(transaction, mediaCleanupHandler.job, { ownerId });
}
