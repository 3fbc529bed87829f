import { NEW_REVIEW_STATE, type ReviewState } from '@riffle/domain';

import type { SqliteConnection } from './sqlite-connection';

/** The JSON in `outbox.review_state` and `cards.synced_review_state`. */
export interface StoredReviewState extends ReviewState {
  lastReviewedAt: number;
}

const SCHEDULE_COLUMNS =
  '(state, ease, interval_days, due_at, reps, lapses, last_result, last_reviewed_at)';
const SCHEDULE_VALUES = `(
  json ->> 'state', json ->> 'ease', json ->> 'intervalDays', json ->> 'dueAt', json ->> 'reps',
  json ->> 'lapses', json ->> 'lastResult', json ->> 'lastReviewedAt'
)`;

const REFRESH_SQL = `
  WITH latest AS MATERIALIZED (
    SELECT ids.value AS id, coalesce(
      (SELECT review_state FROM outbox WHERE card_id = ids.value AND status <> 'rejected'
        ORDER BY sequence DESC LIMIT 1),
      (SELECT synced_review_state FROM cards WHERE cards.id = ids.value),
      ?
    ) AS json
    FROM json_each(?) AS ids
  )
  UPDATE review_states SET ${SCHEDULE_COLUMNS} = ${SCHEDULE_VALUES}
  FROM latest
  WHERE card_id = latest.id AND card_id IN (SELECT id FROM latest)
    AND ${SCHEDULE_COLUMNS} IS NOT ${SCHEDULE_VALUES}`;

/**
 * Sets the schedule of each card to that of its latest unsent log, or else to the server's.
 * Answering, undoing and pulling all go through here. Returns the number of schedules that changed.
 */
export async function refreshReviewStates(
  connection: SqliteConnection,
  cardIds: readonly string[],
): Promise<number> {
  const { changes } = await connection.runAsync(REFRESH_SQL, [
    JSON.stringify(NEW_REVIEW_STATE),
    JSON.stringify(cardIds),
  ]);
  return changes;
}
