import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConnectionPill } from '@/components/chat/ConnectionPill';
import { KeyboardResizingView } from '@/components/chat/KeyboardResizingView';
import { AnswerField } from '@/components/feed/card/AnswerField';
import { CardFrame } from '@/components/feed/card/CardFrame';
import { CardHeader } from '@/components/feed/card/CardHeader';
import { CardPrompt } from '@/components/feed/card/CardPrompt';
import { CardScrollView } from '@/components/feed/card/CardScrollView';
import { OptionButton } from '@/components/feed/card/OptionButton';
import { Screen, useErrorToast } from '@/components/ui';
import { deckColors, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/feed/haptics';
import { useLiveAnswer } from '@/hooks/live/useLiveAnswer';
import type { Schemas } from '@/services/api/types';

import { AnswerProgress } from './AnswerProgress';
import { Countdown } from './Countdown';
import { QuestionProgress } from './QuestionProgress';

interface Props {
  session: Schemas['LiveSession'];
  question: Schemas['LiveQuestion'];
}

function AnswerControls({ session, question }: Props): ReactElement {
  const { isLocked, answerText, submitAnswer } = useLiveAnswer(session, useErrorToast());

  function lockAnswer(text: string): void {
    Keyboard.dismiss();
    playHaptic('selection');
    submitAnswer(text);
  }

  if (question.options.length === 0) {
    return (
      <>
        {answerText !== null && <OptionButton text={answerText} status="selected" />}
        {/* Hidden rather than unmounted, so that the text is still there if sending fails. */}
        <View style={isLocked && styles.hidden}>
          <AnswerField onSubmit={lockAnswer} />
        </View>
      </>
    );
  }
  return (
    <View style={styles.options}>
      {question.options.map((text, index) => (
        <OptionButton
          key={text}
          index={index}
          text={text}
          status={text === answerText ? 'selected' : 'idle'}
          onPress={isLocked ? undefined : () => lockAnswer(text)}
        />
      ))}
    </View>
  );
}

export function LiveQuestion({ session, question }: Props): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const color = deckColors[session.deckColor];
  return (
    <KeyboardResizingView>
      <Screen
        navigation="close"
        headerContent={<QuestionProgress session={session} />}
        action={<Countdown deadlineAt={question.deadlineAt} />}
        isScrollable={false}
      >
        <ConnectionPill />
        <CardFrame
          color={color}
          header={
            <CardHeader deckTitle={session.deckTitle} color={color} caption={t('live.live')} />
          }
        >
          <CardScrollView shouldShowEnd={isKeyboardVisible}>
            <View style={styles.prompt}>
              <CardPrompt text={question.prompt} color={color} />
            </View>
            <AnswerControls session={session} question={question} />
          </CardScrollView>
        </CardFrame>
        <AnswerProgress session={session} />
      </Screen>
    </KeyboardResizingView>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  options: { gap: spacing.sm },
  hidden: { display: 'none' },
});
