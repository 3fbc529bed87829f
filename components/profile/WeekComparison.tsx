import { sumStudyTotals, type DailySummary } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '@/components/progress/format-progress';
import { getAvatarColor, Panel, SkeletonChart, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useOwnWeekDays } from '@/hooks/people/useOwnWeekDays';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { Schemas } from '@/services/api/types';

const CHART_HEIGHT = 84;
const EMPTY_BAR_HEIGHT = 4;

function XpBar({ fraction, color }: { fraction: number; color: string }): ReactElement {
  const height = Math.max(EMPTY_BAR_HEIGHT, fraction * CHART_HEIGHT);
  return (
    <View style={[styles.bar, { height, backgroundColor: fraction > 0 ? color : colors.track }]} />
  );
}

interface Props {
  person: Schemas['Person'];
  /** Monday to Sunday, in the person's own dates. */
  weekDays: DailySummary[];
}

export function WeekComparison({ person, weekDays }: Props): ReactElement {
  const { t } = useTranslation();
  const ownWeekDays = useOwnWeekDays();
  const { isInitialSyncComplete } = useSyncStatus();
  if (!isInitialSyncComplete) return <SkeletonChart height={168} />;

  const name = person.displayName;
  const color = getAvatarColor(person.id);
  const maxXp = Math.max(1, ...[...weekDays, ...ownWeekDays].map((day) => day.xp));

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Text variant="label" role="heading" style={styles.title}>
          {t('profile.week.title')}
        </Text>
        <Text variant="captionStrong" color={color}>
          {t('profile.week.total', { name, xp: sumStudyTotals(weekDays).xp })}
        </Text>
        <Text variant="captionStrong">
          {t('profile.week.total', { name: t('common.you'), xp: sumStudyTotals(ownWeekDays).xp })}
        </Text>
      </View>
      <View style={styles.days}>
        {weekDays.map(({ date, xp }, index) => {
          const ownXp = ownWeekDays[index]?.xp ?? 0;
          const day = formatCalendarDate(date, 'EEEE');
          const label = t('profile.week.dayLabel', { day, name, xp, ownXp });
          return (
            <View key={date} accessible role="img" accessibilityLabel={label} style={styles.day}>
              <View style={styles.bars}>
                <XpBar fraction={xp / maxXp} color={color} />
                <XpBar fraction={ownXp / maxXp} color={colors.textPrimary} />
              </View>
              <Text variant="micro" color={colors.textSecondary} align="center">
                {formatCalendarDate(date, 'EEEEE')}
              </Text>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  days: { flexDirection: 'row' },
  day: { flex: 1, gap: spacing.sm },
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: '28%', maxWidth: 20, borderRadius: spacing.xs },
});
