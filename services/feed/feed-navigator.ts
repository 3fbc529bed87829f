import { type FeedEntry, type RandomSource } from '@riffle/domain';

import { getDeviceDate } from '@/lib/device-date';
import { readCards, type LocalCard } from '@/services/database/cards';
import { readPendingMilestones } from '@/services/database/pending-milestones';
import type { SqliteConnection } from '@/services/database/sqlite-connection';
import { readDailySummary } from '@/services/database/totals';

import {
  isUnansweredCardPage,
  type CardPage,
  type FeedPage,
  type MilestonePage,
} from './feed-page';
import { readScopeDecks, serializeDeckIds, type FeedScope } from './feed-scope';
import { readEmptyReason } from './outlook-queries';
import { PageFactory } from './page-factory';
import { PageList } from './page-list';
import { SessionQueue } from './session-queue';

/** Two, so that a second swipe can start before the first has settled. */
const PREVIEW_PAGE_COUNT = 2;

function isCardPage(page: FeedPage): page is CardPage {
  return page.kind === 'card';
}

async function readCardsById(
  connection: SqliteConnection,
  cardIds: string[],
): Promise<Map<string, LocalCard>> {
  const cards = cardIds.length > 0 ? await readCards(connection, cardIds) : [];
  return new Map(cards.map((card) => [card.id, card]));
}

/** Turns the queue into pages as the user moves through the feed. It never writes. */
export class FeedNavigator {
  readonly pages = new PageList();
  readonly queue: SessionQueue;
  readonly factory: PageFactory;
  /** Shown before the next card. */
  milestones: readonly MilestonePage[] = [];
  emptyReason: 'noCards' | 'allPaused' | null = null;
  private shownPendingIds: string[] = [];

  constructor(
    private readonly scope: FeedScope,
    random: RandomSource,
  ) {
    this.queue = new SessionQueue(scope.mode === 'weak' ? 'weak' : null);
    this.factory = new PageFactory(random);
  }

  /** Brings the existing pages and the queue up to date with the database. */
  async reload(connection: SqliteConnection, now: Date): Promise<void> {
    const decks = await readScopeDecks(connection, this.scope);
    const deckIds = serializeDeckIds(decks);
    this.factory.setDecks(decks);
    this.emptyReason = await readEmptyReason(connection, deckIds, this.scope);
    await this.updateCardPages(connection);

    const today = getDeviceDate(now);
    const { newCardCount } = await readDailySummary(connection, today);
    await this.queue.load(connection, {
      deckIds,
      now: now.getTime(),
      introducedCount: newCardCount,
    });
  }

  /** Ends study ahead with its unanswered pages, and forgets skips. Call `reload` afterwards. */
  endVisit(): void {
    const { pages, queue } = this;
    pages.removePages((page) => isUnansweredCardPage(page) && page.feedCard.reason === 'ahead');
    pages.upcoming = [];
    queue.endVisit();
  }

  /** Makes `index` the current page. An unanswered card that is passed on the way is skipped. */
  moveTo(index: number): void {
    const { pages } = this;
    const lastIndex = pages.lastVisitedIndex + pages.upcoming.length;
    pages.currentIndex = Math.max(pages.firstIndex, Math.min(index, lastIndex));
    while (pages.lastVisitedIndex < pages.currentIndex) this.visitNextPage();
  }

  /** Does nothing when no upcoming page has `key`. */
  moveToUpcomingPage(key: string): void {
    const { pages } = this;
    const upcomingIndex = pages.upcoming.findIndex((page) => page.key === key);
    if (upcomingIndex >= 0) this.moveTo(pages.lastVisitedIndex + 1 + upcomingIndex);
  }

  /** Recomputes the upcoming pages, and fills the current index if its page was removed. */
  async planPages(connection: SqliteConnection): Promise<void> {
    await this.planUpcomingPages(connection);
    if (this.pages.currentPage) return;
    this.visitNextPage();
    await this.planUpcomingPages(connection);
  }

  addMilestones(milestones: readonly MilestonePage[]): void {
    this.milestones = [...this.milestones, ...milestones];
  }

  /** Adds a page for each stored milestone, and removes the pages that another feed has shown. */
  async reloadPendingMilestones(connection: SqliteConnection): Promise<void> {
    // An empty feed renders no pages.
    const stored = this.emptyReason ? [] : await readPendingMilestones(connection);
    this.milestones = this.milestones.filter(
      ({ pendingId }) => pendingId === undefined || stored.some(({ id }) => id === pendingId),
    );
    const added = stored.filter(({ id }) => !this.milestones.some((page) => page.pendingId === id));
    if (added.length === 0) return;
    // Filling the current page first keeps the feed opening on a card.
    await this.planPages(connection);
    this.addMilestones(added.map((pending) => this.factory.createPendingMilestonePage(pending)));
  }

  /** Returns the ids of the stored milestones whose pages were visited since the previous call. */
  takeShownPendingIds(): string[] {
    return this.shownPendingIds.splice(0);
  }

  removeMilestones(logId: string): void {
    this.milestones = this.milestones.filter((page) => page.logId !== logId);
    this.pages.removePages((page) => 'logId' in page && page.logId === logId);
  }

  /** Removes the pages that were built from the card's schedule before it changed. */
  removeUnansweredPages(cardId: string): void {
    const isObsolete = (page: FeedPage): boolean =>
      isUnansweredCardPage(page) && page.card.id === cardId;
    this.pages.removePages(isObsolete);
    this.pages.upcoming = this.pages.upcoming.filter((page) => !isObsolete(page));
  }

  private visitNextPage(): void {
    this.queue.skipPendingCard();
    const page = this.pages.visitNextPage();
    if (page?.kind === 'card') {
      this.queue.presentCard(page.feedCard);
      // A skipped page stays answerable only until its card is presented again.
      this.pages.removePages(
        (other) => other !== page && isUnansweredCardPage(other) && other.card.id === page.card.id,
      );
    } else if (page?.kind === 'summary') {
      this.queue.presentSummary();
    } else {
      this.milestones = this.milestones.filter((milestone) => milestone !== page);
      if (page?.pendingId !== undefined) this.shownPendingIds.push(page.pendingId);
    }
  }

  private async updateCardPages(connection: SqliteConnection): Promise<void> {
    const { pages, factory } = this;
    const cardPages = [...pages.visited, ...pages.upcoming].filter(isCardPage);
    const cardsById = await readCardsById(
      connection,
      cardPages.map((page) => page.card.id),
    );
    const updatePage = (page: FeedPage): FeedPage | undefined => {
      if (page.kind !== 'card') return page;
      const updatedPage = factory.updateCardPage(page, cardsById.get(page.card.id));
      if (!updatedPage) this.queue.removeCard(page.card.id);
      return updatedPage;
    };
    pages.updateVisitedPages(updatePage);
    pages.upcoming = pages.upcoming.flatMap((page) => updatePage(page) ?? []);
  }

  private async planUpcomingPages(connection: SqliteConnection): Promise<void> {
    const { pages } = this;
    const isOnFinalPage =
      this.queue.remainingCount === 0 &&
      pages.currentPage !== undefined &&
      pages.visited[pages.visited.length - 1]?.kind === 'summary';
    const entries = isOnFinalPage ? [] : this.queue.previewEntries(PREVIEW_PAGE_COUNT);
    pages.upcoming = [...this.milestones, ...(await this.resolveEntries(connection, entries))];
  }

  /** Reuses the planned pages, which keeps their option order and avoids re-rendering them. */
  private async resolveEntries(
    connection: SqliteConnection,
    entries: FeedEntry[],
  ): Promise<FeedPage[]> {
    const { factory } = this;
    const { upcoming } = this.pages;
    const plannedPages = new Map(upcoming.filter(isCardPage).map((page) => [page.card.id, page]));
    const plannedSummaries = upcoming.filter((page) => page.kind === 'summary');
    const missingIds = entries.flatMap((entry) =>
      entry.kind === 'card' && !plannedPages.has(entry.card.id) ? entry.card.id : [],
    );
    const cardsById = await readCardsById(connection, missingIds);

    return entries.map((entry) => {
      if (entry.kind === 'summary') return plannedSummaries.shift() ?? factory.createSummaryPage();
      const { id } = entry.card;
      const page = plannedPages.get(id) ?? factory.createCardPage(entry.card, cardsById.get(id));
      // A card that a sync has just removed has no page; the reload for that sync replaces this one.
      return page ?? factory.createSummaryPage();
    });
  }
}
