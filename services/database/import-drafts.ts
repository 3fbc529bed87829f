import type { LocalDatabase } from './local-database';

export type ImportDraftKind = 'note' | 'photo';

export async function readImportDraft<Draft>(
  database: LocalDatabase,
  kind: ImportDraftKind,
): Promise<Draft | null> {
  const [row] = await database.read((connection) =>
    connection.getAllAsync<{ value: string }>('SELECT value FROM import_drafts WHERE kind = ?', [
      kind,
    ]),
  );
  return row ? (JSON.parse(row.value) as Draft) : null;
}

export async function writeImportDraft(
  database: LocalDatabase,
  kind: ImportDraftKind,
  draft: unknown,
): Promise<void> {
  await database.write((connection) =>
    connection.runAsync('INSERT OR REPLACE INTO import_drafts (kind, value) VALUES (?, ?)', [
      kind,
      JSON.stringify(draft),
    ]),
  );
}
