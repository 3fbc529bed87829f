import { ACHIEVEMENT_RULES, findNextStreakAchievement, STREAK_REVIEW_COUNT } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '@/components/progress/format-progress';
import { Flame, Icon, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useOwnWeekDays } from '@/hooks/people/useOwnWeekDays';
import { useStudyTotals } from '@/hooks/sync/useStudyTotals';
import { useToday } from '@/hooks/sync/useToday';

import { MilestoneFrame } from './MilestoneFrame';
import { useEmblemSize } from './useEmblemSize';

function StreakWeek(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const weekDays = useOwnWeekDays();

  return (
    <View style={styles.week}>
      {weekDays.map(({ date, reviewCount }) => {
        const hasQualified = reviewCount >= STREAK_REVIEW_COUNT;
        const day = formatCalendarDate(date, 'EEEE');
        const qualifiedStyle = date === today ? styles.today : styles.qualified;
        return (
          <View
            key={date}
            accessible
            role="img"
            accessibilityLabel={hasQualified ? t('feed.streakPage.studiedDay', { day }) : day}
            style={styles.day}
          >
            <Text
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {day[0]}
            </Text>
            <View style={[styles.marker, hasQualified && qualifiedStyle]}>
              {hasQualified && <Icon name="check" size={18} color={colors.onPrimary} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function StreakPage({
  streakDays,
  isCurrent,
}: {
  streakDays: number;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const emblemSize = useEmblemSize();
  const longestStreakDays = useStudyTotals().data?.longestStreakDays ?? streakDays;
  const nextCode = findNextStreakAchievement(longestStreakDays);
  const footnote = nextCode
    ? t('feed.streakPage.nextBadge', {
        count: ACHIEVEMENT_RULES[nextCode].target - streakDays,
        badge: t(`achievements.${nextCode}.title`),
      })
    : t('feed.streakPage.keepItUp');

  return (
    <MilestoneFrame
      color={colors.accent}
      isCurrent={isCurrent}
      emblem={<Flame size={emblemSize} color={colors.accent} />}
      headline={
        <>
          <Text variant="giant">{streakDays}</Text>
          <Text variant="heading">{t('feed.streakPage.caption')}</Text>
        </>
      }
      footnote={footnote}
    >
      <StreakWeek />
    </MilestoneFrame>
  );
}

const styles = StyleSheet.create({
  week: {
    width: '100%',
    maxWidth: 290,
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  marker: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  qualified: { backgroundColor: colors.accent },
  today: { backgroundColor: colors.primary },
});
