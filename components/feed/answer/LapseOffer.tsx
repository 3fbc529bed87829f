import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardActions } from '@/components/library/useCardActions';
import { Button, Panel, Text } from '@/components/ui';
import { colors, radii, spacing, withOpacity } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import type { CardPage } from '@/services/feed/feed-page';

/** Offers to edit or suspend a card that keeps being missed. */
export function LapseOffer({ page }: { page: CardPage }): ReactElement {
  const { t } = useTranslation();
  const { setSuspended } = useCardActions();
  const isOwner = page.deck.ownerId === useAccount().userId;
  return (
    <Panel radius={radii.control} style={styles.offer}>
      <Text variant="bodyStrong" color={colors.warning}>
        {t('feed.feedback.lapsesTitle')}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        {t('feed.feedback.lapsesMessage')}
      </Text>
      <View style={styles.actions}>
        {isOwner && (
          <Button
            label={t('feed.menu.edit')}
            size="small"
            onPress={() => router.push(`/cards/${page.card.id}`)}
          />
        )}
        <Button
          label={t('feed.menu.suspend')}
          size="small"
          variant="secondary"
          onPress={() => setSuspended(page.card.id, true)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: withOpacity(colors.warning, 0.08),
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
