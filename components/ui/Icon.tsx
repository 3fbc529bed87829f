import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { materialSymbolFont } from '@/constants/fonts';
import { colors } from '@/constants/theme';

import { ICON_SYMBOLS, type IconName } from './icon-symbols';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

const SYMBOL_WEIGHT = { ios: 'semibold', android: materialSymbolFont } as const;
/** SF Symbols fill their frame, while Material Symbols include a margin. */
const SF_SYMBOL_SCALE = 0.84;

/** A decorative glyph: the enclosing control provides the accessibility label. */
export function Icon({ name, size = 22, color = colors.textPrimary }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Material Symbols are drawn as text, which the system font scale would enlarge past `size`.
  const symbolSize = Platform.OS === 'ios' ? size * SF_SYMBOL_SCALE : size / fontScale;
  const frame = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <SymbolView
        name={ICON_SYMBOLS[name]}
        size={symbolSize}
        tintColor={color}
        weight={SYMBOL_WEIGHT}
        style={Platform.OS !== 'ios' && [styles.frame, frame]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
