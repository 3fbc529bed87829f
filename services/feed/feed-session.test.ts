import { randomUUID } from 'node:crypto';

import { createSeededRandom } from '@riffle/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { readCards } from '@/services/database/cards';
import type { LocalDatabase } from '@/services/database/local-database';
import { applySyncPage, type SyncPage } from '@/services/database/sync-page';
import { buildChoiceCards, buildDueStates, FEED_NOW } from '@/test/feed-data';
import {
  buildDailySummary,
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncPage,
  openSeededDatabase,
  seedLocalDatabase,
} from '@/test/local-data';

import type { CardPage, FeedPage } from './feed-page';
import { FeedSession, type FeedSessionOptions } from './feed-session';

const CORRECT = { kind: 'option', optionIndex: 0 } as const;
const WRONG = { kind: 'option', optionIndex: 1 } as const;
const TOMORROW = FEED_NOW + millisecondsInDay;

let now: number;
let database: LocalDatabase;
let session: FeedSession;

beforeEach(() => {
  now = FEED_NOW;
});

afterEach(() => database.close());

async function startSession(options: Partial<FeedSessionOptions> = {}): Promise<void> {
  session = new FeedSession({
    database,
    clock: { now: () => new Date(now), getMonotonicMilliseconds: () => 0 },
    scope: { deckId: null, mode: 'scheduled' },
    random: createSeededRandom(now),
    createId: randomUUID,
    getSettings: () => ({ reviewPace: 'standard', hasOfferedRelaxedPace: false }),
    ...options,
  });
  await session.open();
}

/** The account has studied before, so that no answer reaches a level by accident. */
async function openFeed(data: Partial<SyncPage>, options?: Partial<FeedSessionOptions>) {
  const dailySummaries = [buildDailySummary('2027-01-01', { xp: 1_000_001 })];
  const achievements = (['level_5', 'level_10'] as const).map((code) => ({ code, unlockedAt: 0 }));
  database = await openSeededDatabase({ dailySummaries, achievements, ...data });
  await startSession(options);
}

function openDueFeed(cardCount: number): Promise<void> {
  const cards = buildChoiceCards(cardCount);
  return openFeed({ cards, reviewStates: buildDueStates(cards) });
}

function getState() {
  return session.store.getState();
}

function getCurrentPage(): FeedPage {
  const { pages, currentIndex, firstIndex } = getState();
  return pages[currentIndex - firstIndex] as FeedPage;
}

function getPageName(page: FeedPage): string {
  return page.kind === 'card' ? page.card.id : page.kind;
}

function listPageNames(): string {
  return getState().pages.map(getPageName).join(' ');
}

function submitResponse(response: Parameters<FeedSession['submitResponse']>[1], ms = 1_000) {
  return session.submitResponse(getCurrentPage().key, response, ms);
}

function turnPage(step = 1): Promise<void> {
  return session.showPage(getState().currentIndex + step);
}

/** Answers `pageCount` pages correctly, starting with the current one, and returns their names. */
async function studyPages(pageCount: number): Promise<string> {
  const names: string[] = [];
  while (names.length < pageCount) {
    names.push(getPageName(getCurrentPage()));
    await submitResponse(CORRECT);
    await turnPage();
  }
  return names.join(' ');
}

async function readReviewState(cardId: string) {
  const [card] = await database.read((connection) => readCards(connection, [cardId]));
  return card?.reviewState;
}

describe('order', () => {
  it('ranks a backlog larger than one batch by overdueness and lapses', async () => {
    const cards = buildChoiceCards(300);
    const reviewStates = [
      ...buildDueStates(cards.slice(0, 299)),
      ...buildDueStates(cards.slice(299), { dueAt: now - millisecondsInDay / 2, lapses: 2 }),
    ];

    await openFeed({ cards, reviewStates });

    expect(listPageNames()).toBe('c299 c0 c1');
  });

  it('presents every card of a backlog larger than one batch', async () => {
    await openDueFeed(130);

    // The streak page and the badge for 100 reviews add two pages.
    const names = await studyPages(132);

    expect(new Set(names.match(/c\d+/g)).size).toBe(130);
    expect(getState().remainingCount).toBe(0);
  });

  it('returns the first of 600 overdue cards 5 cards after a wrong answer', async () => {
    await openDueFeed(600);

    await submitResponse(WRONG);

    expect(await studyPages(8)).toBe('c0 c1 c2 c3 c4 c5 c0 c6');
    expect(await readReviewState('c599')).toMatchObject({ dueAt: now - millisecondsInDay + 599 });
  });

  it('returns an Again card on time after a restart', async () => {
    await openDueFeed(20);
    await submitResponse(WRONG);
    await studyPages(3);

    await startSession();

    expect(await studyPages(5)).toBe('c3 c4 c5 c0 c6');
  });

  it('keeps the gap of an Again card when the queue is reloaded', async () => {
    await openDueFeed(20);
    await submitResponse(WRONG);
    await studyPages(3);

    await session.refresh();

    expect(await studyPages(5)).toBe('c3 c4 c5 c0 c6');
  });

  it('moves a due card of the same concept forward from beyond the batch', async () => {
    const cards = buildChoiceCards(200).map((card) =>
      ['c0', 'c199'].includes(card.id) ? { ...card, concept: 'Osmosis' } : card,
    );
    await openFeed({ cards, reviewStates: buildDueStates(cards) });

    await submitResponse(WRONG);

    expect(listPageNames()).toBe('c0 c1 c199');
  });

  it.each([
    ['Mitosis', 'mitosis'],
    ['Énergie', 'énergie'],
  ])('moves a due card of concept %s forward after an Again on %s', async (concept, variant) => {
    const concepts: Record<string, string> = { c0: variant, c9: concept };
    const cards = buildChoiceCards(10).map((card) => ({
      ...card,
      concept: concepts[card.id] ?? card.concept,
    }));
    await openFeed({ cards, reviewStates: buildDueStates(cards) });

    await submitResponse(WRONG);

    expect(listPageNames()).toBe('c0 c1 c9');
  });

  it('returns an Again card on time after the clock has moved back', async () => {
    await openDueFeed(30);
    now += 30 * millisecondsInDay;
    await studyPages(12);
    now = FEED_NOW;
    await submitResponse(WRONG);

    await session.refresh();

    expect(await studyPages(7)).toBe('c11 c12 c13 c14 c15 c16 c11');
  });

  it('counts the new cards of another phone towards the daily limit', async () => {
    const dailySummaries = [buildDailySummary('2027-05-12', { newCardCount: 18 })];

    await openFeed({ cards: buildChoiceCards(30), dailySummaries });

    expect(listPageNames()).toBe('c0 c1 summary');
  });

  it('keeps the daily limit when the queue is reloaded over a new card', async () => {
    await openFeed({ cards: buildChoiceCards(30) });

    await session.refresh();

    expect(getState().remainingCount).toBe(20);
  });

  it('offers new cards again after midnight', async () => {
    const dailySummaries = [buildDailySummary('2027-05-12', { newCardCount: 20 })];
    await openFeed({ cards: buildChoiceCards(30), dailySummaries });

    now = new Date('2027-05-13T00:00').getTime();
    await session.refresh();

    expect(getPageName(getCurrentPage())).toBe('c0');
  });

  it('appends a card that falls due while the user is on the last page', async () => {
    const cards = buildChoiceCards(2);
    const reviewStates = buildDueStates(cards.slice(1), { dueAt: now + millisecondsInMinute });
    await openFeed({ cards, reviewStates });
    await studyPages(1);

    now += millisecondsInMinute;
    await session.refresh();

    expect(listPageNames()).toBe('c0 summary c1 summary');
  });

  it('shuffles the options again for each presentation', async () => {
    await openFeed({ cards: buildChoiceCards(1) });
    const random = createSeededRandom(1);
    const answerIndexes = new Set<number>();

    for (let visit = 0; visit < 10; visit += 1) {
      await startSession({ random });
      answerIndexes.add((getCurrentPage() as CardPage).optionOrder.indexOf(0));
    }

    expect(answerIndexes).toEqual(new Set([0, 1]));
  });
});

describe('answers', () => {
  it('records one log when an answer is submitted twice', async () => {
    await openDueFeed(2);

    await Promise.all([submitResponse(CORRECT), submitResponse(WRONG)]);

    expect(await readReviewState('c0')).toMatchObject({ reps: 2, lastResult: 'good' });
  });

  it('rejects a typo that is the answer of another card in the deck', async () => {
    const cards = [
      buildSyncedCard({ id: 'c0', type: 'short', answer: 'causality' }),
      buildSyncedCard({ id: 'c1', position: 1, type: 'short', answer: 'casuality' }),
    ];
    await openFeed({ cards });

    const answer = await submitResponse({ kind: 'text', text: 'casuality' });

    expect(answer?.result).toBe('again');
  });

  it('replaces the lapse and cancels the retry on "I was right"', async () => {
    await openFeed({ cards: buildChoiceCards(1, { type: 'short' }) });
    await submitResponse({ kind: 'text', text: 'Correct' });

    await session.markAnswerCorrect(getCurrentPage().key);

    expect(await readReviewState('c0')).toMatchObject({ reps: 1, lapses: 0, lastResult: 'good' });
    expect(getState().remainingCount).toBe(0);
  });

  it('moves an undone question to the end of the queue', async () => {
    await openDueFeed(3);
    await submitResponse(WRONG);

    await session.undoAnswer(getCurrentPage().key);

    expect(await studyPages(4)).toBe('c1 c2 c0 summary');
  });

  it('lets an undone flashcard be graded again on its page', async () => {
    await openFeed({ cards: buildChoiceCards(1, { type: 'flash' }) });
    await submitResponse({ kind: 'grade', result: 'again' });
    await session.undoAnswer(getCurrentPage().key);

    await submitResponse({ kind: 'grade', result: 'easy' });

    expect(await readReviewState('c0')).toMatchObject({ reps: 1, lapses: 0, intervalDays: 3.25 });
    expect(listPageNames()).toBe('c0 summary');
  });

  it('inserts streak, level and achievement pages after the answer that earns them', async () => {
    const dailySummaries = [buildDailySummary('2027-05-12', { reviewCount: 9, xp: 390 })];
    dailySummaries.push(buildDailySummary('2027-05-11', { reviewCount: 90 }));
    await openFeed({ cards: buildChoiceCards(2), dailySummaries });

    await submitResponse(CORRECT);

    expect(listPageNames()).toBe('c0 streak level achievement c1 summary');
  });

  it('offers the relaxed pace when a 31st card enters learning', async () => {
    const cards = buildChoiceCards(31);
    const learningState = { state: 'learning', intervalDays: 0.5, dueAt: TOMORROW } as const;
    await openFeed({ cards, reviewStates: buildDueStates(cards.slice(1), learningState) });

    await submitResponse(WRONG);

    expect(listPageNames()).toBe('c0 paceOffer summary c0');
  });
});

describe('milestones from a sync', () => {
  function buildXpPage(xp: number): Partial<SyncPage> {
    return {
      cards: buildChoiceCards(2),
      dailySummaries: [buildDailySummary('2027-05-12', { xp })],
    };
  }

  it("inserts the level that a generated deck's XP reached after the current card", async () => {
    await openFeed(buildXpPage(80));

    await seedLocalDatabase(database, buildXpPage(130));
    await session.refresh();

    expect(getState().pages[1]).toMatchObject({ kind: 'level', level: 1 });
  });

  it('keeps the level for a feed that opens later', async () => {
    database = await openSeededDatabase(buildXpPage(80));
    await seedLocalDatabase(database, buildXpPage(130));

    await startSession();

    expect(listPageNames()).toBe('c0 level c1 summary');
  });

  async function openFeedWithPendingLevel(): Promise<void> {
    database = await openSeededDatabase(buildXpPage(80));
    await seedLocalDatabase(database, buildXpPage(130));
    await startSession();
  }

  it('keeps the level when the feed closes before its page is shown', async () => {
    await openFeedWithPendingLevel();

    await startSession();

    expect(listPageNames()).toBe('c0 level c1 summary');
  });

  it('does not insert a shown level into the next feed', async () => {
    await openFeedWithPendingLevel();
    await turnPage();

    await startSession();

    expect(listPageNames()).toBe('c0 c1 summary');
  });

  it('inserts the level once however often the feed refreshes', async () => {
    await openFeedWithPendingLevel();

    await session.refresh();

    expect(listPageNames()).toBe('c0 level c1 summary');
  });

  it('removes the level from an open feed after another feed has shown it', async () => {
    await openFeedWithPendingLevel();
    const coveredSession = session;
    await startSession();
    await turnPage();

    session = coveredSession;
    await session.open();

    expect(listPageNames()).toBe('c0 c1 summary');
  });

  it('keeps the level when the last cards are deleted before its page is shown', async () => {
    await openFeedWithPendingLevel();
    await seedLocalDatabase(database, { deletedCardIds: ['c0', 'c1'] });
    await session.refresh();

    await seedLocalDatabase(database, { cards: buildChoiceCards(2) });
    await startSession();

    expect(listPageNames()).toBe('c0 level c1 summary');
  });

  it('inserts an achievement that the server unlocked', async () => {
    await openFeed(buildXpPage(0));

    await seedLocalDatabase(database, {
      achievements: [{ code: 'first_friend', unlockedAt: now }],
    });
    await session.refresh();

    expect(listPageNames()).toBe('c0 achievement c1 summary');
  });

  it('keeps an achievement for later while the feed has no cards', async () => {
    await openFeed({ cards: [] });
    await seedLocalDatabase(database, {
      achievements: [{ code: 'first_friend', unlockedAt: now }],
    });
    await session.refresh();

    await seedLocalDatabase(database, { cards: buildChoiceCards(2) });
    await startSession();

    expect(listPageNames()).toBe('c0 achievement c1 summary');
  });

  it('does not repeat the level of an answer when the server acknowledges it', async () => {
    await openFeed(buildXpPage(90));
    const answer = await submitResponse(CORRECT);

    const acknowledgedLogs = [{ id: answer.logId, cardId: 'c0' }];
    await applySyncPage(database, buildSyncPage(buildXpPage(100)), acknowledgedLogs, now);
    await session.refresh();

    expect(getState().pages.filter(({ kind }) => kind === 'level')).toHaveLength(1);
  });

  it("inserts nothing for the history in a new phone's first pull", async () => {
    database = await openSeededDatabase({ ...buildXpPage(100), hasMore: true });
    await seedLocalDatabase(database, buildXpPage(900));

    await startSession();

    expect(listPageNames()).toBe('c0 c1 summary');
  });
});

describe('an answer to a page that is not current yet', () => {
  it('is accepted once', async () => {
    await openFeed({ cards: buildChoiceCards(3) });
    const { key } = getState().pages[1];
    await session.submitResponse(key, CORRECT, 0);
    await session.showPage(1);

    expect(await session.submitResponse(key, WRONG, 0)).toBeNull();
  });

  it('leaves the earlier card answerable when the pager returns to it', async () => {
    await openFeed({ cards: buildChoiceCards(3) });
    await session.submitResponse(getState().pages[1].key, CORRECT, 0);
    await session.showPage(0);

    await submitResponse(WRONG);

    expect(await readReviewState('c0')).toMatchObject({ lastResult: 'again' });
  });
});

describe('navigation', () => {
  it('moves a skipped card to the end without a review', async () => {
    await openFeed({ cards: buildChoiceCards(3) });

    await turnPage();

    expect(await readReviewState('c0')).toMatchObject({ reps: 0 });
    expect(await studyPages(4)).toBe('c1 c2 c0 summary');
  });

  it('does not present a skipped card again after it was answered by scrolling back', async () => {
    await openDueFeed(2);
    await turnPage();

    await turnPage(-1);

    expect(await studyPages(3)).toBe('c0 c1 summary');
    expect(getState().remainingCount).toBe(0);
  });

  it('keeps 30 visited pages however far the user scrolls', async () => {
    await openDueFeed(80);

    await studyPages(60);

    expect(getState()).toMatchObject({ firstIndex: 31, currentIndex: 60 });
  });
});

describe('changes under the pager', () => {
  it('shows the edited text of the current card', async () => {
    await openDueFeed(2);

    await seedLocalDatabase(database, { cards: buildChoiceCards(1, { prompt: 'Edited' }) });
    await session.refresh();

    expect(getCurrentPage()).toMatchObject({ card: { id: 'c0', prompt: 'Edited' } });
  });

  it('puts the next card at the index of a deleted one and drops deleted history', async () => {
    await openDueFeed(3);
    await studyPages(1);

    await seedLocalDatabase(database, { deletedCardIds: ['c0', 'c1'] });
    await session.refresh();

    expect(listPageNames()).toBe('c2 summary');
    expect(getState()).toMatchObject({ firstIndex: 1, currentIndex: 1 });
  });

  it('replaces the current card when another phone has answered it', async () => {
    await openDueFeed(2);

    const reviewStates = buildDueStates(buildChoiceCards(1), { reps: 2, dueAt: TOMORROW });
    await seedLocalDatabase(database, { reviewStates });
    await session.refresh();

    expect(listPageNames()).toBe('c1 summary');
  });

  it('becomes empty when its only deck is deleted', async () => {
    await openDueFeed(2);

    await seedLocalDatabase(database, { decks: [] });
    await session.refresh();

    expect(getState().status).toBe('noCards');
  });

  it('keeps the same pages when a refresh finds no change', async () => {
    await openDueFeed(5);
    const { pages } = getState();

    await session.refresh();

    expect(getState().pages.filter((page, index) => page !== pages[index])).toEqual([]);
  });
});

describe('scopes', () => {
  const pausedData = { decks: [buildSyncedDeck({ isPaused: true })], cards: buildChoiceCards(1) };

  it('leaves a paused deck out of the main feed', async () => {
    await openFeed(pausedData);

    expect(getState().status).toBe('allPaused');
  });

  it('presents a paused deck in its own feed', async () => {
    await openFeed(pausedData, { scope: { deckId: 'deck-1', mode: 'scheduled' } });

    expect(listPageNames()).toBe('c0 summary');
  });

  it('studies ahead soonest first, once each, without mastered cards', async () => {
    const cards = buildChoiceCards(3);
    const reviewStates = [
      ...buildDueStates(cards.slice(0, 1), { dueAt: TOMORROW + 1 }),
      ...buildDueStates(cards.slice(1, 2), { dueAt: TOMORROW }),
      ...buildDueStates(cards.slice(2), { dueAt: TOMORROW, state: 'mastered', intervalDays: 30 }),
    ];
    await openFeed({ cards, reviewStates });

    await session.startStudyAhead();
    await studyPages(1);
    await session.refresh();

    expect(await studyPages(2)).toBe('c0 summary');
    expect(listPageNames()).toBe('c1 c0 summary');
  });

  it('keeps an interval of 10 through five visits to Study ahead on one day', async () => {
    const cards = buildChoiceCards(1);
    const answeredToday = { intervalDays: 10, dueAt: now + 10 * millisecondsInDay - 1 };
    await openFeed({ cards, reviewStates: buildDueStates(cards, answeredToday) });

    for (let visit = 0; visit < 5; visit += 1) {
      await startSession();
      await session.startStudyAhead();
      await submitResponse(CORRECT);
    }

    expect(await readReviewState('c0')).toMatchObject({
      reps: 6,
      intervalDays: 10,
      state: 'review',
    });
  });

  it('returns to the caught-up page when study ahead is stopped', async () => {
    const cards = buildChoiceCards(3);
    await openFeed({ cards, reviewStates: buildDueStates(cards, { dueAt: TOMORROW }) });
    await session.startStudyAhead();

    await session.stopStudyAhead();

    expect(listPageNames()).toBe('summary');
  });

  it('treats concepts that differ in case as one weak concept', async () => {
    const cards = buildChoiceCards(2).map((card, index) => ({
      ...card,
      concept: index === 0 ? 'Mitosis' : 'mitosis',
    }));
    const reviewStates = [
      ...buildDueStates(cards.slice(0, 1), { dueAt: TOMORROW, lapses: 2 }),
      ...buildDueStates(cards.slice(1), { dueAt: TOMORROW }),
    ];

    await openFeed({ cards, reviewStates }, { scope: { deckId: null, mode: 'weak' } });

    expect(listPageNames()).toBe('c0 summary c1');
  });

  it('limits the weak-spot feed to the studied cards of weak concepts', async () => {
    const cards = [
      ...buildChoiceCards(3, { concept: 'Osmosis' }),
      buildSyncedCard({ id: 'strong' }),
    ];
    const reviewStates = [
      ...buildDueStates(cards.slice(0, 1), { dueAt: TOMORROW }),
      ...buildDueStates(cards.slice(1, 2), { dueAt: TOMORROW, lapses: 2 }),
      ...buildDueStates(cards.slice(3)),
    ];

    await openFeed({ cards, reviewStates }, { scope: { deckId: null, mode: 'weak' } });

    expect(await studyPages(4)).toBe('c1 summary c0 summary');
  });
});

describe('reopening the feed', () => {
  /** `c0` falls due tomorrow, `c1` and `c2` in a week. */
  async function startStudyAhead(): Promise<void> {
    const cards = buildChoiceCards(3);
    const reviewStates = [
      ...buildDueStates(cards.slice(0, 1), { dueAt: TOMORROW }),
      ...buildDueStates(cards.slice(1), { dueAt: FEED_NOW + 7 * millisecondsInDay }),
    ];
    await openFeed({ cards, reviewStates });
    await session.startStudyAhead();
  }

  it('ends study ahead on the next date', async () => {
    await startStudyAhead();

    now = TOMORROW;
    await session.open();

    expect(getState().isStudyingAhead).toBe(false);
    expect(listPageNames()).toBe('c0 summary');
  });

  it('replaces a current card that is not due on the next date', async () => {
    await startStudyAhead();
    await turnPage();

    now = TOMORROW;
    await session.open();

    expect(getCurrentPage()).toMatchObject({ feedCard: { id: 'c0', reason: 'due' } });
  });

  it('continues study ahead on the same date', async () => {
    await startStudyAhead();

    now += millisecondsInMinute;
    await session.open();

    expect(getState().isStudyingAhead).toBe(true);
  });

  it('continues study ahead that started after midnight', async () => {
    await startStudyAhead();
    await session.stopStudyAhead();
    now = new Date('2027-05-13T00:10').getTime();
    await session.startStudyAhead();

    await session.open();

    expect(getState().isStudyingAhead).toBe(true);
  });

  it('restores the priority of a skipped card on the next date', async () => {
    await openDueFeed(4);
    await turnPage();

    now = TOMORROW;
    await session.open();

    expect(await studyPages(4)).toBe('c1 c0 c2 c3');
  });
});
