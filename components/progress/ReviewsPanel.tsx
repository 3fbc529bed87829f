import { calculateAccuracy, type LocalDate, type ProgressSummary } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, Text, useIsLargeText } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

import { AccuracyTrend } from './AccuracyTrend';
import { formatAccuracy, formatCalendarDate, formatStudyTime } from './format-progress';
import { ReviewsChart } from './ReviewsChart';

/** The figures above the chart are those of the 30 days, or of the selected day. */
export function ReviewsPanel({ summary }: { summary: ProgressSummary }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const day = summary.recentDays.find(({ date }) => date === selectedDate);
  const hint = t(
    summary.recentReviewCount > 0 ? 'progress.reviews.hint' : 'progress.reviews.empty',
  );

  return (
    <Panel style={styles.panel}>
      <View aria-live="polite" style={[styles.figures, !isLargeText && styles.figureRow]}>
        <View accessible style={[styles.figure, !isLargeText && styles.leadingFigure]}>
          <Text variant="label">
            {day
              ? t('progress.reviews.dayTitle', { date: formatCalendarDate(day.date, 'EEE d MMM') })
              : t('progress.reviews.title')}
          </Text>
          <Text variant="title">
            {(day?.reviewCount ?? summary.recentReviewCount).toLocaleString()}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {day
              ? t('progress.reviews.dayDetails', {
                  xp: day.xp,
                  duration: formatStudyTime(day.studyMs),
                })
              : hint}
          </Text>
        </View>
        <View accessible style={[styles.figure, !isLargeText && styles.trailingFigure]}>
          <Text variant="label">{t('progress.reviews.accuracy')}</Text>
          <Text variant="title">
            {formatAccuracy(day ? calculateAccuracy(day) : summary.accuracy)}
          </Text>
          {!day && <AccuracyTrend summary={summary} />}
        </View>
      </View>
      <ReviewsChart
        days={summary.recentDays}
        selectedDate={day?.date ?? null}
        onSelectDate={setSelectedDate}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  figures: { gap: spacing.sm },
  figureRow: { flexDirection: 'row' },
  figure: { gap: 2 },
  leadingFigure: { flex: 1 },
  trailingFigure: { maxWidth: '50%', alignItems: 'flex-end' },
});
