import type { ApiErrorKind } from '@/lib/api-error';
import type { DeckTarget } from '@/lib/deck-target';

import type { LocalDatabase } from '../database/local-database';
import type { SqliteConnection } from '../database/sqlite-connection';
import type { Files } from '../device/files';

export interface PendingFile {
  path: string;
  /** Set once the upload has begun (audio) or finished (photo). */
  mediaKey: string | null;
}

/** Photos or a recording that the server does not have yet. `id` becomes the source's id. */
export interface PendingImport {
  id: string;
  kind: 'photo' | 'audio';
  name: string;
  deck: DeckTarget;
  files: PendingFile[];
  status: 'recording' | 'queued' | 'failed';
  failure: { kind: ApiErrorKind; code?: string } | null;
}

/** Oldest first. */
export async function readPendingImports(connection: SqliteConnection): Promise<PendingImport[]> {
  const rows = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM pending_imports ORDER BY rowid',
    [],
  );
  return rows.map((row) => JSON.parse(row.value) as PendingImport);
}

export async function addPendingImport(
  database: LocalDatabase,
  pendingImport: PendingImport,
): Promise<void> {
  await database.write(async (connection, markChanged) => {
    await connection.runAsync('INSERT INTO pending_imports (id, value) VALUES (?, ?)', [
      pendingImport.id,
      JSON.stringify(pendingImport),
    ]);
    markChanged('pendingImports');
  });
}

/** Returns false, and changes nothing, when the import has been deleted. */
export function updatePendingImport(
  database: LocalDatabase,
  id: string,
  changes: Partial<PendingImport>,
): Promise<boolean> {
  return database.write(async (connection, markChanged) => {
    const current = (await readPendingImports(connection)).find((candidate) => candidate.id === id);
    if (!current) return false;
    await connection.runAsync('UPDATE pending_imports SET value = ? WHERE id = ?', [
      JSON.stringify({ ...current, ...changes }),
      id,
    ]);
    markChanged('pendingImports');
    return true;
  });
}

export async function deletePendingImport(
  files: Files,
  database: LocalDatabase,
  pendingImport: PendingImport,
): Promise<void> {
  await database.write(async (connection, markChanged) => {
    await connection.runAsync('DELETE FROM pending_imports WHERE id = ?', [pendingImport.id]);
    markChanged('pendingImports');
  });
  for (const file of pendingImport.files) files.deleteFile(file.path);
}

/** Queues every import for which `isEligible` holds. */
export async function requeuePendingImports(
  database: LocalDatabase,
  isEligible: (pendingImport: PendingImport) => boolean,
): Promise<void> {
  for (const { id } of (await database.read(readPendingImports)).filter(isEligible)) {
    await updatePendingImport(database, id, { status: 'queued', failure: null });
  }
}
