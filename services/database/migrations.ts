import { normalizeConcept } from '@riffle/domain';

import { storeSearchTexts, type SearchableCard } from './card-search';
import { runTransaction, type SqliteConnection } from './sqlite-connection';

type Migration = string | ((connection: SqliteConnection) => Promise<void>);

// Timestamps are epoch milliseconds and dates are local `YYYY-MM-DD` dates.
const INITIAL_SCHEMA = `
  CREATE TABLE decks (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL,
    title TEXT NOT NULL,
    visibility TEXT NOT NULL,
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    is_paused INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE cards (
    id TEXT PRIMARY KEY NOT NULL,
    deck_id TEXT NOT NULL REFERENCES decks ON DELETE CASCADE,
    source_id TEXT,
    source_kind TEXT,
    source_name TEXT,
    type TEXT NOT NULL,
    prompt TEXT NOT NULL,
    options TEXT NOT NULL, -- JSON array
    correct_index INTEGER,
    answer TEXT NOT NULL,
    explanation TEXT,
    concept TEXT NOT NULL,
    excerpt TEXT,
    page_number INTEGER,
    seconds REAL,
    synced_review_state TEXT -- JSON: the state that the server last reported
  );
  CREATE INDEX cards_deck ON cards (deck_id);

  -- One row for every card, without its text, so that ranking and counting read few pages.
  -- The schedule columns are derived: see refreshReviewStates.
  CREATE TABLE review_states (
    card_id TEXT PRIMARY KEY REFERENCES cards ON DELETE CASCADE,
    deck_id TEXT NOT NULL,
    concept TEXT NOT NULL,
    position INTEGER NOT NULL,
    is_suspended INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'new',
    ease REAL NOT NULL DEFAULT 2.5,
    interval_days REAL NOT NULL DEFAULT 0,
    due_at INTEGER NOT NULL DEFAULT 0,
    reps INTEGER NOT NULL DEFAULT 0,
    lapses INTEGER NOT NULL DEFAULT 0,
    last_result TEXT,
    last_reviewed_at INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX review_states_due ON review_states (due_at, lapses, deck_id, state, is_suspended)
    WHERE state <> 'new' AND is_suspended = 0;
  CREATE INDEX review_states_new ON review_states (deck_id, position)
    WHERE state = 'new' AND is_suspended = 0;
  CREATE INDEX review_states_counts ON review_states (deck_id, state, is_suspended, due_at);
  CREATE INDEX review_states_recent ON review_states (last_reviewed_at)
    WHERE last_reviewed_at IS NOT NULL;
  CREATE INDEX review_states_concept ON review_states (deck_id, concept);
  CREATE INDEX review_states_weak
    ON review_states (deck_id, concept, is_suspended, lapses, reps, state, last_result)
    WHERE state <> 'mastered' AND (lapses >= 2 OR last_result = 'again');

  -- Review logs that the server has not acknowledged. There is no foreign key to cards: the log of
  -- a deleted card still earns its XP.
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'rejected')),
    card_id TEXT NOT NULL,
    ms_to_answer INTEGER NOT NULL,
    at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    result TEXT NOT NULL,
    review_state TEXT NOT NULL, -- JSON: the state that the review produced
    date TEXT NOT NULL,
    correct_count INTEGER NOT NULL,
    new_card_count INTEGER NOT NULL,
    study_ms INTEGER NOT NULL,
    xp INTEGER NOT NULL
  );
  CREATE INDEX outbox_card ON outbox (card_id);

  CREATE TABLE synced_daily_summaries (
    date TEXT PRIMARY KEY,
    review_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    new_card_count INTEGER NOT NULL,
    study_ms INTEGER NOT NULL,
    xp INTEGER NOT NULL
  ) WITHOUT ROWID;

  -- A date's totals are the sums of its rows in this view.
  CREATE VIEW daily_contributions AS
    SELECT date, review_count, correct_count, new_card_count, study_ms, xp
    FROM synced_daily_summaries
    UNION ALL
    SELECT date, 1, correct_count, new_card_count, study_ms, xp
    FROM outbox WHERE status <> 'rejected';

  -- log_id is the unsent review that earned the achievement, or null once the server confirmed it.
  CREATE TABLE achievements (
    code TEXT PRIMARY KEY,
    unlocked_at INTEGER NOT NULL,
    log_id TEXT REFERENCES outbox (id) ON DELETE CASCADE
  ) WITHOUT ROWID;

  -- Each value is JSON: see PendingImport and import-drafts.ts.
  CREATE TABLE pending_imports (id TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE import_drafts (kind TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  -- Chat messages that the server has not acknowledged.
  CREATE TABLE unsent_messages (
    id TEXT PRIMARY KEY NOT NULL,
    conversation_id TEXT NOT NULL,
    body TEXT NOT NULL, -- JSON: the request body
    created_at INTEGER NOT NULL
  );

  -- Derived from daily_contributions, so that an answer does not read the whole history.
  CREATE TABLE streak_record (
    streak_days INTEGER NOT NULL,
    longest_streak_days INTEGER NOT NULL,
    last_study_date TEXT
  );
  INSERT INTO streak_record VALUES (0, 0, NULL);

  -- The sums over synced_daily_summaries, for the same reason.
  CREATE TABLE synced_totals (xp INTEGER NOT NULL, review_count INTEGER NOT NULL);
  INSERT INTO synced_totals VALUES (0, 0);

  CREATE TABLE sync_state (cursor TEXT, last_synced_at INTEGER);
  INSERT INTO sync_state DEFAULT VALUES;
`;

async function addCardSearch(connection: SqliteConnection): Promise<void> {
  await connection.execAsync(`
    -- One row for every card, stored in list order, so that a search is one sequential scan.
    CREATE TABLE card_search (
      deck_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      card_id TEXT NOT NULL UNIQUE REFERENCES cards ON DELETE CASCADE,
      search_text TEXT NOT NULL,
      PRIMARY KEY (deck_id, position, card_id)
    ) WITHOUT ROWID`);
  const cards = await connection.getAllAsync<SearchableCard>(
    `SELECT id, cards.deck_id AS deckId, position, prompt, answer, cards.concept
     FROM cards JOIN review_states ON card_id = id`,
    [],
  );
  await storeSearchTexts(connection, cards);
}

// Each value is JSON: see SyncedMilestone.
const ADD_PENDING_MILESTONES =
  'CREATE TABLE pending_milestones (sequence INTEGER PRIMARY KEY, value TEXT NOT NULL)';

/** SQLite's `lower` and NOCASE cover only ASCII, so the keys are computed here. */
async function addConceptKeys(connection: SqliteConnection): Promise<void> {
  await connection.execAsync('ALTER TABLE review_states RENAME COLUMN concept TO concept_key');
  const cards = await connection.getAllAsync<{ id: string; concept: string }>(
    'SELECT id, concept FROM cards',
    [],
  );
  const keys = cards.map(({ id, concept }) => ({ id, conceptKey: normalizeConcept(concept) }));
  await connection.runAsync(
    `UPDATE review_states SET concept_key = value ->> 'conceptKey'
     FROM json_each(?) WHERE card_id = value ->> 'id'`,
    [JSON.stringify(keys)],
  );
}

/** Append only. `PRAGMA user_version` is the number of entries that have been applied. */
const MIGRATIONS = [INITIAL_SCHEMA, addCardSearch, ADD_PENDING_MILESTONES, addConceptKeys];

export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new Error(`Schema version ${appliedCount} is newer than supported ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, async () => {
      if (typeof migration === 'string') await connection.execAsync(migration);
      else await migration(connection);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
