import { tzOffset } from '@date-fns/tz';
import {
  addLocalDays,
  createSeededRandom,
  getLocalDateStart,
  NEW_REVIEW_STATE,
  STREAK_REVIEW_COUNT,
  type RandomSource,
} from '@riffle/domain';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import { cards } from '../../src/cards/tables';
import type { Transaction } from '../../src/database/client';
import { copyDeck } from '../../src/decks/copy-deck';
import { updateDeck } from '../../src/decks/queries';
import type { DeckRow } from '../../src/decks/tables';
import { subscribeToDeck } from '../../src/groups/shared-decks';
import { recordReviews } from '../../src/reviews/record-reviews';
import { getDateInTimezone } from '../../src/users/present-user';
import {
  demoAccounts,
  getDemoTimezone,
  HISTORY_DAY_COUNT,
  type DemoAccount,
  type DemoLibraryEntry,
} from './accounts';
import { createDemoDeck } from './create-demo-deck';
import type { DemoDeck } from './demo-deck';
import { MS_PER_REVIEW, simulateSession, type SimulatedCard } from './simulate-session';

const EARLIEST_STUDY_HOUR = 8;
const STUDY_HOUR_RANGE = 12;

interface Replay {
  transaction: Transaction;
  now: Date;
  originalDecks: Map<DemoDeck, DeckRow>;
}

interface Learner {
  account: DemoAccount;
  cards: SimulatedCard[];
  random: RandomSource;
}

export function getOriginalDeckId(originalDecks: Map<DemoDeck, DeckRow>, deck: DemoDeck): string {
  const original = originalDecks.get(deck);
  if (!original) throw new Error(`The demo deck "${deck.title}" has not been created yet`);
  return original.id;
}

/** Returns the id of the deck that the learner studies for `entry`. */
async function acquireDeck(
  { transaction, originalDecks }: Replay,
  { account, random }: Learner,
  { deck: demoDeck, visibility }: DemoLibraryEntry,
  at: Date,
): Promise<string> {
  if (visibility === 'group') {
    const deckId = getOriginalDeckId(originalDecks, demoDeck);
    await subscribeToDeck(transaction, account.id, deckId);
    return deckId;
  }
  const original = originalDecks.get(demoDeck);
  const deck = original
    ? await copyDeck(transaction, original, { ownerId: account.id }, at)
    : await createDemoDeck(transaction, account.id, demoDeck, { at, random });
  if (!original) originalDecks.set(demoDeck, deck);
  await updateDeck(transaction, deck.id, { visibility }, at);
  return deck.id;
}

async function addCards(
  transaction: Transaction,
  { cards: learnerCards, random }: Learner,
  deckId: string,
): Promise<void> {
  const deckCards = await transaction
    .select({ id: cards.id })
    .from(cards)
    .where(eq(cards.deckId, deckId))
    .orderBy(cards.position);
  for (const { id } of deckCards) {
    learnerCards.push({ id, difficulty: 0.4 * random() ** 2, reviewState: NEW_REVIEW_STATE });
  }
}

function getReviewCount({ account, random }: Learner, daysAgo: number): number {
  if (daysAgo === 0) return account.today.reviewCount;
  if (account.missedDaysAgo.includes(daysAgo)) return 0;
  const spread = 2 * (account.dailyReviewCount - STREAK_REVIEW_COUNT);
  return STREAK_REVIEW_COUNT + Math.round(random() * spread);
}

async function replayDay(replay: Replay, learner: Learner, daysAgo: number): Promise<void> {
  const { account, random } = learner;
  const timezone = getDemoTimezone(account);
  const date = addLocalDays(getDateInTimezone(timezone, replay.now), -daysAgo);
  const utcOffsetMinutes = tzOffset(timezone, new Date(`${date}T12:00Z`));
  const midnight = getLocalDateStart(date, utcOffsetMinutes);
  const reviewCount = getReviewCount(learner, daysAgo);
  const elapsedMs = account.today.minutesAgo * millisecondsInMinute + reviewCount * MS_PER_REVIEW;
  const studyHour = EARLIEST_STUDY_HOUR + random() * STUDY_HOUR_RANGE;
  const startsAt =
    daysAgo === 0
      ? Math.max(midnight, replay.now.getTime() - elapsedMs)
      : midnight + Math.round(studyHour * millisecondsInHour);

  for (const entry of account.library.filter((candidate) => candidate.daysAgo === daysAgo)) {
    const deckId = await acquireDeck(replay, learner, entry, new Date(startsAt));
    await addCards(replay.transaction, learner, deckId);
  }
  const logs = simulateSession(learner.cards, { startsAt, utcOffsetMinutes, reviewCount }, random);
  await recordReviews(replay.transaction, account.id, logs, replay.now);
}

/** Creates the decks and reviews day by day through the server's own writers. */
export async function replayHistory(
  transaction: Transaction,
  now: Date,
): Promise<Map<DemoDeck, DeckRow>> {
  const replay = { transaction, now, originalDecks: new Map<DemoDeck, DeckRow>() };
  const learners = demoAccounts.map((account, index): Learner => ({
    account,
    cards: [],
    random: createSeededRandom(index + 1),
  }));
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    for (const learner of learners) await replayDay(replay, learner, daysAgo);
  }
  return replay.originalDecks;
}
