import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { ProgressRing } from './ProgressRing';

const HEXAGON_PATH =
  'M45 2.9a10 10 0 0 1 10 0l33.3 19.2a10 10 0 0 1 5 8.7v38.4a10 10 0 0 1-5 8.7L55 97.1a10 10 0 0 1-10 0L11.7 77.9a10 10 0 0 1-5-8.7V30.8a10 10 0 0 1 5-8.7z';

interface Props {
  icon: IconName;
  color: string;
  isUnlocked: boolean;
  /** From 0 to 1, drawn as a ring while the achievement is locked. */
  progress?: number;
  size?: number;
}

export function AchievementBadge({
  icon,
  color,
  isUnlocked,
  progress = 0,
  size = 60,
}: Props): ReactElement {
  const gradientId = useId();
  const iconSize = Math.round(size * 0.46);

  if (!isUnlocked) {
    return (
      <ProgressRing progress={progress} size={size} strokeWidth={3} color={colors.textSecondary}>
        <Icon name={icon} size={iconSize} color={colors.textDisabled} />
      </ProgressRing>
    );
  }
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <LinearGradient id={gradientId} x1={0.3} y1={0} x2={0.7} y2={1}>
              <Stop offset={0.2} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0.62} />
            </LinearGradient>
          </Defs>
          <Path d={HEXAGON_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Icon name={icon} size={iconSize} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
