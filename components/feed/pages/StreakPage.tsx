import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENT_RULES,
  getWeekBounds,
  listLocalDates,
  type AchievementCode,
} from '@riffle/domain';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '@/components/progress/format-progress';
import { Flame, Icon, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useQualifyingDates } from '@/hooks/feed/useQualifyingDates';
import { useToday } from '@/hooks/sync/useToday';

import { MilestoneFrame } from './MilestoneFrame';
import { useEmblemSize } from './useEmblemSize';

function findNextStreakAchievement(streakDays: number): AchievementCode | undefined {
  return ACHIEVEMENT_CODES.find((code) => {
    const { statistic, target } = ACHIEVEMENT_RULES[code];
    return statistic === 'longestStreakDays' && target > streakDays;
  });
}

function StreakWeek(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { firstDate } = getWeekBounds(today);
  const qualifyingDates = useQualifyingDates(firstDate);

  return (
    <View style={styles.week}>
      {listLocalDates(firstDate, daysInWeek).map((date) => {
        const hasQualified = qualifyingDates.includes(date);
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
  const nextCode = findNextStreakAchievement(streakDays);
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
