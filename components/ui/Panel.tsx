import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing, withOpacity } from '@/constants/theme';

interface Props extends ViewProps {
  /** A `#RRGGBB` colour that fades from the top edge into the surface. */
  tint?: string;
  radius?: number;
}

/** Endpoints in the unit square, which give about 165° on a typical panel. */
const TINT_START = { x: 0.43, y: 0 };
const TINT_END = { x: 0.57, y: 1 };

export function Panel({
  tint,
  radius = radii.panel,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <View {...viewProps} style={[styles.panel, { borderRadius: radius }, style]}>
      {tint !== undefined && (
        <LinearGradient
          colors={[withOpacity(tint, 0.22), withOpacity(tint, 0.04), withOpacity(tint, 0)]}
          locations={[0, 0.45, 0.7]}
          start={TINT_START}
          end={TINT_END}
          style={styles.tint}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
