import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, shadows, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useIsLargeText } from './useIsLargeText';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Solid fills, which stand out from the charcoal rows that a toast covers. */
const TONES = {
  success: { icon: 'checkCircle', color: colors.success },
  error: { icon: 'error', color: colors.danger },
} as const;
/** Keeps the toast above a control at the bottom, whose height can double with large text. */
const CONTROL_CLEARANCE = sizes.control + spacing.md;

interface Props {
  content: ToastContent;
  /** The measured height of the focused screen's footer, including the bottom inset. */
  footerHeight: number;
  onDismiss: () => void;
}

export function Toast({ content, footerHeight, onDismiss }: Props): ReactElement {
  const { message, tone, action } = content;
  const backgroundColor = tone ? TONES[tone].color : colors.textPrimary;
  const clearance = useIsLargeText() ? 2 * CONTROL_CLEARANCE : CONTROL_CLEARANCE;
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const bottom = Math.max(bottomInset + clearance, footerHeight + spacing.xs);
  const visibleFraction = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibleFraction.get(),
    transform: [{ translateY: (1 - visibleFraction.get()) * spacing.lg }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    visibleFraction.set(withTiming(1, { duration: motion.transitionMilliseconds }));
  }, [content, visibleFraction]);

  return (
    <View
      testID="toast"
      style={[styles.container, action ? styles.interactive : styles.inert, { bottom }]}
    >
      <KeyboardStickyView style={styles.sticky}>
        <Animated.View role="alert" style={[styles.toast, { backgroundColor }, animatedStyle]}>
          {tone && <Icon name={TONES[tone].icon} color={colors.onPrimary} />}
          <Text color={colors.onPrimary} style={styles.message}>
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              color={colors.onPrimary}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
  },
  sticky: { maxWidth: '100%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    boxShadow: shadows.floating,
  },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13 },
});
