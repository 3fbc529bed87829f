import {
  previewIntervals,
  REVIEW_RESULTS,
  type ReviewResult,
  type ReviewState,
} from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text, useIsLargeText, useIsShortWindow } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing, withOpacity } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { getUtcOffsetMinutes } from '@/lib/device-date';
import { getIntervalParts } from '@/lib/feed-format';

interface Props {
  reviewState: ReviewState;
  onGrade: (result: ReviewResult) => void;
}

const GRADE_COLORS: Record<ReviewResult, string> = {
  again: colors.danger,
  hard: colors.warning,
  good: colors.success,
  easy: colors.info,
};

const SINGLE_ROW_LABEL_PROPS = {
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

export function GradeButtons({ reviewState, onGrade }: Props): ReactElement {
  const { t } = useTranslation();
  const { reviewPace } = useCurrentUser();
  const now = useServices().clock.now();
  const isLargeText = useIsLargeText();
  // In a short window, a second row would leave no room for the answer.
  const isSingleRow = useIsShortWindow() || !isLargeText;
  const labelProps = isSingleRow ? SINGLE_ROW_LABEL_PROPS : undefined;
  const intervals = previewIntervals(reviewState, {
    now: now.getTime(),
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    reviewPace,
  });

  return (
    <View style={styles.container}>
      {!isLargeText && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('feed.card.gradeQuestion')}
        </Text>
      )}
      <View style={styles.buttons}>
        {REVIEW_RESULTS.map((result) => {
          const grade = t(`feed.grades.${result}`);
          const { unit, count } = getIntervalParts(intervals[result]);
          const interval = t(`feed.interval.${unit}`, { count });
          const backgroundColor = withOpacity(GRADE_COLORS[result], 0.12);
          return (
            <PressableScale
              key={result}
              accessibilityLabel={t('feed.card.gradeLabel', { grade, interval })}
              onPress={() => onGrade(result)}
              style={[styles.button, { backgroundColor, flexBasis: isSingleRow ? 0 : '40%' }]}
            >
              <Text variant="bodyStrong" color={GRADE_COLORS[result]} {...labelProps}>
                {grade}
              </Text>
              <Text variant="caption" color={colors.textSecondary} align="center" {...labelProps}>
                {interval}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
