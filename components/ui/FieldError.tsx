import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="error" size={18} color={colors.danger} />
      <Text variant="caption" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
