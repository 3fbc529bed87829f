import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import { clampProgress, getProgressAccessibilityProps } from './progress';

interface Props {
  /** From 0 to 1. */
  progress: number;
  color?: string;
  height?: number;
  accessibilityLabel?: string;
}

/** Fills the width of its parent. */
export function ProgressBar({
  progress,
  color = colors.accent,
  height = 6,
  accessibilityLabel,
}: Props): ReactElement {
  const { hasNativeAnimationDriver } = useServices();
  const isMotionReduced = useReducedMotion();
  return (
    <View {...getProgressAccessibilityProps(progress, accessibilityLabel)}>
      <Bar
        progress={clampProgress(progress)}
        width={null}
        height={height}
        color={color}
        unfilledColor={colors.track}
        borderWidth={0}
        borderRadius={height / 2}
        animated={!isMotionReduced}
        useNativeDriver={hasNativeAnimationDriver}
      />
    </View>
  );
}
