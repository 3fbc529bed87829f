import {
  buildFeedQueue,
  countQueuedCards,
  deferCard,
  EMPTY_FEED_QUEUE,
  markCardPresented,
  previewEntries,
  removeQueuedCard,
  restoreRetries,
  scheduleRetry,
  type FeedCard,
  type FeedEntry,
  type FeedQueue,
  type PendingRetry,
} from '@riffle/domain';

import type { SqliteConnection } from '@/services/database/sqlite-connection';

import {
  readDueCards,
  readNewCards,
  readPracticeCards,
  readRecentCards,
  readSiblings,
  type CandidateFilter,
  type PracticeKind,
} from './candidate-queries';

/** Only this many cards of a backlog are in memory, so an answer costs the same at any size. */
const BATCH_SIZE = 100;
const EMPTY_BATCH = { cards: [], totalCount: 0 };

interface LoadOptions {
  deckIds: string;
  now: number;
  introducedCount: number;
}

/** The queue of one visit: a batch of the database's order, plus what only this visit knows. */
export class SessionQueue {
  private queue: FeedQueue = EMPTY_FEED_QUEUE;
  /** The latest presented card while it is unanswered. It is not in `queue`. */
  private pendingCard: FeedCard | null = null;
  private readonly deferredIds = new Set<string>();
  /** Cards answered during practice, which presents each card once per visit. */
  private readonly practicedIds = new Set<string>();
  private unloadedCount = 0;
  private presentedSinceLoadCount = 0;

  constructor(public practiceKind: PracticeKind | null) {}

  get remainingCount(): number {
    return countQueuedCards(this.queue) + this.unloadedCount + (this.pendingCard ? 1 : 0);
  }

  get shouldLoadNextBatch(): boolean {
    return this.unloadedCount > 0 && this.presentedSinceLoadCount >= BATCH_SIZE * 0.75;
  }

  async load(connection: SqliteConnection, options: LoadOptions): Promise<void> {
    const { deckIds, now } = options;
    const filter = { deckIds, now, limit: BATCH_SIZE + this.deferredIds.size };
    const isScheduled = this.practiceKind !== 'weak';
    const due = isScheduled ? await readDueCards(connection, filter) : EMPTY_BATCH;
    const newCards = isScheduled ? await readNewCards(connection, filter) : [];
    const practice = this.practiceKind
      ? await readPracticeCards(connection, filter, this.practiceKind, [...this.practicedIds])
      : EMPTY_BATCH;
    const retries = await this.readRetries(connection, filter);
    const siblings: FeedCard[] = [];
    for (const { card } of retries) siblings.push(...(await readSiblings(connection, card, now)));

    const isWaiting = (card: FeedCard): boolean => card.id !== this.pendingCard?.id;
    this.queue = buildFeedQueue(
      {
        dueCards: due.cards.filter(isWaiting),
        newCards: newCards.filter(isWaiting),
        practiceCards: practice.cards.filter(isWaiting),
        retries: retries.filter(({ card }) => isWaiting(card)),
        siblings: siblings.filter(isWaiting),
      },
      {
        now,
        introducedCount: options.introducedCount + (this.pendingCard?.reason === 'new' ? 1 : 0),
        deferredIds: this.deferredIds,
        previousConcept: this.queue.previousConcept,
      },
    );
    this.unloadedCount =
      due.totalCount - due.cards.length + practice.totalCount - practice.cards.length;
    this.presentedSinceLoadCount = 0;
  }

  setPracticeKind(practiceKind: PracticeKind | null): void {
    this.practiceKind = practiceKind;
    this.practicedIds.clear();
  }

  /** Ends study ahead and forgets which cards were skipped. It takes effect with the next `load`. */
  endVisit(): void {
    this.deferredIds.clear();
    if (this.practiceKind === 'ahead') this.setPracticeKind(null);
    if (this.pendingCard?.reason !== 'ahead') return;
    this.pendingCard = null;
    this.queue = { ...this.queue, previousConcept: null };
  }

  previewEntries(count: number): FeedEntry[] {
    return previewEntries(this.queue, count);
  }

  presentCard(card: FeedCard): void {
    this.queue = markCardPresented(this.queue, card);
    this.pendingCard = card;
    this.deferredIds.delete(card.id);
    this.presentedSinceLoadCount += 1;
  }

  presentSummary(): void {
    this.queue = { ...this.queue, previousConcept: null };
  }

  skipPendingCard(): void {
    if (this.pendingCard) this.deferCard(this.pendingCard);
  }

  deferCard(card: FeedCard): void {
    this.removeCard(card.id);
    this.queue = deferCard(this.queue, card);
    this.deferredIds.add(card.id);
  }

  completeCard(card: FeedCard): void {
    this.removeCard(card.id);
    if (this.practiceKind) this.practicedIds.add(card.id);
  }

  retryCard(card: FeedCard, siblings: readonly FeedCard[]): void {
    const waitingSiblings = siblings.filter(
      ({ id }) => id !== this.pendingCard?.id && !this.deferredIds.has(id),
    );
    this.queue = scheduleRetry(this.queue, card, waitingSiblings);
  }

  removeCard(cardId: string): void {
    this.queue = removeQueuedCard(this.queue, cardId);
    this.deferredIds.delete(cardId);
    this.practicedIds.delete(cardId);
    if (this.pendingCard?.id === cardId) this.pendingCard = null;
  }

  /** Prefers the gaps counted in memory, which include skipped and unanswered cards. */
  private async readRetries(
    connection: SqliteConnection,
    filter: CandidateFilter,
  ): Promise<PendingRetry[]> {
    const knownGaps = new Map(this.queue.retries.map(({ card, gap }) => [card.id, gap]));
    return restoreRetries(await readRecentCards(connection, filter))
      .map(({ card, gap }) => ({ card, gap: knownGaps.get(card.id) ?? gap }))
      .sort((first, second) => second.gap - first.gap);
  }
}
