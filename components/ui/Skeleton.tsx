import { useEffect, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { Panel } from './Panel';
import { RowGroup } from './RowGroup';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = radii.control, style }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[styles.skeleton, { width, height, borderRadius: radius }, style, animatedStyle]}
    />
  );
}

function SkeletonLines(): ReactElement {
  return (
    <>
      <Skeleton width="62%" height={14} />
      <Skeleton width="38%" height={12} />
    </>
  );
}

/** A panel with an icon tile at its top and two lines of text at its bottom. */
export function SkeletonPanel({
  height,
  radius,
}: {
  height: number;
  radius?: number;
}): ReactElement {
  return (
    <Panel radius={radius} style={[styles.panel, { height }]}>
      <Skeleton width={44} height={44} style={styles.panelTile} />
      <SkeletonLines />
    </Panel>
  );
}

const BAR_HEIGHTS = ['45%', '70%', '55%', '90%', '65%', '100%', '80%'] as const;

interface SkeletonChartProps {
  height: number;
  barHeights?: readonly DimensionValue[];
}

/** A panel with two lines of text above a bar chart. */
export function SkeletonChart({
  height,
  barHeights = BAR_HEIGHTS,
}: SkeletonChartProps): ReactElement {
  return (
    <Panel style={[styles.panel, { height }]}>
      <SkeletonLines />
      <View style={styles.bars}>
        {barHeights.map((barHeight, index) => (
          <Skeleton key={index} height={barHeight} radius={spacing.sm} style={styles.bar} />
        ))}
      </View>
    </Panel>
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <SkeletonLines />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { backgroundColor: colors.overlay },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  panel: { gap: spacing.sm },
  panelTile: { marginBottom: 'auto' },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  bar: { flex: 1 },
});
