import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { unwrapResponse } from '@/services/api/client';
import type { RequestBody, Schemas } from '@/services/api/types';

import { expect } from './fixtures';
import { swipeScreen } from './gestures';
import type { TestUser } from './users';

type CardInput = Omit<RequestBody<'/cards', 'post'>, 'deckId'>;
type ReviewLog = Schemas['ReviewLog'];

export function buildChoiceCard(prompt: string, overrides: Partial<CardInput> = {}): CardInput {
  return { type: 'mcq', prompt, options: ['Right', 'Wrong'], correctIndex: 0, ...overrides };
}

/** Returns the ids of the cards, in source order. */
export async function createDeckWithCards(
  { api }: TestUser,
  deckInput: RequestBody<'/decks', 'post'>,
  cards: CardInput[],
): Promise<string[]> {
  const deck = await unwrapResponse(api.POST('/decks', { body: deckInput }));
  const cardIds: string[] = [];
  for (const card of cards) {
    const body = { ...card, deckId: deck.id };
    cardIds.push((await unwrapResponse(api.POST('/cards', { body }))).id);
  }
  return cardIds;
}

/** A Good review `dayCount` days ago, which by default makes the card due a day later. */
export function buildPastLog(
  cardId: string,
  dayCount: number,
  reviewState: Partial<ReviewLog['reviewState']> = {},
): ReviewLog {
  return {
    id: randomUUID(),
    cardId,
    result: 'good',
    msToAnswer: 3_000,
    at: new Date(Date.now() - dayCount * millisecondsInDay).toISOString(),
    utcOffsetMinutes: 0,
    reviewState: {
      state: 'review',
      ease: 2.5,
      intervalDays: 1,
      reps: 2,
      lapses: 0,
      ...reviewState,
    },
  };
}

export async function uploadLogs({ api }: TestUser, logs: ReviewLog[]): Promise<void> {
  await api.POST('/reviews/sync', { body: { logs } });
}

export function getCurrentPage(page: Page): Locator {
  return page.getByTestId('feed-current-page').filter({ visible: true });
}

export function pressPageButton(page: Page, name: string | RegExp): Promise<void> {
  return getCurrentPage(page).getByRole('button', { name }).click();
}

export async function swipeToPage(page: Page, expectedText: string): Promise<void> {
  await swipeScreen(page, 'up');
  await expect(getCurrentPage(page)).toContainText(expectedText);
}
