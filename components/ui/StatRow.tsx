import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  stats: readonly { value: string | number; label: string; color?: string }[];
}

export function StatRow({ stats }: Props): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {stats.map(({ value, label, color }, index) => (
        <View key={index} accessible style={isStacked ? styles.stackedStat : styles.stat}>
          <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value.toLocaleString()}
          </Text>
          <Text
            variant="caption"
            color={colors.textSecondary}
            align={isStacked ? 'left' : 'center'}
            numberOfLines={2}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  stat: { flex: 1, alignItems: 'center', gap: 2 },
  stack: { gap: spacing.sm },
  stackedStat: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
