import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardsIllustration, Text, useIsLargeText } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

/** What the name, the form and the provider buttons need; the illustration gets the rest. */
const RESERVED_HEIGHT = 590;
const MIN_ILLUSTRATION_WIDTH = 120;
const MAX_ILLUSTRATION_WIDTH = 290;

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const availableWidth = useWindowDimensions().height - RESERVED_HEIGHT;
  const maxWidth = useIsLargeText() ? MIN_ILLUSTRATION_WIDTH : MAX_ILLUSTRATION_WIDTH;
  const width = Math.min(Math.max(availableWidth, MIN_ILLUSTRATION_WIDTH), maxWidth);

  return (
    <View style={styles.hero}>
      <CardsIllustration width={width} />
      <Text variant="hero" role="heading">
        {t('auth.appName')}
      </Text>
      <Text variant="option" color={colors.textSecondary} align="center">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 440,
    marginTop: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
