import { MAX_LIVE_QUESTION_COUNT } from '@riffle/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconTile,
  RequestError,
  Row,
  RowGroup,
  SegmentedControl,
  Sheet,
  Text,
} from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { useCreateLiveSession } from '@/hooks/live/useCreateLiveSession';
import type { Schemas } from '@/services/api/types';

export type LiveDeck = Pick<Schemas['Deck'], 'id' | 'title' | 'color' | 'icon' | 'cardCount'>;

interface Props {
  groupId: string;
  decks: readonly LiveDeck[];
  isVisible: boolean;
  onClose: () => void;
}

const CARD_COUNT_PRESETS = [5, 10, 20];
const DEFAULT_CARD_COUNT = 10;

function listCardCounts(deck: LiveDeck): number[] {
  const maxCount = Math.min(deck.cardCount, MAX_LIVE_QUESTION_COUNT);
  return [...CARD_COUNT_PRESETS.filter((count) => count < maxCount), maxCount];
}

export function StartSessionSheet({ groupId, decks, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error, reset } = useCreateLiveSession();
  const [selectedDeckId, setSelectedDeckId] = useState<string>();
  const [preferredCount, setPreferredCount] = useState(DEFAULT_CARD_COUNT);
  const usableDecks = decks.filter(({ cardCount }) => cardCount > 0);
  const deck = usableDecks.find(({ id }) => id === selectedDeckId) ?? usableDecks[0];
  const sheetProps = { isVisible, onClose: closeSheet, title: t('live.start.open') };

  function closeSheet(): void {
    if (error) reset();
    onClose();
  }

  if (!deck) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          isCompact
          icon="cards"
          title={t('live.start.emptyTitle')}
          message={t('live.start.emptyMessage')}
        />
      </Sheet>
    );
  }

  const cardCounts = listCardCounts(deck);
  const cardCount = cardCounts.find((count) => count >= preferredCount) ?? Math.max(...cardCounts);

  function openLobby(deckId: string): void {
    mutate(
      { groupId, deckId, cardCount },
      {
        onSuccess: (session) => {
          onClose();
          router.push(`/live/${session.id}`);
        },
      },
    );
  }

  const footer = (
    <>
      <RequestError error={error} />
      <Button
        label={t('live.start.confirm')}
        icon="live"
        isBusy={isPending}
        onPress={() => openLobby(deck.id)}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text variant="label">{t('live.start.deck')}</Text>
      <RowGroup isRaised>
        {usableDecks.map((option) => (
          <Row
            key={option.id}
            title={option.title}
            subtitle={t('common.cardCount', { count: option.cardCount })}
            leading={<IconTile icon={option.icon} color={deckColors[option.color]} />}
            isSelected={option.id === deck.id}
            hasChevron={false}
            onPress={() => setSelectedDeckId(option.id)}
          />
        ))}
      </RowGroup>
      <Text variant="label">{t('live.start.cardCount')}</Text>
      <SegmentedControl
        options={cardCounts.map((count) => ({
          value: String(count),
          label: count === deck.cardCount ? t('live.start.allCards', { count }) : String(count),
        }))}
        value={String(cardCount)}
        onChange={(value) => setPreferredCount(Number(value))}
      />
    </Sheet>
  );
}
