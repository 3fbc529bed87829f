import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readAchievements } from '@/services/database/achievements';
import { readCardList } from '@/services/database/card-list';
import { readCards } from '@/services/database/cards';
import { readDecks } from '@/services/database/decks';
import { readImportDraft } from '@/services/database/import-drafts';
import { openLocalDatabase, type LocalDatabase } from '@/services/database/local-database';
import { startUpload } from '@/services/database/outbox';
import type { SqliteConnection } from '@/services/database/sqlite-connection';
import { readSyncState } from '@/services/database/sync-page';
import { readStudyTotals } from '@/services/database/totals';
import { readUnsentMessages } from '@/services/database/unsent-messages';
import { readPendingImports } from '@/services/uploads/pending-imports';

import { openTestConnection } from '../sqlite-connection';

// The sample stands for a released app's file. Never edit it: make the migrations open it.
const SAMPLE_PATH = join(__dirname, 'version-1.sqlite');

let directory: string;
let database: LocalDatabase;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'riffle-sample-'));
  const copyPath = join(directory, 'account.sqlite');
  copyFileSync(SAMPLE_PATH, copyPath);
  database = await openLocalDatabase(openTestConnection(copyPath));
});

afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

function readSchema(connection: SqliteConnection) {
  return connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe('a database file of version 1, once migrated', () => {
  it('has the schema of a new file', async () => {
    const newDatabase = await openLocalDatabase(openTestConnection());

    expect(await database.read(readSchema)).toEqual(await newDatabase.read(readSchema));
  });

  it('keeps the deck and the states of its cards', async () => {
    const decks = await database.read((connection) => readDecks(connection, 0));

    expect(decks).toMatchObject([
      { title: 'Cell Biology', stateCounts: { new: 1, learning: 0, review: 2, mastered: 0 } },
    ]);
  });

  it('keeps the cards', async () => {
    const cards = await database.read((connection) =>
      readCards(connection, ['card-1', 'card-2', 'card-3']),
    );

    expect(cards).toMatchObject([
      { id: 'card-1', options: ['Cytosol', 'Nucleolus'], correctIndex: 1, pageNumber: 12 },
      { id: 'card-2', answer: 'Answer of card-2' },
      { id: 'card-3', isSuspended: true },
    ]);
  });

  it('has the lower-case concept of each card as its key', async () => {
    const rows = await database.read((connection) =>
      connection.getAllAsync(
        "SELECT concept, concept_key AS conceptKey FROM cards JOIN review_states ON card_id = id WHERE id = 'card-2'",
        [],
      ),
    );

    expect(rows).toEqual([{ concept: 'Concept of card-2', conceptKey: 'concept of card-2' }]);
  });

  it('finds its cards by their text', async () => {
    const filter = { status: 'all', searchText: 'ANSWER OF CARD-2' } as const;

    const cards = await database.read((connection) => readCardList(connection, filter, 10));

    expect(cards).toMatchObject([{ id: 'card-2' }]);
  });

  it('uploads the unsent review', async () => {
    const logs = await startUpload(database, { maxLogCount: 100, releasedLogId: 'log-1' });

    expect(logs).toMatchObject([
      { id: 'log-1', cardId: 'card-2', result: 'good', reviewState: { intervalDays: 1 } },
    ]);
  });

  it('keeps XP and streak', async () => {
    const totals = await database.read((connection) => readStudyTotals(connection, '2027-01-10'));

    expect(totals).toMatchObject({ totalXp: 130, totalReviewCount: 13, streakDays: 1 });
  });

  it('keeps the achievements', async () => {
    expect(await database.read(readAchievements)).toMatchObject([{ code: 'first_deck' }]);
  });

  it('keeps the sync cursor', async () => {
    expect(await database.read(readSyncState)).toMatchObject({ cursor: 'cursor-1' });
  });

  it('keeps the recording that waits for upload', async () => {
    expect(await database.read(readPendingImports)).toMatchObject([
      { name: 'Lecture 4', status: 'queued', files: [{ path: 'imports/lecture.aac' }] },
    ]);
  });

  it('keeps the draft of a note', async () => {
    expect(await readImportDraft(database, 'note')).toBe('Mitochondria make ATP.');
  });

  it('keeps the unsent message', async () => {
    const messages = await database.read((connection) => readUnsentMessages(connection, 'chat-1'));

    expect(messages).toMatchObject([{ message: { text: 'See you at noon' } }]);
  });
});
