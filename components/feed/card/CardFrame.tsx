import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glow, Panel, useIsLargeWindow } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

interface Props {
  /** Tints the card from its top edge. */
  color?: string;
  /** Lights the card from its centre. */
  glowColor?: string;
  header?: ReactNode;
  children: ReactNode;
}

/** The surface of a study card. It fills its parent; wrap the content in `CardScrollView`. */
export function CardFrame({ color, glowColor, header, children }: Props): ReactElement {
  const isLargeWindow = useIsLargeWindow();
  return (
    <Panel
      tint={color}
      radius={radii.card}
      style={[styles.frame, isLargeWindow && styles.largeFrame]}
    >
      {glowColor !== undefined && <Glow color={glowColor} />}
      {header}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: 0 },
  largeFrame: { padding: spacing.xl },
});
