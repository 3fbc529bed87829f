import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, withOpacity } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';

interface Props {
  icon: IconName;
  color?: string;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  color = colors.textPrimary,
  size = 44,
  isRound = false,
}: Props): ReactElement {
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: withOpacity(color, 0.14) }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
