import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, withOpacity } from '@/constants/theme';

interface Props {
  /** The parent's background, as `#RRGGBB`. */
  color: string;
  height?: number;
}

/** Lies above the top edge of its parent, a footer, and fades the content that scrolls under it. */
export function FooterFade({ color, height = spacing.md }: Props): ReactElement {
  return (
    <LinearGradient
      colors={[withOpacity(color, 0), color]}
      style={[styles.fade, { top: -height, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
