import { isApiError } from '@/lib/api-error';

import { unwrapResponse, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import type { ReviewLog } from '../database/outbox';
import type { SyncPage } from '../database/sync-page';

function serializeLog({ at, reviewState, ...log }: ReviewLog): Schemas['ReviewLog'] {
  const { state, ease, intervalDays, reps, lapses } = reviewState;
  return {
    ...log,
    at: new Date(at).toISOString(),
    reviewState: { state, ease, intervalDays, reps, lapses },
  };
}

function parseSyncPage(body: Schemas['SyncPage']): SyncPage {
  return {
    ...body,
    decks: body.decks.map((deck) => ({ ...deck, createdAt: Date.parse(deck.createdAt) })),
    reviewStates: body.reviewStates.map((state) => ({
      ...state,
      dueAt: Date.parse(state.dueAt),
      lastReviewedAt: Date.parse(state.lastReviewedAt),
    })),
    achievements: body.achievements.map(({ code, unlockedAt }) => ({
      code,
      unlockedAt: Date.parse(unlockedAt),
    })),
  };
}

/** Uploads `logs` and returns the page of changes that follows `cursor`. */
export async function requestSyncPage(
  api: ApiClient,
  logs: readonly ReviewLog[],
  cursor: string | null,
): Promise<SyncPage> {
  const body = { logs: logs.map(serializeLog), cursor };
  return parseSyncPage(await unwrapResponse(api.POST('/reviews/sync', { body })));
}

/** Returns the logs that a 400 response names, by paths such as `logs.3.result`. */
export function findMalformedLogs(error: unknown, logs: readonly ReviewLog[]): ReviewLog[] {
  if (!isApiError(error, 'invalid')) return [];
  return logs.filter((_, index) => error.fields.some((path) => path.startsWith(`logs.${index}.`)));
}
