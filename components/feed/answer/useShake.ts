import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-7, 6, -3, 0];
const STEP_TIMING = { duration: 65 };

/** Reanimated skips the animation when the system asks for reduced motion. */
export function useShake(): { shakeStyle: AnimatedStyle<ViewStyle>; startShake: () => void } {
  const offset = useSharedValue(0);
  return {
    shakeStyle: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    startShake: () =>
      offset.set(withSequence(...SHAKE_OFFSETS.map((step) => withTiming(step, STEP_TIMING)))),
  };
}
