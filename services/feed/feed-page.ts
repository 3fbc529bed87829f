import type { FeedCard, ReviewResult, ReviewState } from '@riffle/domain';

import type { LocalCard } from '@/services/database/cards';
import type { SyncedMilestone } from '@/services/database/pending-milestones';

import type { FeedDeck } from './feed-scope';

export type CardResponse =
  /** `optionIndex` is an index into `card.options`, not into the display order. */
  | { kind: 'option'; optionIndex: number }
  | { kind: 'text'; text: string }
  | { kind: 'unknown' }
  | { kind: 'grade'; result: ReviewResult };

export interface CardAnswer {
  logId: string;
  at: number;
  msToAnswer: number;
  response: CardResponse;
  result: ReviewResult;
  /** True when a typed answer was accepted despite its spelling. */
  isMisspelled: boolean;
  /** True after "I was right". */
  isOverridden: boolean;
  xpEarned: number;
  /** The number of other cards that remained in the feed. */
  otherCardCount: number;
  /** The state that the answer produced. */
  reviewState: ReviewState;
}

/** One presentation of a card. A card that returns gets a new page with a new `key`. */
export interface CardPage {
  kind: 'card';
  key: string;
  feedCard: FeedCard;
  card: LocalCard;
  deck: FeedDeck;
  /** The state before this presentation. */
  reviewState: ReviewState;
  /** Indexes into `card.options`, in display order. */
  optionOrder: number[];
  answer: CardAnswer | null;
}

/** The caught-up page while no card remains, and a separator otherwise. */
export interface SummaryPage {
  kind: 'summary';
  key: string;
}

interface MilestoneOrigin {
  /** Undoing this review removes the page. Null for a milestone that a sync brought. */
  logId: string | null;
  /** The `PendingMilestone.id` of a milestone that a sync brought. */
  pendingId?: string;
}

export type MilestonePage = { key: string } & MilestoneOrigin &
  (SyncedMilestone | { kind: 'streak'; streakDays: number } | { kind: 'paceOffer' });

export type FeedPage = CardPage | SummaryPage | MilestonePage;

export interface FeedState {
  status: 'loading' | 'failed' | 'ready' | 'noCards' | 'allPaused';
  /** `pages[0]` has the pager index `firstIndex`. */
  pages: readonly FeedPage[];
  firstIndex: number;
  currentIndex: number;
  remainingCount: number;
  isStudyingAhead: boolean;
  undoableLogId: string | null;
}

export function isUnansweredCardPage(page: FeedPage): page is CardPage & { answer: null } {
  return page.kind === 'card' && page.answer === null;
}
