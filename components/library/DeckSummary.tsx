import { DAILY_NEW_CARD_LIMIT } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FittedTitle, Panel, Tag, Text } from '@/components/ui';
import { colors, deckColors, radii, spacing } from '@/constants/theme';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useStudyTotals } from '@/hooks/sync/useStudyTotals';

import { DeckVisibilityButton } from './DeckVisibilityButton';
import { MasteryRing } from './MasteryRing';

/** A longer title takes the panel's full width, above the mastery ring. */
const LONG_TITLE_LENGTH = 24;

function StudyAction({ deck }: { deck: LocalDeck }): ReactElement {
  const { t } = useTranslation();
  const introducedCount = useStudyTotals().data?.today.newCardCount ?? 0;
  const hasNewCards = deck.stateCounts.new > 0;
  const hasStudiedCards = deck.cardCount > deck.stateCounts.new;
  const canLearnNewCards = hasNewCards && introducedCount < DAILY_NEW_CARD_LIMIT;

  function getLabel(): string {
    if (deck.dueCount > 0) return t('library.deck.studyDue', { count: deck.dueCount });
    return t(canLearnNewCards ? 'library.deck.studyNew' : 'library.deck.study');
  }

  return (
    <>
      {(canLearnNewCards || hasStudiedCards) && (
        <Button
          label={getLabel()}
          icon="play"
          onPress={() => router.push({ pathname: '/study', params: { deckId: deck.id } })}
        />
      )}
      {hasNewCards && !canLearnNewCards && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('library.deck.newCardLimitNotice', { limit: DAILY_NEW_CARD_LIMIT })}
        </Text>
      )}
    </>
  );
}

interface Props {
  deck: LocalDeck;
  isOwner: boolean;
}

export function DeckSummary({ deck, isOwner }: Props): ReactElement {
  const { t } = useTranslation();
  const isLongTitle = deck.title.length > LONG_TITLE_LENGTH;
  const title = (
    <FittedTitle variant={isLongTitle ? 'heading' : 'prompt'} role="heading">
      {deck.title}
    </FittedTitle>
  );
  return (
    <Panel tint={deckColors[deck.color]} radius={radii.card} style={styles.panel}>
      {isLongTitle && title}
      <View style={styles.row}>
        <View style={styles.text}>
          {!isLongTitle && title}
          <View style={styles.facts}>
            {isOwner ? (
              <DeckVisibilityButton deck={deck} />
            ) : (
              <Tag icon="group" label={t('library.deck.groupDeck')} />
            )}
            <Text variant="caption" color={colors.textSecondary}>
              {t('common.cardCount', { count: deck.cardCount })}
            </Text>
          </View>
        </View>
        <MasteryRing deck={deck} isLarge={!isLongTitle} />
      </View>
      {deck.isPaused && (
        <Text variant="caption" color={colors.warning}>
          {t('library.deck.pausedNotice')}
        </Text>
      )}
      {deck.cardCount > 0 && <StudyAction deck={deck} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14, padding: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
