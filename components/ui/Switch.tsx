import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';

import { PressableScale } from './PressableScale';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = spacing.xs;
const TRACK_COLORS = [colors.textDisabled, colors.success];
const THUMB_COLORS = [colors.textPrimary, colors.onPrimary];

interface Props {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
}

export function Switch({ value, onValueChange, accessibilityLabel }: Props): ReactElement {
  const onFraction = useDerivedValue(() => withSpring(value ? 1 : 0, motion.spring));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(onFraction.get(), [0, 1], TRACK_COLORS),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(onFraction.get(), [0, 1], THUMB_COLORS),
    transform: [{ translateX: onFraction.get() * THUMB_TRAVEL }],
  }));

  return (
    <PressableScale
      accessibilityRole="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
