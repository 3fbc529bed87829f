import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const VARIANT_COLORS = {
  surface: { background: colors.surface, content: colors.textPrimary },
  primary: { background: colors.primary, content: colors.onPrimary },
  plain: { background: colors.transparent, content: colors.textSecondary },
};

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  color?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  size = sizes.touchTarget,
  color = VARIANT_COLORS[variant].content,
  isBusy = false,
  isDisabled = false,
}: Props): ReactElement {
  const iconSize = Math.round(size / 2);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        shape,
        { backgroundColor: VARIANT_COLORS[variant].background },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <Spinner size={iconSize} color={color} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
