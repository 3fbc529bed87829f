import { summarizeReview, type ReviewResult, type ReviewState } from '@riffle/domain';

import type { LocalDatabase } from './local-database';
import { refreshReviewStates, type StoredReviewState } from './review-states';
import { JSON_LIST } from './sql-fragments';
import type { SqliteConnection } from './sqlite-connection';
import { refreshStreakRecord } from './totals';

export interface ReviewLog {
  id: string;
  cardId: string;
  result: ReviewResult;
  msToAnswer: number;
  at: number;
  utcOffsetMinutes: number;
  /** The state that the review produced. */
  reviewState: ReviewState;
}

type OutboxRow = Omit<ReviewLog, 'reviewState'> & { reviewState: string };

const SELECT_LOGS = `
  SELECT id, card_id AS cardId, result, ms_to_answer AS msToAnswer, at,
    utc_offset_minutes AS utcOffsetMinutes, review_state AS reviewState
  FROM outbox`;

function parseOutboxRow(row: OutboxRow): ReviewLog {
  return { ...row, reviewState: JSON.parse(row.reviewState) as StoredReviewState };
}

export async function insertLog(connection: SqliteConnection, log: ReviewLog): Promise<void> {
  const { date, correctCount, newCardCount, studyMs, xp } = summarizeReview(log);
  const storedState: StoredReviewState = { ...log.reviewState, lastReviewedAt: log.at };
  await connection.runAsync(
    `INSERT INTO outbox (id, card_id, result, ms_to_answer, at, utc_offset_minutes, review_state,
       date, correct_count, new_card_count, study_ms, xp)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      log.id,
      log.cardId,
      log.result,
      log.msToAnswer,
      log.at,
      log.utcOffsetMinutes,
      JSON.stringify(storedState),
      date,
      correctCount,
      newCardCount,
      studyMs,
      xp,
    ],
  );
}

/** Returns the latest log, unless its upload has started: the server may have it by then. */
export async function readUndoableLog(connection: SqliteConnection): Promise<ReviewLog | null> {
  const [row] = await connection.getAllAsync<OutboxRow>(
    `${SELECT_LOGS} WHERE sequence = (SELECT max(sequence) FROM outbox) AND status = 'pending'`,
    [],
  );
  return row ? parseOutboxRow(row) : null;
}

/**
 * Marks the oldest logs as sent, which ends their Undo, and returns them. They stay in the outbox
 * until a response acknowledges them, so an interrupted upload is repeated with the same ids.
 * The log that can be undone is left out unless it is `releasedLogId`.
 */
export function startUpload(
  database: LocalDatabase,
  { maxLogCount, releasedLogId }: { maxLogCount: number; releasedLogId: string | null },
): Promise<ReviewLog[]> {
  return database.write(async (connection, markChanged) => {
    const undoableLog = await readUndoableLog(connection);
    const heldLog = undoableLog?.id === releasedLogId ? null : undoableLog;
    const rows = await connection.getAllAsync<OutboxRow>(
      `${SELECT_LOGS} WHERE status <> 'rejected' AND id IS NOT ? ORDER BY sequence LIMIT ?`,
      [heldLog?.id ?? null, maxLogCount],
    );
    const { changes } = await connection.runAsync(
      `UPDATE outbox SET status = 'sent'
       WHERE status = 'pending' AND id IN ${JSON_LIST}`,
      [JSON.stringify(rows.map(({ id }) => id))],
    );
    if (changes > 0) markChanged('outbox');
    return rows.map(parseOutboxRow);
  });
}

/** Takes logs that the server refuses out of uploads, totals and schedules, but keeps their rows. */
export function rejectLogs(database: LocalDatabase, logs: readonly ReviewLog[]): Promise<void> {
  return database.write(async (connection, markChanged) => {
    for (const { id, cardId } of logs) {
      await connection.runAsync("UPDATE outbox SET status = 'rejected' WHERE id = ?", [id]);
      await connection.runAsync('DELETE FROM achievements WHERE log_id = ?', [id]);
      await refreshReviewStates(connection, [cardId]);
    }
    await refreshStreakRecord(connection);
    markChanged('outbox', 'totals', 'remoteSchedules');
  });
}

/** Puts the rejected logs into the next upload. */
export function restoreRejectedLogs(database: LocalDatabase): Promise<void> {
  return database.write(async (connection) => {
    await connection.runAsync("UPDATE outbox SET status = 'sent' WHERE status = 'rejected'", []);
    await refreshStreakRecord(connection);
  });
}
