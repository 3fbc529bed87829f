import { isCorrectResult } from '@riffle/domain';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/ui';
import { playHaptic } from '@/hooks/feed/haptics';
import { useFeedContext } from '@/hooks/feed/useFeedContext';
import type { CardAnswer, CardPage, CardResponse } from '@/services/feed/feed-page';

import { getVerdict } from './verdict';

interface AnswerActions {
  submitResponse: (response: CardResponse, msToAnswer: number) => Promise<CardAnswer | null>;
  markCorrect: () => Promise<void>;
  undoAnswer: () => Promise<void>;
}

/** Runs the session's actions for `page`, with their haptics, announcements and failure toasts. */
export function useAnswerActions(page: CardPage): AnswerActions {
  const { t } = useTranslation();
  const { session } = useFeedContext();
  const showToast = useToast();

  function reportAnswer(answer: CardAnswer): void {
    playHaptic(isCorrectResult(answer.result) ? 'success' : 'failure');
    AccessibilityInfo.announceForAccessibility(
      t('feed.feedback.announcement', {
        verdict: getVerdict(answer, t),
        answer: page.card.answer,
        xp: answer.xpEarned,
      }),
    );
  }

  function reportSaveFailure(): void {
    showToast({ message: t('feed.feedback.saveFailed'), tone: 'error' });
  }

  return {
    async submitResponse(response, msToAnswer) {
      try {
        const answer = await session.submitResponse(page.key, response, msToAnswer);
        if (answer) reportAnswer(answer);
        return answer;
      } catch {
        reportSaveFailure();
        return null;
      }
    },
    async markCorrect() {
      try {
        const answer = await session.markAnswerCorrect(page.key);
        if (answer) reportAnswer(answer);
        else showToast({ message: t('feed.feedback.alreadySent') });
      } catch {
        reportSaveFailure();
      }
    },
    async undoAnswer() {
      try {
        const isUndone = await session.undoAnswer(page.key);
        if (!isUndone) showToast({ message: t('feed.feedback.alreadySent') });
        else if (page.card.type !== 'flash') showToast({ message: t('feed.feedback.undone') });
      } catch {
        reportSaveFailure();
      }
    },
  };
}
