import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing, withOpacity } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Text } from './Text';

interface Props {
  label: string;
  color?: string;
  icon?: IconName;
  isSolid?: boolean;
  size?: 'regular' | 'small';
}

export function Tag({
  label,
  color = colors.textPrimary,
  icon,
  isSolid = false,
  size = 'regular',
}: Props): ReactElement {
  const contentColor = isSolid ? colors.onPrimary : color;
  const backgroundColor = isSolid ? color : withOpacity(color, 0.12);
  return (
    <View style={[styles.tag, styles[size], { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text
        variant={size === 'small' ? 'microStrong' : 'captionStrong'}
        color={contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
  },
  regular: { minHeight: 30, paddingHorizontal: spacing.md },
  small: { minHeight: 24, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
