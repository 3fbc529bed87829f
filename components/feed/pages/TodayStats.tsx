import { calculateAccuracy } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAccuracy } from '@/components/progress/format-progress';
import { Panel, StatRow } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useStudyTotals } from '@/hooks/sync/useStudyTotals';

/** Renders nothing before the first review of the day. */
export function TodayStats(): ReactElement | null {
  const { t } = useTranslation();
  const today = useStudyTotals().data?.today;
  const accuracy = today ? calculateAccuracy(today) : null;
  if (!today || accuracy === null) return null;
  return (
    <Panel radius={20} style={styles.panel}>
      <StatRow
        stats={[
          {
            value: today.reviewCount,
            label: t('feed.summary.cards', { count: today.reviewCount }),
          },
          { value: formatAccuracy(accuracy), label: t('feed.summary.correct') },
          {
            value: `+${today.xp.toLocaleString()}`,
            label: t('feed.summary.xp'),
            color: colors.accent,
          },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md, backgroundColor: colors.overlay },
});
