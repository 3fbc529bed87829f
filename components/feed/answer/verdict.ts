import { isCorrectResult } from '@riffle/domain';
import type { TFunction } from 'i18next';

import type { CardAnswer } from '@/services/feed/feed-page';

export function getVerdict({ response, result }: CardAnswer, t: TFunction): string {
  if (response.kind === 'grade') return t(`feed.feedback.graded.${result}`);
  if (response.kind === 'unknown') return t('feed.feedback.unknown');
  return t(isCorrectResult(result) ? 'feed.feedback.correct' : 'feed.feedback.wrong');
}
