import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';

interface Props {
  deckTitle: string;
  color: string;
  caption?: string;
  trailing?: ReactNode;
}

export function CardHeader({ deckTitle, color, caption, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View accessible style={styles.labels}>
        <Tag label={deckTitle} color={color} />
        {caption !== undefined && (
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  labels: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  caption: { flexShrink: 0, maxWidth: '55%' },
});
