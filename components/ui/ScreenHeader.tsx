import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

export interface ScreenHeaderProps {
  navigation?: 'back' | 'close';
  /** Replaces going back as the action of the `navigation` button. */
  onNavigate?: () => void;
  title?: string;
  /** Fills the space between the buttons instead of `title`. */
  headerContent?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({
  navigation,
  onNavigate,
  title,
  headerContent,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {navigation && (
          <IconButton
            icon={navigation}
            accessibilityLabel={t(`common.${navigation}`)}
            onPress={onNavigate ?? goBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {headerContent}
        {title !== undefined && (
          <Text
            variant="optionStrong"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {(Boolean(action) || !headerContent) && <View style={styles.side}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  center: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
