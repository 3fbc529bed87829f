import { isCorrectResult, RETRY_GAP, shouldOfferSuspension } from '@riffle/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, Icon, Strong, Tag, Text, TextButton } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { useFeedState } from '@/hooks/feed/useFeedContext';
import { getIntervalParts } from '@/lib/feed-format';
import type { CardAnswer, CardPage } from '@/services/feed/feed-page';

import { ExcerptLink } from './ExcerptLink';
import { LapseOffer } from './LapseOffer';
import { useAnswerActions } from './useAnswerActions';
import { getVerdict } from './verdict';

interface Props {
  page: CardPage;
  answer: CardAnswer;
  isCurrent: boolean;
}

function describeReturn(
  { result, reviewState, at, otherCardCount }: CardAnswer,
  t: TFunction,
): string {
  if (result === 'again') {
    return t(
      otherCardCount < RETRY_GAP - 1
        ? 'feed.feedback.backShortly'
        : 'feed.feedback.backInFiveCards',
    );
  }
  const { unit, count } = getIntervalParts(reviewState.intervalDays);
  const isTomorrow = unit !== 'minute' && differenceInCalendarDays(reviewState.dueAt, at) === 1;
  if (isTomorrow) return t('feed.feedback.nextReviewTomorrow');
  return t('feed.feedback.nextReviewIn', { interval: t(`feed.interval.${unit}`, { count }) });
}

export function AnswerFeedback({ page, answer, isCurrent }: Props): ReactElement {
  const { t } = useTranslation();
  const { markCorrect, undoAnswer } = useAnswerActions(page);
  const isUndoable = useFeedState((state) => isCurrent && state.undoableLogId === answer.logId);
  const { card } = page;
  const isCorrect = isCorrectResult(answer.result);
  const canOverride = isUndoable && !isCorrect && answer.response.kind === 'text';

  return (
    <Animated.View entering={FadeIn} style={styles.feedback}>
      <View style={[styles.row, styles.verdict]}>
        <Text variant="heading" color={isCorrect ? colors.success : colors.textPrimary}>
          {getVerdict(answer, t)}
        </Text>
        <Tag
          label={t('feed.feedback.xp', { xp: answer.xpEarned })}
          color={colors.accent}
          isSolid={isCorrect}
        />
      </View>
      {answer.isMisspelled && (
        <Text color={colors.textSecondary}>
          {t('feed.feedback.spelling')} <Strong>{card.answer}</Strong>
        </Text>
      )}
      {card.explanation !== null && (
        <Text color={colors.textSecondary} isUserContent>
          {card.explanation}
        </Text>
      )}
      {canOverride && (
        <Button
          label={t('feed.feedback.wasRight')}
          icon="check"
          variant="secondary"
          size="small"
          onPress={markCorrect}
          style={styles.override}
        />
      )}
      {shouldOfferSuspension(answer.reviewState) && <LapseOffer page={page} />}
      <ExcerptLink card={card} />
      <View style={[styles.row, styles.lastRow]}>
        <Icon name={isCorrect ? 'calendar' : 'refresh'} size={18} color={colors.textSecondary} />
        <Text variant="caption" color={colors.textSecondary} style={styles.returnText}>
          {describeReturn(answer, t)}
        </Text>
        {isUndoable && (
          <TextButton
            label={t('feed.feedback.undo')}
            variant="captionStrong"
            onPress={undoAnswer}
            style={styles.undo}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: 10, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  verdict: { flexWrap: 'wrap', justifyContent: 'space-between' },
  lastRow: { minHeight: sizes.touchTarget, marginTop: -spacing.sm, marginBottom: -spacing.sm },
  returnText: { flex: 1, paddingVertical: spacing.sm },
  override: { alignSelf: 'flex-start' },
  undo: { minWidth: sizes.touchTarget, justifyContent: 'flex-end' },
});
