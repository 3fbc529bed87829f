import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { PressableScale } from './PressableScale';
import { Text, type TextVariant } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
  variant?: TextVariant;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = colors.textPrimary,
  variant = 'bodyStrong',
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const contentColor = isDisabled ? colors.textDisabled : color;
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={{ left: spacing.md, right: spacing.md }}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant={variant} color={contentColor} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
