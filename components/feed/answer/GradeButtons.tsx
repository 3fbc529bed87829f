import {
  previewIntervals,
  REVIEW_RESULTS,
  type ReviewResult,
  type ReviewState,
} from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text, useIsLargeText } from '@/components/ui';
import { colors, radii, spacing, withOpacity } from '@/constants/theme';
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

export function GradeButtons({ reviewState, onGrade }: Props): ReactElement {
  const { t } = useTranslation();
  const { reviewPace } = useCurrentUser();
  const now = useServices().clock.now();
  const isSingleRow = !useIsLargeText();
  const intervals = previewIntervals(reviewState, {
    now: now.getTime(),
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    reviewPace,
  });

  return (
    <View style={styles.container}>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('feed.card.gradeQuestion')}
      </Text>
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
              <Text variant="bodyStrong" color={GRADE_COLORS[result]}>
                {grade}
              </Text>
              <Text variant="caption" color={colors.textSecondary} align="center">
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
  container: { gap: 10 },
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
