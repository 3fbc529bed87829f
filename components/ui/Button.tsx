import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const VARIANT_COLORS = {
  primary: { background: colors.primary, content: colors.onPrimary },
  secondary: { background: withOpacity(colors.primary, 0.09), content: colors.textPrimary },
  danger: { background: withOpacity(colors.danger, 0.14), content: colors.danger },
};
const DISABLED_COLORS = { background: colors.overlay, content: colors.textDisabled };
const SMALL_HEIGHT = 36;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  /** Omitted with large text, where the label needs the width. */
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { background, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isLargeText = useIsLargeText();
  const isSmall = size === 'small';
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isSmall ? (sizes.touchTarget - SMALL_HEIGHT) / 2 : 0}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: background }, style]}
    >
      {/* The label keeps its space while busy, so that the button does not change width. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && !isLargeText && <Icon name={icon} size={isSmall ? 16 : 20} color={content} />}
        <Text
          variant={isSmall ? 'captionStrong' : 'bodyStrong'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <View style={[StyleSheet.absoluteFill, styles.button]}>
          <Spinner size={isSmall ? 16 : 22} color={content} />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  regular: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  small: {
    minHeight: SMALL_HEIGHT,
    borderRadius: radii.pill,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
