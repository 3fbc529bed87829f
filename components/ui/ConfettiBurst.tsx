import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { deckColors } from '@/constants/theme';

const PIECE_COUNT = 24;
const PIECE_COLORS = Object.values(deckColors);
/** Consecutive pieces fly different distances, so that they do not form a circle. */
const PIECE_DISTANCES = [150, 105, 170, 125, 140];
const FALL_DISTANCE = 36;
const BURST_TIMING = { duration: 1_600, easing: Easing.out(Easing.cubic) };

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = PIECE_DISTANCES[index % PIECE_DISTANCES.length] ?? 0;
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  const flightStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * fraction },
        { translateY: Math.sin(angle) * distance * fraction + FALL_DISTANCE * fraction ** 4 },
        { rotate: `${distance * 3 * fraction + index * 40}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor }, flightStyle]} />;
}

/** Bursts once from the centre of its parent. With reduced motion it ends before it is seen. */
export function ConfettiBurst(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST_TIMING)), [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 12, borderRadius: 2 },
});
