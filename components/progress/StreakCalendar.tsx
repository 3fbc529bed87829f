import { selectDailySummaries, type DailySummary, type LocalDate } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { addCalendarMonths, getCalendarMonth, listCalendarWeeks } from '@/lib/calendar-grid';

import { CalendarWeek } from './CalendarWeek';
import { formatCalendarDate } from './format-progress';

interface Props {
  dailySummaries: DailySummary[];
  today: LocalDate;
}

/** Pages from the current month back to the first one with a review. */
export function StreakCalendar({ dailySummaries, today }: Props): ReactElement {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addCalendarMonths(getCalendarMonth(today), monthOffset);
  const firstMonth = getCalendarMonth(dailySummaries[0]?.date ?? today);
  const weeks = listCalendarWeeks(month);

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevronLeft"
          variant="plain"
          color={colors.textPrimary}
          accessibilityLabel={t('progress.streak.previousMonth')}
          isDisabled={month <= firstMonth}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text
          variant="heading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          role="heading"
          align="center"
          style={styles.cell}
        >
          {formatCalendarDate(`${month}-01`, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevronRight"
          variant="plain"
          color={colors.textPrimary}
          accessibilityLabel={t('progress.streak.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="label" align="center" style={styles.cell}>
            {formatCalendarDate(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <CalendarWeek
          key={dates[0]}
          days={selectDailySummaries(dailySummaries, dates)}
          today={today}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm, marginBottom: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  cell: { flex: 1 },
});
