import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, StatRow, Tag, Text, type SheetAction } from '@/components/ui';
import { colors, deckColors, spacing } from '@/constants/theme';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useLocalCard, type LocalCard } from '@/hooks/library/useLocalCard';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { useCardActions } from './useCardActions';

function CardDetails({ card, deck }: { card: LocalCard; deck: LocalDeck }): ReactElement {
  const { t } = useTranslation();
  const now = useServices().clock.now().getTime();
  const { state, dueAt, reps, lapses } = card.reviewState;

  function getNextReviewLabel(): string {
    if (card.isSuspended) return t('library.statuses.suspended');
    if (state === 'new') return t('library.statuses.new');
    return dueAt <= now ? t('library.card.dueNow') : formatDistanceStrict(dueAt, now);
  }

  return (
    <View style={styles.details}>
      <View style={styles.deck}>
        <Tag label={deck.title} color={deckColors[deck.color]} />
      </View>
      <Text variant="heading" role="heading" isUserContent>
        {card.prompt}
      </Text>
      <Text variant="option" color={deckColors[deck.color]} isUserContent>
        {card.answer}
      </Text>
      {card.explanation !== null && (
        <Text color={colors.textSecondary} isUserContent>
          {card.explanation}
        </Text>
      )}
      <View style={styles.stats}>
        <StatRow
          stats={[
            { value: reps, label: t('library.card.reviews', { count: reps }) },
            { value: lapses, label: t('library.card.missed') },
            { value: getNextReviewLabel(), label: t('library.card.nextReview') },
          ]}
        />
      </View>
    </View>
  );
}

interface Props {
  cardId: string;
  deck: LocalDeck;
  isVisible: boolean;
  onClose: () => void;
}

/** A card's full text and schedule, with the actions that the user may take on it. */
export function CardSheet({ cardId, deck, isVisible, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const card = useLocalCard(cardId).data;
  const { confirmDeletion, setSuspended } = useCardActions();
  if (!card) return null;

  const editAction: SheetAction = {
    label: t('library.card.edit'),
    icon: 'edit',
    onPress: () => router.push(`/cards/${cardId}`),
  };
  const suspendAction: SheetAction = {
    label: t(card.isSuspended ? 'library.card.unsuspend' : 'library.card.suspend'),
    icon: card.isSuspended ? 'play' : 'pause',
    onPress: () => setSuspended(cardId, !card.isSuspended),
  };
  const deleteAction: SheetAction = {
    label: t('library.card.delete'),
    icon: 'trash',
    isDestructive: true,
    onPress: () => void confirmDeletion([cardId]),
  };
  const isOwner = deck.ownerId === userId;

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      actions={isOwner ? [editAction, suspendAction, deleteAction] : [suspendAction]}
    >
      <CardDetails card={card} deck={deck} />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  deck: { flexDirection: 'row' },
  stats: { paddingVertical: spacing.sm },
});
