import { getLocalDate } from '@riffle/domain';

import type { Queryable } from '../database/client';
import { getOnlyRow } from '../database/rows';
import { planVersionRanges, readCardChanges } from './card-changes';
import { encodeCursor, type SyncCursor } from './cursor';
import type { ReviewLog } from './review-log';
import type { SyncPage } from './schemas';
import {
  PAGE_SIZE,
  queryUserRows,
  readUserChanges,
  type UserChanges,
  type UserRows,
} from './user-changes';

/** Returns the version up to which all three lists of `changes` are complete. */
function getCompleteVersion(changes: UserChanges): number {
  const pageEnds = [changes.reviewStates, changes.suspensions, changes.dailySummaries]
    .filter((rows) => rows.length >= PAGE_SIZE)
    .map((rows) => Math.max(...rows.map(({ version }) => version)));
  return Math.min(changes.syncVersion, ...pageEnds);
}

function removeDuplicates<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}

/** Where both have a row for the same card or date, that of `later` is kept. */
function mergeUserRows(earlier: UserRows, later: UserRows): UserRows {
  const getCardId = (row: { cardId: string }): string => row.cardId;
  return {
    reviewStates: removeDuplicates([...earlier.reviewStates, ...later.reviewStates], getCardId),
    suspensions: removeDuplicates([...earlier.suspensions, ...later.suspensions], getCardId),
    dailySummaries: removeDuplicates(
      [...earlier.dailySummaries, ...later.dailySummaries],
      (summary) => summary.date,
    ),
  };
}

/**
 * Returns the next page of changes after `cursor`. Every card comes with its state and suspension,
 * and every page has the effects of `uploadedLogs`, which the phone then drops from its outbox.
 */
export async function pullChanges(
  database: Queryable,
  userId: string,
  cursor: SyncCursor,
  uploadedLogs: readonly ReviewLog[],
): Promise<SyncPage> {
  const changes = await readUserChanges(database, { ...cursor, userId });
  const userVersion = getCompleteVersion(changes);
  const hasMoreUserRows = userVersion < changes.syncVersion;

  const ranges = planVersionRanges(changes.decks, cursor.deckVersions);
  const cardChanges = await readCardChanges(database, userId, ranges);
  const deckVersions = Object.fromEntries(ranges.map((range) => [range.deckId, range.lastVersion]));
  const hasMoreCards = changes.decks.some((deck) => deckVersions[deck.id] !== deck.version);

  let userRows: UserRows = changes;
  if (hasMoreUserRows || cardChanges.cards.length > 0) {
    const requiredRows = await queryUserRows(database, {
      userId,
      cardIds: [...cardChanges.cards.map(({ id }) => id), ...uploadedLogs.map((log) => log.cardId)],
      dates: uploadedLogs.map((log) => getLocalDate(log.at, log.utcOffsetMinutes)),
    });
    userRows = mergeUserRows(changes, getOnlyRow(requiredRows));
  }

  const achievementCount = Math.max(cursor.achievementCount, changes.achievements.length);
  return {
    ...changes,
    ...userRows,
    ...cardChanges,
    cursor: encodeCursor({ userVersion, achievementCount, deckVersions }),
    hasMore: hasMoreUserRows || hasMoreCards,
  };
}
