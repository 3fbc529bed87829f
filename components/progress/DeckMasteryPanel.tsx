import { calculateMasteryPercent } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Panel, PressableScale, ProgressBar, SectionHeader, Text } from '@/components/ui';
import { colors, deckColors, spacing } from '@/constants/theme';
import type { DeckMastery } from '@/lib/progress-data';

const COLLAPSED_DECK_COUNT = 5;

function DeckMasteryRow({
  deck,
  onPress,
}: {
  deck: DeckMastery;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, masteredCount, cardCount } = deck;
  const percent = calculateMasteryPercent(masteredCount, cardCount);

  return (
    <PressableScale
      accessibilityLabel={t('progress.mastery.deckLabel', { title, percent })}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={deck.icon} color={deckColors[deck.color]} />
      <View aria-hidden style={styles.details}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} isUserContent style={styles.title}>
            {title}
          </Text>
          <Text variant="captionStrong">{t('progress.percent', { percent })}</Text>
        </View>
        <ProgressBar progress={percent / 100} color={deckColors[deck.color]} />
        <Text variant="micro" color={colors.textSecondary}>
          {t('progress.mastery.count', { masteredCount, cardCount })}
        </Text>
      </View>
    </PressableScale>
  );
}

interface Props {
  decks: DeckMastery[];
  onOpenDeck: (deckId: string) => void;
}

/** Renders nothing unless a deck has cards. */
export function DeckMasteryPanel({ decks: allDecks, onOpenDeck }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const decks = allDecks.filter((deck) => deck.cardCount > 0);
  if (decks.length === 0) return null;

  const toggleLabel = isExpanded
    ? t('progress.mastery.showFewer')
    : t('progress.mastery.showAll', { count: decks.length });

  return (
    <Panel style={styles.panel}>
      <SectionHeader
        title={t('progress.mastery.title')}
        actionLabel={decks.length > COLLAPSED_DECK_COUNT ? toggleLabel : undefined}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      {(isExpanded ? decks : decks.slice(0, COLLAPSED_DECK_COUNT)).map((deck) => (
        <DeckMasteryRow key={deck.id} deck={deck} onPress={() => onOpenDeck(deck.id)} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
