import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/constants/theme';

import { ProgressRing } from './ProgressRing';

interface Props {
  size?: number;
  color?: string;
}

/** A motionless spinner reads as a frozen app, so it also turns with reduced motion. */
const ROTATION_TIMING = { duration: 900, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function Spinner({ size = 22, color = colors.textPrimary }: Props): ReactElement {
  const degrees = useSharedValue(0);
  useEffect(() => {
    const rotation = withTiming(360, ROTATION_TIMING);
    degrees.set(withRepeat(rotation, -1, false, undefined, ReduceMotion.Never));
  }, [degrees]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, animatedStyle]}>
      <ProgressRing progress={0.7} size={size} strokeWidth={size / 8} color={color} />
    </Animated.View>
  );
}
