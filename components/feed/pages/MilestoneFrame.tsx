import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { ConfettiBurst, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/feed/haptics';

import { CardFrame } from '../card/CardFrame';
import { CardScrollView } from '../card/CardScrollView';
import { PageFocusTarget } from '../PageFocusTarget';

interface Props {
  color: string;
  isCurrent: boolean;
  /** Springs to its full size when the page arrives. */
  emblem: ReactNode;
  /** Read first by a screen reader. */
  headline: ReactNode;
  children?: ReactNode;
  footnote: string;
}

const RESTING_SCALE = 0.7;
const EMBLEM_SPRING = { damping: 9, stiffness: 160, mass: 0.8 };

export function MilestoneFrame({
  color,
  isCurrent,
  emblem,
  headline,
  children,
  footnote,
}: Props): ReactElement {
  const scale = useSharedValue(RESTING_SCALE);
  const emblemStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isCurrent) return;
    scale.set(withSpring(1, EMBLEM_SPRING));
    playHaptic('success');
  }, [isCurrent, scale]);

  return (
    <CardFrame glowColor={color}>
      <CardScrollView>
        <View style={styles.center}>
          <View>
            {isCurrent && <ConfettiBurst />}
            <Animated.View style={emblemStyle}>{emblem}</Animated.View>
          </View>
          <PageFocusTarget isCurrent={isCurrent} style={styles.headline}>
            {headline}
          </PageFocusTarget>
          {children}
        </View>
        <Text color={colors.textSecondary} align="center">
          {footnote}
        </Text>
      </CardScrollView>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.md,
  },
  headline: { alignItems: 'center', gap: spacing.xs },
});
