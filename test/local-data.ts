import {
  createEmptyDailySummary,
  getLastReviewedAt,
  NEW_REVIEW_STATE,
  scheduleReview,
  type DailySummary,
} from '@riffle/domain';

import type { SyncedCard } from '@/services/database/cards';
import type { SyncedDeck } from '@/services/database/decks';
import { openLocalDatabase, type LocalDatabase } from '@/services/database/local-database';
import type { ReviewLog } from '@/services/database/outbox';
import {
  applySyncPage,
  type SyncedReviewState,
  type SyncPage,
} from '@/services/database/sync-page';

import { openTestConnection } from './sqlite-connection';

const DEFAULT_TIME = Date.parse('2027-01-10T09:00:00Z');

export function buildSyncedDeck(overrides: Partial<SyncedDeck> = {}): SyncedDeck {
  return {
    id: 'deck-1',
    ownerId: 'user-1',
    title: 'Cell Biology',
    visibility: 'private',
    color: 'mint',
    icon: 'biology',
    isPaused: false,
    createdAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildSyncedCard(overrides: Partial<SyncedCard> = {}): SyncedCard {
  const id = overrides.id ?? 'card-1';
  return {
    id,
    deckId: 'deck-1',
    position: 0,
    type: 'flash',
    prompt: `Prompt of ${id}`,
    options: [],
    correctIndex: null,
    answer: `Answer of ${id}`,
    explanation: null,
    concept: `Concept of ${id}`,
    sourceId: null,
    sourceKind: null,
    sourceName: null,
    excerpt: null,
    pageNumber: null,
    seconds: null,
    ...overrides,
  };
}

/** `lastReviewedAt` follows from `dueAt` and `intervalDays` unless it is given. */
export function buildSyncedReviewState(
  overrides: Partial<SyncedReviewState> = {},
): SyncedReviewState {
  const state = { ...scheduleReview(NEW_REVIEW_STATE, 'good', DEFAULT_TIME), ...overrides };
  return { cardId: 'card-1', lastReviewedAt: getLastReviewedAt(state), ...state };
}

export function buildDailySummary(date: string, totals: Partial<DailySummary>): DailySummary {
  return { ...createEmptyDailySummary(date), ...totals };
}

/** By default the first review of `card-1`. */
export function buildReviewLog(overrides: Partial<ReviewLog> = {}): ReviewLog {
  const { result = 'good', at = DEFAULT_TIME } = overrides;
  return {
    id: 'log-1',
    cardId: 'card-1',
    result,
    msToAnswer: 3_000,
    at,
    utcOffsetMinutes: 0,
    reviewState: scheduleReview(NEW_REVIEW_STATE, result, at),
    ...overrides,
  };
}

export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    decks: [buildSyncedDeck()],
    cards: [],
    deletedCardIds: [],
    reviewStates: [],
    suspensions: [],
    dailySummaries: [],
    achievements: [],
    cursor: '0',
    hasMore: false,
    ...overrides,
  };
}

/** Stores `page` as a pull would. `decks` is the complete list, and defaults to `deck-1` alone. */
export function seedLocalDatabase(database: LocalDatabase, page: Partial<SyncPage>): Promise<void> {
  return applySyncPage(database, buildSyncPage(page), [], DEFAULT_TIME);
}

export async function openSeededDatabase(page: Partial<SyncPage> = {}): Promise<LocalDatabase> {
  const database = await openLocalDatabase(openTestConnection());
  await seedLocalDatabase(database, page);
  return database;
}
