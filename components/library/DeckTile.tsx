import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FittedTitle, Icon, IconTile, Panel, PressableScale, Tag, Text } from '@/components/ui';
import { colors, deckColors, sizes, spacing } from '@/constants/theme';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useAccount } from '@/hooks/useAccount';

import { MasteryRing } from './MasteryRing';

function DeckStatus({ deck }: { deck: LocalDeck }): ReactElement | null {
  const { t } = useTranslation();
  if (deck.isPaused) return <Tag size="small" label={t('library.tile.paused')} />;
  if (deck.dueCount > 0) {
    const label = t('library.tile.due', { count: deck.dueCount });
    return <Tag size="small" isSolid color={colors.primary} label={label} />;
  }
  if (deck.stateCounts.new > 0) {
    const label = t('library.tile.new', { count: deck.stateCounts.new });
    return <Tag size="small" color={deckColors[deck.color]} label={label} />;
  }
  if (deck.cardCount === 0) return null;
  return (
    <Text variant="caption" color={colors.success}>
      {t('library.tile.done')}
    </Text>
  );
}

export function DeckTile({ deck }: { deck: LocalDeck }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isCompact = useWindowDimensions().width < sizes.compactWindowWidth;
  const color = deckColors[deck.color];
  return (
    <PressableScale onPress={() => router.push(`/decks/${deck.id}`)} style={styles.pressable}>
      <Panel
        tint={deck.isPaused ? undefined : color}
        style={[styles.tile, isCompact && styles.compactTile]}
      >
        <View style={styles.symbols}>
          <IconTile icon={deck.icon} color={color} />
          <MasteryRing deck={deck} />
        </View>
        <FittedTitle variant="subheading" numberOfLines={2}>
          {deck.title}
        </FittedTitle>
        <View style={styles.counts}>
          <View style={styles.cardCount}>
            {deck.ownerId !== userId && (
              <Icon name="group" size={16} color={colors.textSecondary} />
            )}
            <Text variant="caption" color={colors.textSecondary}>
              {t('common.cardCount', { count: deck.cardCount })}
            </Text>
          </View>
          <DeckStatus deck={deck} />
        </View>
      </Panel>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  tile: { flexGrow: 1, minHeight: 166, gap: spacing.xs },
  compactTile: { minHeight: 148, padding: spacing.md },
  symbols: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
  },
  cardCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  counts: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
