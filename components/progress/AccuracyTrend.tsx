import type { ProgressSummary } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

import { toPercent } from './format-progress';

/** Compares the last 30 days with the 30 before. Renders nothing unless both have reviews. */
export function AccuracyTrend({ summary }: { summary: ProgressSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (summary.accuracy === null || summary.previousAccuracy === null) return null;

  const change = toPercent(summary.accuracy) - toPercent(summary.previousAccuracy);
  const color = change > 0 ? colors.success : colors.textSecondary;
  const changeKey = change > 0 ? 'progress.reviews.trendUp' : 'progress.reviews.trendDown';
  const trend =
    change === 0 ? t('progress.reviews.trendSteady') : t(changeKey, { count: Math.abs(change) });

  return (
    <View role="img" aria-label={t('progress.reviews.trendLabel', { trend })} style={styles.trend}>
      {change !== 0 && <Icon name={change > 0 ? 'arrowUp' : 'arrowDown'} size={14} color={color} />}
      <Text variant="caption" color={color} align="right" style={styles.text}>
        {trend}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
