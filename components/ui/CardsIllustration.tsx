import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { colors, deckColors } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';

const VIEW_BOX = { width: 280, height: 196 };
const CARD = { width: 124, height: 168, rx: 24 };
const TEXT_LINE_WIDTHS = [92, 92, 55];
/** Stacked translucent outlines approximate a blur, which SVG filters render slowly on Android. */
const SHADOW_SPREADS = [2, 4, 6, 8, 10, 12, 14];

function IllustratedCard({ color, transform }: { color: string; transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect {...CARD} fill={color} />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={16}
          y={104 + index * 18}
          width={width}
          height={12}
          rx={6}
          fill={colors.onPrimary}
          opacity={0.15}
        />
      ))}
    </G>
  );
}

interface Props {
  icon?: IconName;
  width?: number;
  /** Colours the front card and turns the other two grey, for a failure. */
  alertColor?: string;
}

/** Three fanned cards, with `icon` on the front one. */
export function CardsIllustration({ icon = 'bolt', width = 280, alertColor }: Props): ReactElement {
  const scale = width / VIEW_BOX.width;
  const [leftColor, frontColor, rightColor] = alertColor
    ? [colors.border, alertColor, colors.border]
    : [deckColors.violet, deckColors.mint, deckColors.blue];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <IllustratedCard color={leftColor} transform="translate(22 15) rotate(-15 62 84)" />
        <IllustratedCard color={rightColor} transform="translate(134 13) rotate(14 62 84)" />
        {SHADOW_SPREADS.map((spread) => (
          <Rect
            key={spread}
            x={78 - spread}
            y={16}
            width={CARD.width + spread * 2}
            height={CARD.height - 16 + spread}
            rx={CARD.rx + spread}
            fill={colors.background}
            opacity={0.04}
          />
        ))}
        <IllustratedCard color={frontColor} transform="translate(78 0)" />
      </Svg>
      <View style={[styles.icon, { left: 92 * scale, top: 15 * scale }]}>
        <Icon name={icon} size={Math.round(44 * scale)} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  icon: { position: 'absolute' },
});
