import { isCorrectResult } from '@riffle/domain';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ConnectionPill } from '@/components/chat/ConnectionPill';
import { Panel, Screen, SectionHeader, StatRow } from '@/components/ui';
import { colors, deckColors } from '@/constants/theme';
import { playHaptic } from '@/hooks/feed/haptics';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { AdvanceControl } from './AdvanceControl';
import { getParticipantName } from './live-people';
import { QuestionProgress } from './QuestionProgress';
import { RoundResults } from './RoundResults';
import { SolutionPanel } from './SolutionPanel';

const SHOWN_SCORE_COUNT = 3;

interface Props {
  session: Schemas['LiveSession'];
  question: Schemas['LiveQuestion'];
  reveal: Schemas['LiveReveal'];
}

/** The leaders' scores; the user's own replaces the last of them if it is not among them. */
function LeadingScores({ session }: Pick<Props, 'session'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const ownScores = session.scores.filter((score) => score.userId === userId);
  const otherScores = session.scores.filter((score) => score.userId !== userId);
  const stats = [...ownScores, ...otherScores]
    .slice(0, SHOWN_SCORE_COUNT)
    .sort((first, second) => first.rank - second.rank)
    .map((score) => ({
      value: t('live.score', { correctCount: score.correctCount, count: session.currentIndex + 1 }),
      label: getParticipantName(t, session, score.userId, userId),
      color: score.userId === userId ? colors.accent : undefined,
    }));
  return (
    <Panel>
      <StatRow stats={stats} />
    </Panel>
  );
}

export function LiveReveal({ session, question, reveal }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isLastQuestion = question.index === session.questionCount - 1;
  const ownResult = reveal.answers.find((answer) => answer.userId === userId)?.result;

  useEffect(() => {
    if (!ownResult) return;
    const isCorrect = isCorrectResult(ownResult);
    playHaptic(isCorrect ? 'success' : 'failure');
    AccessibilityInfo.announceForAccessibility(
      t(isCorrect ? 'live.reveal.correct' : 'live.reveal.wrong'),
    );
  }, [ownResult, t]);

  return (
    <Screen
      navigation="close"
      headerContent={<QuestionProgress session={session} />}
      footer={
        <AdvanceControl
          key={question.index}
          session={session}
          label={t(isLastQuestion ? 'live.reveal.finish' : 'live.reveal.next')}
        />
      }
    >
      <ConnectionPill />
      <SolutionPanel
        color={deckColors[session.deckColor]}
        prompt={question.prompt}
        answer={reveal.answer}
        optionIndex={reveal.correctIndex ?? undefined}
        explanation={reveal.explanation}
      />
      <SectionHeader title={t('live.reveal.thisRound')} />
      <RoundResults session={session} reveal={reveal} />
      <LeadingScores session={session} />
    </Screen>
  );
}
