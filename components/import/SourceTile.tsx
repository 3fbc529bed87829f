import type { SourceKind } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Panel, PressableScale, Text, useIsShortWindow } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, sourceKindColors, spacing } from '@/constants/theme';

interface Props {
  kind: SourceKind;
  onPress: (kind: SourceKind) => void;
}

export function SourceTile({ kind, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const title = t(`import.kinds.${kind}.title`);
  const hint = t(`import.kinds.${kind}.hint`);
  return (
    <PressableScale
      accessibilityLabel={`${title}. ${hint}`}
      onPress={() => onPress(kind)}
      style={styles.tile}
    >
      <Panel
        tint={sourceKindColors[kind]}
        style={[styles.panel, isShortWindow && styles.compactPanel]}
      >
        <Icon name={kind} size={isShortWindow ? 28 : 36} color={sourceKindColors[kind]} />
        <View style={styles.text}>
          <Text
            variant={isShortWindow ? 'subheading' : 'heading'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {hint}
          </Text>
        </View>
      </Panel>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  panel: { flexGrow: 1, minHeight: 156, justifyContent: 'space-between' },
  compactPanel: { minHeight: 0, padding: spacing.md },
  text: { gap: 2, marginTop: spacing.md },
});
