import { STREAK_REVIEW_COUNT, type DailySummary, type LocalDate } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, spacing, withOpacity } from '@/constants/theme';

import { formatCalendarDate, formatDayLabel } from './format-progress';

const CHART_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;
/** With fewer days of reviews, every day gets a track, so that the chart keeps its shape. */
const MIN_DAY_COUNT_WITHOUT_TRACKS = 10;

interface Props {
  /** Oldest first, ending with today. */
  days: DailySummary[];
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
}

function getBarColor(day: DailySummary, isToday: boolean, selectedDate: LocalDate | null): string {
  if (day.date === selectedDate) return isToday ? colors.accent : colors.primary;
  const color = isToday ? colors.accent : colors.textPrimary;
  if (selectedDate !== null || (day.reviewCount === 0 && !isToday)) return withOpacity(color, 0.3);
  return isToday ? color : withOpacity(color, 0.8);
}

export function ReviewsChart({ days, selectedDate, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation();
  // The scale has a floor, so that a first review does not draw a full bar.
  const maxCount = Math.max(STREAK_REVIEW_COUNT, ...days.map((day) => day.reviewCount));
  const hasTracks = days.filter((day) => day.reviewCount > 0).length < MIN_DAY_COUNT_WITHOUT_TRACKS;
  const axisLabels = days
    .filter((_, index) => index === 0 || index === Math.floor((days.length - 1) / 2))
    .map((day) => formatCalendarDate(day.date, 'd MMM'));

  return (
    <View style={styles.chart}>
      <View style={styles.bars}>
        {days.map((day, index) => {
          const isSelected = day.date === selectedDate;
          const height =
            MIN_BAR_HEIGHT + (day.reviewCount / maxCount) * (CHART_HEIGHT - MIN_BAR_HEIGHT);
          const backgroundColor = getBarColor(day, index === days.length - 1, selectedDate);
          return (
            <Pressable
              key={day.date}
              role="button"
              aria-label={formatDayLabel(day)}
              onPress={() => onSelectDate(isSelected ? null : day.date)}
              style={styles.column}
            >
              <View style={[styles.track, (hasTracks || isSelected) && styles.visibleTrack]}>
                <View style={[styles.bar, { height, backgroundColor }]} />
              </View>
            </Pressable>
          );
        })}
      </View>
      <View aria-hidden style={styles.axis}>
        {[...axisLabels, t('progress.reviews.today')].map((label) => (
          <Text
            key={label}
            variant="micro"
            color={colors.textSecondary}
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bars: { height: CHART_HEIGHT, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  track: { flex: 1, width: '72%', justifyContent: 'flex-end', borderRadius: 4 },
  visibleTrack: { backgroundColor: withOpacity(colors.primary, 0.04) },
  bar: { borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
