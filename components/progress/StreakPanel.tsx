import { STREAK_REVIEW_COUNT, type DailySummary, type ProgressSummary } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider, Panel, StatRow, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

import { formatStudyTime } from './format-progress';
import { StreakCalendar } from './StreakCalendar';

interface Props {
  summary: ProgressSummary;
  dailySummaries: DailySummary[];
}

export function StreakPanel({ summary, dailySummaries }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel style={styles.panel}>
      <StreakCalendar dailySummaries={dailySummaries} today={summary.today} />
      <Text variant="micro" color={colors.textSecondary} align="center">
        {t('progress.streak.legend', { count: STREAK_REVIEW_COUNT })}
      </Text>
      <Divider />
      <StatRow
        stats={[
          { value: summary.streakDays, label: t('progress.streak.current'), color: colors.accent },
          { value: summary.longestStreakDays, label: t('progress.streak.longest') },
          { value: formatStudyTime(summary.studyMs), label: t('progress.streak.studied') },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
