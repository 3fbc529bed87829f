import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { clampProgress, getProgressAccessibilityProps } from './progress';

interface Props {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: string;
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size = 44,
  strokeWidth = Math.max(3, size / 11),
  color = colors.accent,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      {...getProgressAccessibilityProps(progress, accessibilityLabel)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
