import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Panel, Text, type IconName } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

interface Props {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

export function ImportHero({ icon, color, title, message }: Props): ReactElement {
  return (
    <Panel tint={color} style={styles.panel}>
      <IconTile icon={icon} color={color} size={56} />
      <Text variant="heading" role="heading" isUserContent>
        {title}
      </Text>
      <Text color={colors.textSecondary}>{message}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm, padding: spacing.xl } });
