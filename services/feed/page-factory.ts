import { shuffleOptionIndexes, type FeedCard, type RandomSource } from '@riffle/domain';

import type { LocalCard } from '@/services/database/cards';
import type { PendingMilestone } from '@/services/database/pending-milestones';
import type { ReviewOutcome } from '@/services/database/reviews';

import type { CardPage, MilestonePage, SummaryPage } from './feed-page';
import type { FeedDeck } from './feed-scope';

function isDeepEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Creates the pages of one session and keeps them consistent with the database. */
export class PageFactory {
  private pageCount = 0;
  private decksById = new Map<string, FeedDeck>();

  constructor(private readonly random: RandomSource) {}

  setDecks(decks: readonly FeedDeck[]): void {
    this.decksById = new Map(decks.map((deck) => [deck.id, deck]));
  }

  createSummaryPage(): SummaryPage {
    return { kind: 'summary', key: this.createKey() };
  }

  /** Returns undefined when `card` was deleted or suspended, or its deck left the feed. */
  createCardPage(feedCard: FeedCard, card: LocalCard | undefined): CardPage | undefined {
    const deck = this.decksById.get(feedCard.deckId);
    if (!card || card.isSuspended || !deck) return undefined;
    return {
      kind: 'card',
      key: this.createKey(),
      feedCard,
      card,
      deck,
      reviewState: card.reviewState,
      optionOrder: shuffleOptionIndexes(card.options, this.random),
      answer: null,
    };
  }

  /**
   * Applies the stored `card` to an existing page. Returns `page` itself when nothing changed, and
   * undefined when the page is obsolete.
   */
  updateCardPage(page: CardPage, card: LocalCard | undefined): CardPage | undefined {
    const current = this.createCardPage(page.feedCard, card);
    if (!current) return undefined;
    const hasSameType = current.card.type === page.card.type;
    if (page.answer && !hasSameType) return undefined;
    const wasAnsweredElsewhere = !page.answer && current.reviewState.reps !== page.reviewState.reps;
    if (wasAnsweredElsewhere) return undefined;
    if (isDeepEqual([current.card, current.deck], [page.card, page.deck])) return page;

    const hasSameOptions = isDeepEqual(current.card.options, page.card.options);
    const optionOrder = hasSameOptions ? page.optionOrder : current.optionOrder;
    return { ...page, card: current.card, deck: current.deck, optionOrder };
  }

  createMilestonePages(logId: string, outcome: ReviewOutcome): MilestonePage[] {
    const { extendedStreakDays: streakDays, reachedLevel: level } = outcome;
    const pages: MilestonePage[] = [];
    if (streakDays !== null)
      pages.push({ kind: 'streak', key: this.createKey(), logId, streakDays });
    if (level !== null) pages.push({ kind: 'level', key: this.createKey(), logId, level });
    for (const code of outcome.unlockedAchievementCodes) {
      pages.push({ kind: 'achievement', key: this.createKey(), logId, code });
    }
    return pages;
  }

  createPendingMilestonePage({ id, milestone }: PendingMilestone): MilestonePage {
    return { ...milestone, key: this.createKey(), logId: null, pendingId: id };
  }

  createPaceOfferPage(logId: string): MilestonePage {
    return { kind: 'paceOffer', key: this.createKey(), logId };
  }

  private createKey(): string {
    this.pageCount += 1;
    return `page-${this.pageCount}`;
  }
}
