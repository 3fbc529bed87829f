import { DECK_COLORS } from '@riffle/domain';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, deckColors } from '@/constants/theme';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

interface Props {
  name: string;
  /** Selects the colour. Pass the user's id, so that it is the same on every screen. */
  colorSeed: string;
  imageSource?: ImageSource | null;
  /** The outer diameter, including the ring. */
  size?: number;
  /** Draws a ring around the avatar, filled from 0 to 1. */
  ringProgress?: number;
}

export function getAvatarColor(colorSeed: string): string {
  const codeSum = [...colorSeed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return deckColors[DECK_COLORS[codeSum % DECK_COLORS.length] ?? 'mint'];
}

function AvatarDisc({ name, colorSeed, imageSource, size = 40 }: Props): ReactElement {
  const [initial = ''] = name.trim();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.disc, shape, { backgroundColor: getAvatarColor(colorSeed) }]}>
      <Text
        variant="heading"
        color={colors.onPrimary}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.52 }}
      >
        {initial.toUpperCase()}
      </Text>
      {imageSource && <Image source={imageSource} style={StyleSheet.absoluteFill} alt="" />}
    </View>
  );
}

export function Avatar({ ringProgress, size = 40, ...discProps }: Props): ReactElement {
  if (ringProgress === undefined) return <AvatarDisc {...discProps} size={size} />;

  const strokeWidth = size > 72 ? 4 : 3;
  return (
    <ProgressRing progress={ringProgress} size={size} strokeWidth={strokeWidth}>
      <AvatarDisc {...discProps} size={size - strokeWidth * 4} />
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
