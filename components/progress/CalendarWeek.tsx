import { STREAK_REVIEW_COUNT, type DailySummary, type LocalDate } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, withOpacity } from '@/constants/theme';

import { formatCalendarDate, formatDayLabel } from './format-progress';

const DAY_SIZE = 36;

function isStreakDay(day: DailySummary | undefined): boolean {
  return day !== undefined && day.reviewCount >= STREAK_REVIEW_COUNT;
}

function getNumberColor(day: DailySummary, isToday: boolean): string {
  if (isStreakDay(day)) return isToday ? colors.onPrimary : colors.accent;
  return isToday || day.reviewCount > 0 ? colors.textPrimary : colors.textSecondary;
}

function DayNumber({ day, isToday }: { day: DailySummary; isToday: boolean }): ReactElement {
  const todayStyle = isStreakDay(day) ? styles.completeToday : styles.incompleteToday;
  return (
    <View style={[styles.number, isToday && todayStyle]}>
      <Text
        variant="captionStrong"
        color={getNumberColor(day, isToday)}
        maxFontSizeMultiplier={1.4}
      >
        {formatCalendarDate(day.date, 'd')}
      </Text>
      {day.reviewCount > 0 && !isStreakDay(day) && !isToday && <View style={styles.dot} />}
    </View>
  );
}

/** Consecutive streak days share one band. A dot marks a day with too few reviews. */
export function CalendarWeek({
  days,
  today,
}: {
  days: DailySummary[];
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.week}>
      {days.map((day, index) => {
        const label = formatDayLabel(day);
        const bandStyle = [
          styles.band,
          !isStreakDay(days[index - 1]) && styles.bandStart,
          !isStreakDay(days[index + 1]) && styles.bandEnd,
        ];
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={
              isStreakDay(day) ? t('progress.streak.streakDayLabel', { day: label }) : label
            }
            aria-hidden={day.date > today}
            style={[styles.day, isStreakDay(day) && bandStyle]}
          >
            <DayNumber day={day} isToday={day.date === today} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  band: { backgroundColor: withOpacity(colors.accent, 0.15) },
  bandStart: { borderTopLeftRadius: DAY_SIZE / 2, borderBottomLeftRadius: DAY_SIZE / 2 },
  bandEnd: { borderTopRightRadius: DAY_SIZE / 2, borderBottomRightRadius: DAY_SIZE / 2 },
  number: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  completeToday: { backgroundColor: colors.accent },
  incompleteToday: { borderWidth: 2, borderColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
});
