import { and, arrayContains, eq, inArray } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/client';
import { media } from '../media/tables';
import { deleteTasks, failSource, lockSource, type SourceSummary, updateSource } from './queries';
import { type SourceProgress, sources } from './tables';
import { addTasks, enqueueWaitingTasks } from './tasks/scheduling';
import type { TaskInput } from './tasks/types';

const NO_FAILURE = { failureCode: null, error: null };

function listFirstTasks({ kind, mediaKeys, url }: SourceSummary): TaskInput[] {
  switch (kind) {
    case 'photo':
      return mediaKeys.map((mediaKey, index) => {
        return { step: 'recognizePage', mediaKey, pageNumber: index + 1 };
      });
    case 'pdf':
      return mediaKeys.map((mediaKey) => ({ step: 'readPdf', mediaKey }));
    case 'video':
      return [{ step: 'fetchVideo', url: url ?? '' }];
    case 'audio':
      return [{ step: 'splitRecording' }];
    case 'note':
      throw new Error('A source of kind note has nothing to extract');
  }
}

function getInitialProgress({ kind, mediaKeys, pageRange }: SourceSummary): SourceProgress | null {
  if (kind === 'photo') return { unit: 'pages', completed: 0, total: mediaKeys.length };
  if (!pageRange) return null;
  return { unit: 'pages', completed: 0, total: pageRange.lastPage - pageRange.firstPage + 1 };
}

/** Starts generation from the source's stored text. Requires `lockSource`. */
export async function startGeneration(
  context: ServerContext,
  transaction: Transaction,
  source: SourceSummary,
): Promise<void> {
  const changes = { ...NO_FAILURE, status: 'generating' } as const;
  await updateSource(transaction, source.id, changes, context.getNow());
  await deleteTasks(transaction, source.id);
  await addTasks(transaction, source, [{ step: 'generateCards' }]);
  await enqueueWaitingTasks(context, transaction, source.ownerId);
}

/** Starts extraction, or leaves the source waiting for its uploads. Requires `lockSource`. */
export async function startExtraction(
  context: ServerContext,
  transaction: Transaction,
  source: SourceSummary,
): Promise<void> {
  const now = context.getNow();
  const files = await transaction
    .select({ isStored: media.isStored })
    .from(media)
    .where(inArray(media.mediaKey, source.mediaKeys));
  if (files.length < new Set(source.mediaKeys).size) {
    const message = 'An upload was cancelled, refused or abandoned';
    return failSource(transaction, source.id, { code: 'upload_incomplete', message }, now);
  }
  if (files.some((file) => !file.isStored)) {
    return updateSource(transaction, source.id, { ...NO_FAILURE, status: 'uploading' }, now);
  }

  const progress = getInitialProgress(source);
  await updateSource(
    transaction,
    source.id,
    { ...NO_FAILURE, status: 'extracting', progress },
    now,
  );
  await addTasks(transaction, source, listFirstTasks(source));
  await enqueueWaitingTasks(context, transaction, source.ownerId);
}

/** Starts or fails the sources that wait for an upload, after it was stored or removed. */
export async function startUploadedSources(
  context: ServerContext,
  mediaKey: string,
): Promise<void> {
  const waitingSources = await context.database
    .select({ id: sources.id, ownerId: sources.ownerId })
    .from(sources)
    .where(and(eq(sources.status, 'uploading'), arrayContains(sources.mediaKeys, [mediaKey])));
  for (const waitingSource of waitingSources) {
    await context.database.transaction(async (transaction) => {
      const source = await lockSource(transaction, waitingSource);
      if (source?.status === 'uploading') await startExtraction(context, transaction, source);
    });
  }
}
