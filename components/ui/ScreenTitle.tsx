import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { FittedTitle } from './FittedTitle';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function ScreenTitle({ title, subtitle, action }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <FittedTitle variant="title" role="heading">
          {title}
        </FittedTitle>
        {subtitle !== undefined && <Text color={colors.textSecondary}>{subtitle}</Text>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
