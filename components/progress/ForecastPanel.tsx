import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, SectionHeader, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import type { DueForecastDay } from '@/lib/progress-data';

import { formatCalendarDate } from './format-progress';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
/** The scale has a floor, so that a single card does not draw a full bar. */
const MIN_SCALE_COUNT = 10;

function ForecastBar({ day, maxCount }: { day: DueForecastDay; maxCount: number }): ReactElement {
  const { t } = useTranslation();
  const { date, dueCount } = day;
  const label = t('progress.forecast.dayLabel', {
    day: formatCalendarDate(date, 'EEEE'),
    count: dueCount,
  });
  const height = MIN_BAR_HEIGHT + (dueCount / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const backgroundColor = dueCount > 0 ? colors.info : colors.track;

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <Text
        variant="microStrong"
        color={dueCount > 0 ? colors.textPrimary : colors.textSecondary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {dueCount.toLocaleString()}
      </Text>
      <View style={[styles.bar, { height, backgroundColor }]} />
      <Text
        variant="micro"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatCalendarDate(date, 'EEE')}
      </Text>
    </View>
  );
}

interface Props {
  days: DueForecastDay[];
  dueTodayCount: number;
}

export function ForecastPanel({ days, dueTodayCount }: Props): ReactElement {
  const { t } = useTranslation();
  const maxCount = Math.max(MIN_SCALE_COUNT, ...days.map((day) => day.dueCount));
  const dueToday = (
    <Text variant="captionStrong">{t('progress.forecast.dueToday', { count: dueTodayCount })}</Text>
  );

  return (
    <Panel style={styles.panel}>
      <SectionHeader
        title={t('progress.forecast.title')}
        trailing={dueTodayCount > 0 && dueToday}
      />
      {dueTodayCount === 0 && days.every((day) => day.dueCount === 0) && (
        <Text color={colors.textSecondary}>{t('progress.forecast.empty')}</Text>
      )}
      <View style={styles.bars}>
        {days.map((day) => (
          <ForecastBar key={day.date} day={day} maxCount={maxCount} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  bar: { width: '100%', maxWidth: 48, borderRadius: spacing.sm },
});
