import { applyReview, gradeAnswer, type LocalDate, type RandomSource } from '@riffle/domain';
import { createStore } from 'zustand/vanilla';

import { getDeviceDate, getUtcOffsetMinutes } from '@/lib/device-date';
import { createTaskQueue } from '@/lib/task-queue';
import type { LocalDatabase } from '@/services/database/local-database';
import { deletePendingMilestones } from '@/services/database/pending-milestones';
import {
  isReviewUndoable,
  recordReview,
  replaceReview,
  undoReview,
} from '@/services/database/reviews';
import type { Clock } from '@/services/device/clock';

import { readSiblings } from './candidate-queries';
import { FeedNavigator } from './feed-navigator';
import {
  isUnansweredCardPage,
  type CardAnswer,
  type CardPage,
  type CardResponse,
  type FeedState,
} from './feed-page';
import type { FeedScope } from './feed-scope';
import { gradeResponse } from './grade-response';
import { addPaceOffer, type PaceSettings } from './pace-offer';

export interface FeedSessionOptions {
  database: LocalDatabase;
  clock: Clock;
  scope: FeedScope;
  random: RandomSource;
  createId: () => string;
  getSettings: () => PaceSettings;
}

type GradedResponse = Omit<CardAnswer, 'xpEarned' | 'reviewState' | 'otherCardCount'>;

/**
 * One open feed. Its operations run one at a time, in call order, and each publishes one new state
 * to `store`. An operation that rejects leaves the database and the pages unchanged.
 */
export class FeedSession {
  readonly store = createStore<FeedState>(() => ({
    status: 'loading',
    pages: [],
    firstIndex: 0,
    currentIndex: 0,
    remainingCount: 0,
    isStudyingAhead: false,
    undoableLogId: null,
  }));

  private readonly navigator: FeedNavigator;
  private undoableLogId: string | null = null;
  /** The local date on which the feed last came into view or study ahead last started. */
  private visitDate: LocalDate;
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly options: FeedSessionOptions) {
    this.navigator = new FeedNavigator(options.scope, options.random);
    this.visitDate = getDeviceDate(options.clock.now());
  }

  /** Loads the feed when it comes into view, replacing a summary page with a card if one is ready. */
  open(): Promise<void> {
    return this.runReload(async () => {
      this.updateVisitDate();
      await this.reload();
      this.dismissSummary();
    });
  }

  /** Applies database changes and the passage of time without moving off a valid page. */
  refresh(): Promise<void> {
    return this.runReload(async () => {
      await this.reload();
      if (this.navigator.pages.visited.length === 1) this.dismissSummary();
    });
  }

  startStudyAhead(): Promise<void> {
    return this.runOperation(async () => {
      this.updateVisitDate();
      this.navigator.queue.setPracticeKind('ahead');
      await this.reload();
      this.dismissSummary();
    });
  }

  stopStudyAhead(): Promise<void> {
    return this.runOperation(async () => {
      const { pages, queue } = this.navigator;
      queue.skipPendingCard();
      queue.setPracticeKind(null);
      pages.removePages(isUnansweredCardPage);
      await this.reload();
    });
  }

  dismissPaceOffer(): Promise<void> {
    return this.runOperation(async () => {
      this.navigator.pages.removePages((page) => page.kind === 'paceOffer');
    });
  }

  showPage(index: number): Promise<void> {
    return this.runOperation(async () => {
      const { queue } = this.navigator;
      this.navigator.moveTo(index);
      if (queue.shouldLoadNextBatch) await this.reload();
      if (queue.practiceKind === 'ahead' && queue.remainingCount === 0) queue.setPracticeKind(null);
    });
  }

  /** Resolves to null when the page is already answered or no longer exists. */
  submitResponse(
    key: string,
    response: CardResponse,
    msToAnswer: number,
  ): Promise<CardAnswer | null> {
    const { database, clock, createId } = this.options;
    return this.runOperation(async () => {
      // A page looks settled, and is tapped, before the pager's animation ends with `showPage`.
      this.navigator.moveToUpcomingPage(key);
      const page = this.findCardPage(key);
      if (!page || page.answer) return null;
      const grade = await gradeResponse(database, page.card, response, msToAnswer);
      const at = clock.now().getTime();
      return this.commitAnswer(page, {
        ...grade,
        isOverridden: false,
        logId: createId(),
        at,
        msToAnswer,
        response,
      });
    });
  }

  /** "I was right". Resolves to null when the log is no longer replaceable. */
  markAnswerCorrect(key: string): Promise<CardAnswer | null> {
    return this.runOperation(async () => {
      const page = this.findCardPage(key);
      if (!page?.answer) return null;
      const result = gradeAnswer(true, page.answer.msToAnswer);
      return this.commitAnswer(page, { ...page.answer, result, isOverridden: true });
    });
  }

  /** Resolves to false when the log is no longer undoable. */
  undoAnswer(key: string): Promise<boolean> {
    return this.runOperation(async () => {
      const { pages, queue } = this.navigator;
      const page = this.findCardPage(key);
      const isUndone =
        !!page?.answer && (await undoReview(this.options.database, page.answer.logId));
      this.undoableLogId = null;
      if (!page?.answer || !isUndone) return false;

      this.navigator.removeMilestones(page.answer.logId);
      this.navigator.removeUnansweredPages(page.card.id);
      queue.deferCard(page.feedCard);
      // A flashcard can be graded again at once. A question cannot: its answer has been seen.
      if (page.card.type === 'flash') pages.replacePage({ ...page, answer: null });
      else pages.removePages((other) => other === page);
      return true;
    });
  }

  /** Withdraws Undo once the upload of the latest log has started. */
  updateUndoAvailability(): Promise<void> {
    return this.enqueueTask(async () => {
      const logId = this.undoableLogId;
      if (logId === null || (await isReviewUndoable(this.options.database, logId))) return;
      this.undoableLogId = null;
      this.store.setState({ undoableLogId: null });
    });
  }

  private async commitAnswer(page: CardPage, graded: GradedResponse): Promise<CardAnswer | null> {
    const { database, getSettings } = this.options;
    const { navigator } = this;
    const { logId, at, result, msToAnswer } = graded;
    const utcOffsetMinutes = getUtcOffsetMinutes(at);
    const { reviewPace } = getSettings();
    const reviewState = applyReview(page.reviewState, result, {
      now: at,
      utcOffsetMinutes,
      reviewPace,
    });
    const log = {
      id: logId,
      cardId: page.card.id,
      result,
      msToAnswer,
      at,
      utcOffsetMinutes,
      reviewState,
    };
    const outcome = await (page.answer
      ? replaceReview(database, log)
      : recordReview(database, log));
    this.undoableLogId = outcome ? logId : null;
    if (!outcome) return null;

    navigator.queue.completeCard(page.feedCard);
    const answer = {
      ...graded,
      xpEarned: outcome.xpEarned,
      reviewState: outcome.reviewState,
      otherCardCount: navigator.queue.remainingCount,
    };
    navigator.pages.replacePage({ ...page, answer });
    navigator.removeUnansweredPages(page.card.id);
    navigator.removeMilestones(logId);
    navigator.addMilestones(navigator.factory.createMilestonePages(logId, outcome));
    if (result === 'again') await this.scheduleRetry(page, answer);
    return answer;
  }

  private async scheduleRetry({ feedCard }: CardPage, { logId, at }: CardAnswer): Promise<void> {
    const { database, getSettings } = this.options;
    const { navigator } = this;
    const siblings = await database.read((connection) => readSiblings(connection, feedCard, at));
    navigator.queue.retryCard(feedCard, siblings);
    await addPaceOffer(navigator, database, getSettings(), logId);
  }

  /** Never rejects: after a failure the milestones stay stored, and their pages appear again. */
  private async deleteShownMilestones(): Promise<void> {
    const ids = this.navigator.takeShownPendingIds();
    if (ids.length === 0) return;
    await deletePendingMilestones(this.options.database, ids).catch(() => undefined);
  }

  private findCardPage(key: string): CardPage | undefined {
    const page = this.navigator.pages.visited.find((candidate) => candidate.key === key);
    return page?.kind === 'card' ? page : undefined;
  }

  /** Home's session lives as long as the process, so a new date has to end the previous visit. */
  private updateVisitDate(): void {
    const today = getDeviceDate(this.options.clock.now());
    if (today !== this.visitDate) this.navigator.endVisit();
    this.visitDate = today;
  }

  private dismissSummary(): void {
    const { pages, queue } = this.navigator;
    const { currentPage } = pages;
    if (currentPage?.kind !== 'summary' || queue.remainingCount === 0) return;
    pages.removePages((page) => page === currentPage);
  }

  private reload(): Promise<void> {
    const { database, clock } = this.options;
    return database.read((connection) => this.navigator.reload(connection, clock.now()));
  }

  private planPages(): Promise<void> {
    return this.options.database.read((connection) => this.navigator.planPages(connection));
  }

  /** Never rejects: a failure becomes the `failed` status. */
  private runReload(reloadPages: () => Promise<void>): Promise<void> {
    return this.runOperation(async () => {
      await reloadPages();
      await this.options.database.read((connection) =>
        this.navigator.reloadPendingMilestones(connection),
      );
    }).catch(() => this.store.setState({ status: 'failed' }));
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const result = await operation();
      await this.planPages();
      this.publishState();
      await this.deleteShownMilestones();
      return result;
    });
  }

  private publishState(): void {
    const { pages, queue, emptyReason } = this.navigator;
    this.store.setState({
      status: emptyReason ?? 'ready',
      pages: [...pages.visited, ...pages.upcoming],
      firstIndex: pages.firstIndex,
      currentIndex: pages.currentIndex,
      remainingCount: queue.remainingCount,
      isStudyingAhead: queue.practiceKind === 'ahead' && queue.remainingCount > 0,
      undoableLogId: this.undoableLogId,
    });
  }
}
