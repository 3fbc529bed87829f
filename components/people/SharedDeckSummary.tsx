import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedTitle, IconTile, Panel, PressableScale, Text } from '@/components/ui';
import { colors, deckColors, radii, sizes, spacing } from '@/constants/theme';
import { useProfile } from '@/hooks/people/useProfile';
import type { Schemas } from '@/services/api/types';

import { CopyDeckButton } from './CopyDeckButton';
import { PersonAvatar } from './PersonAvatar';

function OwnerLink({ ownerId }: { ownerId: string }): ReactElement {
  const owner = useProfile(ownerId).data;
  if (!owner) return <View style={styles.owner} />;
  return (
    <PressableScale onPress={() => router.push(`/people/${ownerId}`)} style={styles.owner}>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.ownerName}>
        {owner.displayName}
      </Text>
      <PersonAvatar person={owner} size={32} />
    </PressableScale>
  );
}

export function SharedDeckSummary({ deck }: { deck: Schemas['ViewedDeck'] }): ReactElement {
  const { t } = useTranslation();
  const color = deckColors[deck.color];
  const facts = [
    t('common.cardCount', { count: deck.cardCount }),
    t(`people.deck.visibility.${deck.visibility}`),
  ];

  return (
    <Panel tint={color} radius={radii.card} style={styles.panel}>
      <View style={styles.top}>
        <IconTile icon={deck.icon} color={color} />
        <OwnerLink ownerId={deck.ownerId} />
      </View>
      <View style={styles.text}>
        <FittedTitle variant="prompt" role="heading">
          {deck.title}
        </FittedTitle>
        <Text color={colors.textSecondary}>{facts.join(' · ')}</Text>
      </View>
      {deck.canCopy && <CopyDeckButton deck={deck} size="regular" />}
      <Text
        variant="caption"
        color={colors.textSecondary}
        align={deck.canCopy ? 'center' : undefined}
      >
        {t(deck.canCopy ? 'people.deck.copyNotice' : 'people.deck.groupOnlyNotice')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.xl },
  top: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  owner: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  ownerName: { flexShrink: 1 },
  text: { gap: spacing.xs, paddingBottom: spacing.xs },
});
