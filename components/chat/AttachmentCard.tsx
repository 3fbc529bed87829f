import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Panel, Text, useIsLargeText, type IconName } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

interface Props {
  icon: IconName;
  /** Without it the card is grey. */
  color?: string;
  title: string;
  subtitle: string;
  action?: { label: string; onPress: () => void; isPrimary?: boolean };
}

/** The bubble of a deck share or a live session note. */
export function AttachmentCard({ icon, color, title, subtitle, action }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Panel tint={color} style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <IconTile icon={icon} color={color ?? colors.textSecondary} />}
        <View style={styles.text}>
          <Text variant="bodyStrong" isUserContent>
            {title}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {subtitle}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          label={action.label}
          variant={action.isPrimary ? 'primary' : 'secondary'}
          size="small"
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { width: 250, maxWidth: '100%', gap: spacing.md, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  action: { alignSelf: 'stretch' },
});
