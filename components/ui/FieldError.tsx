import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, typography } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useToastControls } from './ToastProvider';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const { dismissToastWithoutAction } = useToastControls();

  // The toast of an earlier action could cover the error or contradict it.
  useEffect(() => {
    if (message) dismissToastWithoutAction();
  }, [dismissToastWithoutAction, message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="error" size={typography.caption.lineHeight * fontScale} color={colors.danger} />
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
