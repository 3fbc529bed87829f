import { ApiError, isApiError, type ApiErrorKind } from '@/lib/api-error';

import type { Account } from '../account';
import type { Schemas } from '../api/types';
import type { Services } from '../services';
import {
  deletePendingImport,
  readPendingImports,
  updatePendingImport,
  type PendingImport,
} from './pending-imports';
import { uploadImport, type UploadProgress } from './upload-import';

const TRANSIENT_ERROR_KINDS: ApiErrorKind[] = [
  'offline',
  'timeout',
  'server',
  'rateLimited',
  'unauthorized',
];

interface QueueListeners {
  onProgress: (upload: UploadProgress & { importId: string }) => void;
  onSourceCreated: (source: Schemas['Source']) => void;
}

export function hasTransientFailure({ failure }: PendingImport): boolean {
  return failure !== null && TRANSIENT_ERROR_KINDS.includes(failure.kind);
}

async function recordFailure(
  { database }: Account,
  pendingImport: PendingImport,
  error: unknown,
): Promise<void> {
  const failure =
    error instanceof ApiError
      ? { kind: error.kind, code: error.code }
      : { kind: 'invalid' as const };
  const changes: Partial<PendingImport> = { status: 'failed', failure };
  if (isApiError(error, 'notFound')) {
    // The deck was deleted or an upload expired. The retry depends on neither.
    changes.deck =
      'deckId' in pendingImport.deck ? { deckTitle: pendingImport.name } : pendingImport.deck;
    changes.files = pendingImport.files.map(({ path }) => ({ path, mediaKey: null }));
  }
  await updatePendingImport(database, pendingImport.id, changes);
}

/** Uploads each queued import. Its files are deleted only after the server has made its source. */
export async function processQueuedImports(
  services: Services,
  account: Account,
  listeners: QueueListeners,
): Promise<void> {
  for (const pendingImport of await account.database.read(readPendingImports)) {
    if (pendingImport.status !== 'queued') continue;
    try {
      const source = await uploadImport(services, account, pendingImport, (progress) =>
        listeners.onProgress({ ...progress, importId: pendingImport.id }),
      );
      listeners.onSourceCreated(source);
      await deletePendingImport(services.files, account.database, pendingImport);
    } catch (error) {
      await recordFailure(account, pendingImport, error);
    }
  }
}
