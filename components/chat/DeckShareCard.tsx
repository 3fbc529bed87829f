import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deckColors } from '@/constants/theme';
import { useSharedDeck } from '@/hooks/people/useSharedDeck';
import { getErrorMessage } from '@/i18n/error-message';
import { isRefusal } from '@/lib/api-error';

import { AttachmentCard } from './AttachmentCard';

export function DeckShareCard({ deckId }: { deckId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: deck, error } = useSharedDeck(deckId);
  const title = t('chat.deck.fallbackTitle');
  const action = {
    label: t('chat.deck.open'),
    onPress: () => router.push(`/shared-decks/${deckId}`),
  };

  if (isRefusal(error)) {
    return <AttachmentCard icon="lock" title={title} subtitle={getErrorMessage(error)} />;
  }
  if (!deck) {
    const subtitle = error ? getErrorMessage(error) : t('common.loading');
    return <AttachmentCard icon="cards" title={title} subtitle={subtitle} action={action} />;
  }
  return (
    <AttachmentCard
      icon={deck.icon}
      color={deckColors[deck.color]}
      title={deck.title}
      subtitle={t('common.cardCount', { count: deck.cardCount })}
      action={action}
    />
  );
}
