import {
  calculateDueAt,
  mergeDailySummaries,
  summarizeReviews,
  type DailySummary,
} from '@riffle/domain';

import type { Schemas } from '@/services/api/types';
import type { UnlockedAchievement } from '@/services/database/achievements';
import type { SyncedCard } from '@/services/database/cards';
import type { SyncedDeck } from '@/services/database/decks';
import type { SyncedReviewState } from '@/services/database/sync-page';

import type { FakeServer } from './fake-server';

/** Fill it with the builders of `test/local-data`. The next sync pulls every change. */
export interface FakeStudyData {
  decks: SyncedDeck[];
  cards: SyncedCard[];
  reviewStates: SyncedReviewState[];
  suspensions: Schemas['Suspension'][];
  /** The history before `logs`. */
  dailySummaries: DailySummary[];
  achievements: UnlockedAchievement[];
  /** The logs that the app has uploaded. */
  logs: Schemas['ReviewLog'][];
}

function formatTime(time: number): string {
  return new Date(time).toISOString();
}

function listReviewStates({ reviewStates, logs }: FakeStudyData): Schemas['ReviewState'][] {
  const uploadedStates = logs.map(({ cardId, at, result, reviewState }) => ({
    ...reviewState,
    cardId,
    dueAt: calculateDueAt(Date.parse(at), reviewState.intervalDays),
    lastResult: result,
    lastReviewedAt: Date.parse(at),
  }));
  const states = new Map([...reviewStates, ...uploadedStates].map((row) => [row.cardId, row]));
  return [...states.values()].map((state) => ({
    ...state,
    dueAt: formatTime(state.dueAt),
    lastResult: state.lastResult ?? 'good',
    lastReviewedAt: formatTime(state.lastReviewedAt),
  }));
}

export function addStudyRoutes(server: FakeServer): FakeStudyData {
  const data: FakeStudyData = {
    decks: [],
    cards: [],
    reviewStates: [],
    suspensions: [],
    dailySummaries: [],
    achievements: [],
    logs: [],
  };

  // The cursor is the JSON of each card that the phone has received, by id.
  server.on('post', '/reviews/sync', ({ body }) => {
    data.logs.push(...body.logs.filter((log) => !data.logs.some(({ id }) => id === log.id)));
    const received = JSON.parse(body.cursor ?? '{}') as Record<string, string>;
    const cards = data.cards.filter((card) => data.decks.some(({ id }) => id === card.deckId));
    const current = Object.fromEntries(cards.map((card) => [card.id, JSON.stringify(card)]));
    const reviews = data.logs.map((log) => ({ ...log, at: Date.parse(log.at) }));
    return {
      decks: data.decks.map((deck) => ({ ...deck, createdAt: formatTime(deck.createdAt) })),
      cards: cards.filter(({ id }) => received[id] !== current[id]),
      deletedCardIds: Object.keys(received).filter((id) => !(id in current)),
      reviewStates: listReviewStates(data),
      suspensions: data.suspensions,
      dailySummaries: mergeDailySummaries([...data.dailySummaries, ...summarizeReviews(reviews)]),
      achievements: data.achievements.map((row) => ({
        ...row,
        unlockedAt: formatTime(row.unlockedAt),
      })),
      cursor: JSON.stringify(current),
      hasMore: false,
    };
  });

  server.on('put', '/cards/{id}/suspension', ({ params, body }) => {
    const suspension = { cardId: params.id, isSuspended: body.isSuspended };
    const others = data.suspensions.filter(({ cardId }) => cardId !== params.id);
    data.suspensions = [...others, suspension];
    return suspension;
  });

  return data;
}
