import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useIsLargeWindow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { CardPage } from '@/services/feed/feed-page';

import { CardFrame } from '../card/CardFrame';
import { CardPrompt } from '../card/CardPrompt';
import { CardScrollView } from '../card/CardScrollView';
import { OptionButton, type OptionStatus } from '../card/OptionButton';
import { PageFocusTarget } from '../PageFocusTarget';
import type { StudyCardProps } from './study-card-props';

/** Null hides the option: an answered card keeps only the chosen and the correct one. */
function getOptionStatus({ card, answer }: CardPage, optionIndex: number): OptionStatus | null {
  if (!answer) return 'idle';
  if (optionIndex === card.correctIndex) return 'correct';
  const isChosen = answer.response.kind === 'option' && answer.response.optionIndex === optionIndex;
  return isChosen && answer.result === 'again' ? 'wrong' : null;
}

export function ChoiceCard({
  page,
  color,
  isCurrent,
  header,
  feedback,
  onRespond,
}: StudyCardProps): ReactElement {
  const { card, optionOrder, answer } = page;
  const isLargeWindow = useIsLargeWindow();
  // After a wrong answer on a phone, the prompt moves up to make room for two options and feedback.
  const isPromptAtTop = answer?.result === 'again' && !isLargeWindow;
  return (
    <CardFrame color={color} header={header}>
      <CardScrollView>
        <PageFocusTarget
          isCurrent={isCurrent}
          style={isPromptAtTop ? styles.missedPrompt : styles.prompt}
        >
          <CardPrompt
            text={card.prompt}
            color={color}
            isCompact={answer !== null}
            clozeAnswer={answer ? card.answer : undefined}
          />
        </PageFocusTarget>
        <View style={[styles.options, isPromptAtTop && styles.missedOptions]}>
          {optionOrder.map((optionIndex, displayIndex) => {
            const status = getOptionStatus(page, optionIndex);
            return (
              status && (
                <Animated.View key={optionIndex} layout={LinearTransition}>
                  <OptionButton
                    index={displayIndex}
                    text={card.options[optionIndex] ?? ''}
                    status={status}
                    onPress={answer ? undefined : () => onRespond({ kind: 'option', optionIndex })}
                  />
                </Animated.View>
              )
            );
          })}
        </View>
        {feedback}
      </CardScrollView>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  missedPrompt: { paddingBottom: spacing.xs },
  options: { gap: 10 },
  missedOptions: { flexGrow: 1 },
});
