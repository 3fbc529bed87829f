import { addLocalDays, listLocalDates, sumCardStateCounts, type LocalDate } from '@riffle/domain';
import { daysInWeek } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { DueForecastDay, OwnProgressData, WeakConcept } from '@/lib/progress-data';

import { readDecks } from './decks';
import { IS_SCHEDULED, IS_WEAK } from './sql-fragments';
import { readNumber, type SqliteConnection } from './sqlite-connection';
import { readDailySummaries } from './totals';

const MAX_WEAK_CONCEPT_COUNT = 5;

const IS_DECK_ACTIVE = 'deck_id NOT IN (SELECT id FROM decks WHERE is_paused)';

function getEndOfDate(date: LocalDate): number {
  return endOfDay(parseISO(date)).getTime();
}

function countDueCards(
  connection: SqliteConnection,
  after: number,
  until: number,
): Promise<number> {
  return readNumber(
    connection,
    `SELECT count(*) AS value FROM review_states INDEXED BY review_states_due
     WHERE ${IS_SCHEDULED} AND ${IS_DECK_ACTIVE} AND due_at > ? AND due_at <= ?`,
    [after, until],
  );
}

async function readDueForecast(
  connection: SqliteConnection,
  today: LocalDate,
): Promise<DueForecastDay[]> {
  const forecast: DueForecastDay[] = [];
  for (const date of listLocalDates(addLocalDays(today, 1), daysInWeek)) {
    const previousEnd = getEndOfDate(addLocalDays(date, -1));
    forecast.push({
      date,
      dueCount: await countDueCards(connection, previousEnd, getEndOfDate(date)),
    });
  }
  return forecast;
}

/** Selects by lapses, so that one wrong first answer (0%) does not displace a lasting problem. */
function readWeakConcepts(connection: SqliteConnection): Promise<WeakConcept[]> {
  return connection.getAllAsync<WeakConcept>(
    `SELECT deckId, (SELECT concept FROM cards WHERE id = cardId) AS concept, accuracy FROM (
       SELECT deck_id AS deckId, min(card_id) AS cardId,
         1 - total(lapses) / max(total(reps), 1) AS accuracy
       FROM review_states INDEXED BY review_states_weak
       WHERE ${IS_WEAK} AND is_suspended = 0 AND ${IS_DECK_ACTIVE}
       GROUP BY deck_id, concept_key ORDER BY sum(lapses) DESC, accuracy LIMIT ?
     ) ORDER BY accuracy, concept`,
    [MAX_WEAK_CONCEPT_COUNT],
  );
}

export async function readOwnProgress(
  connection: SqliteConnection,
  today: LocalDate,
): Promise<OwnProgressData> {
  const endOfToday = getEndOfDate(today);
  const decks = await readDecks(connection, endOfToday);
  return {
    today,
    dailySummaries: await readDailySummaries(connection),
    stateCounts: sumCardStateCounts(decks.map((deck) => deck.stateCounts)),
    decks: decks.map(({ id, title, color, icon, cardCount, stateCounts }) => ({
      id,
      title,
      color,
      icon,
      cardCount,
      masteredCount: stateCounts.mastered,
    })),
    dueTodayCount: decks.reduce((sum, deck) => sum + (deck.isPaused ? 0 : deck.dueCount), 0),
    dueForecast: await readDueForecast(connection, today),
    weakConcepts: await readWeakConcepts(connection),
  };
}
