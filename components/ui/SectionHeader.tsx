import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  actionLabel?: string;
  actionAccessibilityLabel?: string;
  onAction?: () => void;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  actionLabel,
  actionAccessibilityLabel,
  onAction,
  trailing,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {actionLabel !== undefined && onAction && (
        <TextButton
          label={actionLabel}
          accessibilityLabel={actionAccessibilityLabel}
          variant="captionStrong"
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The touch target extends into the gaps around the header instead of making it taller.
  action: { marginVertical: -spacing.md },
});
