import { useCallback } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

export const PAGE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Above the touch slop of a scroll view, so that overflowing card text takes a drag first. */
const ACTIVATION_DISTANCE = 18;
const SLOW_RELEASE_VELOCITY = 150;
const SLOW_TURN_FRACTION = 0.25;

interface Options {
  scrollOffset: SharedValue<number>;
  pageHeight: number;
  slotCount: number;
  onSettle: (index: number) => void;
}

/**
 * Overrides the carousel's snapping in two cases: a slow drag past a quarter of the page turns it,
 * where the carousel would snap back, and a cancelled drag never does.
 */
export function usePagerGesture({
  scrollOffset,
  pageHeight,
  slotCount,
  onSettle,
}: Options): (gesture: CarouselPanGesture) => void {
  const startIndex = useSharedValue(0);

  return useCallback(
    (gesture) => {
      const snapToIndex = (index: number): void => {
        'worklet';
        const validIndex = Math.max(0, Math.min(index, slotCount - 1));
        scrollOffset.set(
          withTiming(-validIndex * pageHeight, PAGE_TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(onSettle, validIndex);
          }),
        );
      };

      gesture.activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
      gesture.onStart(() => {
        'worklet';
        startIndex.set(Math.round(-scrollOffset.get() / pageHeight));
      });
      gesture.onEnd(({ translationY, velocityY }, isCompleted) => {
        'worklet';
        const isSlow = Math.abs(velocityY) < SLOW_RELEASE_VELOCITY;
        const isFar = Math.abs(translationY) > pageHeight * SLOW_TURN_FRACTION;
        if (!isCompleted) snapToIndex(startIndex.get());
        else if (isSlow && isFar) snapToIndex(startIndex.get() - Math.sign(translationY));
      });
    },
    [onSettle, pageHeight, scrollOffset, slotCount, startIndex],
  );
}
