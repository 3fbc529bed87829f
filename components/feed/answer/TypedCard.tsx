import { isCorrectResult } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextButton } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import type { CardAnswer, CardResponse } from '@/services/feed/feed-page';

import { AnswerField } from '../card/AnswerField';
import { CardFrame } from '../card/CardFrame';
import { CardPrompt } from '../card/CardPrompt';
import { CardScrollView } from '../card/CardScrollView';
import { OptionButton } from '../card/OptionButton';
import { PageFocusTarget } from '../PageFocusTarget';
import type { StudyCardProps } from './study-card-props';

/** Takes the part of the card that the keyboard covers, so that the pager keeps its page size. */
function KeyboardSpacer(): ReactElement {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const distanceBelowCard = useSafeAreaInsets().bottom + sizes.touchTarget + spacing.xl;
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -keyboardOffset.value - distanceBelowCard),
  }));
  return <Animated.View style={style} />;
}

function SubmittedAnswer({
  answer,
  correctText,
}: {
  answer: CardAnswer;
  correctText: string;
}): ReactElement {
  const { response, result } = answer;
  const isCorrect = isCorrectResult(result);
  const isMatch = isCorrect && !answer.isOverridden;
  return (
    <View style={styles.answers}>
      {response.kind === 'text' && (
        <OptionButton text={response.text} status={isCorrect ? 'correct' : 'wrong'} />
      )}
      {!isMatch && <OptionButton text={correctText} status="correct" />}
    </View>
  );
}

export function TypedCard({
  page,
  color,
  isCurrent,
  header,
  feedback,
  onRespond,
}: StudyCardProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { card, answer } = page;
  const isTyping = isFocused && !answer;
  const isCompact = isTyping || answer?.result === 'again';

  function submitResponse(response: CardResponse): void {
    Keyboard.dismiss();
    onRespond(response);
  }

  return (
    <CardFrame color={color} header={header}>
      <CardScrollView shouldShowEnd={isTyping}>
        <PageFocusTarget isCurrent={isCurrent} style={styles.prompt}>
          <CardPrompt
            text={card.prompt}
            color={color}
            isCompact={isCompact}
            clozeAnswer={answer ? card.answer : undefined}
          />
        </PageFocusTarget>
        {answer ? (
          <SubmittedAnswer answer={answer} correctText={card.answer} />
        ) : (
          <View style={styles.input}>
            <AnswerField
              onFocusChange={setIsFocused}
              onSubmit={(text) => submitResponse({ kind: 'text', text })}
            />
            <TextButton
              label={t('feed.card.dontKnow')}
              color={colors.textSecondary}
              onPress={() => submitResponse({ kind: 'unknown' })}
            />
          </View>
        )}
        {feedback}
      </CardScrollView>
      {isCurrent && <KeyboardSpacer />}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  input: { gap: spacing.xs, marginBottom: -spacing.md },
  answers: { gap: 10 },
});
