import { shouldOfferRelaxedPace, type ReviewPace } from '@riffle/domain';

import type { LocalDatabase } from '@/services/database/local-database';

import type { FeedNavigator } from './feed-navigator';
import { countLearningCards } from './outlook-queries';

const MAX_COUNTED_LEARNING_CARDS = 100;

export interface PaceSettings {
  reviewPace: ReviewPace;
  hasOfferedRelaxedPace: boolean;
}

/** Adds the page that offers the relaxed pace after the review of `logId`, if it is due. */
export async function addPaceOffer(
  navigator: FeedNavigator,
  database: LocalDatabase,
  { reviewPace, hasOfferedRelaxedPace }: PaceSettings,
  logId: string,
): Promise<void> {
  if (hasOfferedRelaxedPace || navigator.milestones.some((page) => page.kind === 'paceOffer'))
    return;
  const learningCardCount = await database.read((connection) =>
    countLearningCards(connection, MAX_COUNTED_LEARNING_CARDS),
  );
  if (!shouldOfferRelaxedPace(reviewPace, learningCardCount)) return;
  navigator.addMilestones([navigator.factory.createPaceOfferPage(logId)]);
}
