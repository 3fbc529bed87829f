import { calculateMasteryPercent } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyDeckButton } from '@/components/people/CopyDeckButton';
import { IconTile, Row, RowGroup, SectionHeader } from '@/components/ui';
import { colors, deckColors } from '@/constants/theme';
import type { DeckMastery } from '@/lib/progress-data';
import type { Schemas } from '@/services/api/types';

type ProfileDeck = Schemas['ProfileDeck'];

interface DeckRowProps {
  deck: ProfileDeck;
  isOwn: boolean;
  masteredCount?: number;
}

function DeckRow({ deck, isOwn, masteredCount = 0 }: DeckRowProps): ReactElement {
  const { t } = useTranslation();
  const percent = calculateMasteryPercent(masteredCount, deck.cardCount);
  const facts = [
    t('common.cardCount', { count: deck.cardCount }),
    percent > 0 && t('profile.decks.mastered', { percent }),
    deck.visibility === 'friends' && t('profile.decks.friendsOnly'),
    isOwn && deck.copyCount > 0 && t('profile.decks.copied', { count: deck.copyCount }),
  ];
  return (
    <Row
      title={deck.title}
      subtitle={facts.filter(Boolean).join(', ')}
      leading={<IconTile icon={deck.icon} color={deckColors[deck.color]} />}
      trailing={!isOwn && deck.canCopy && <CopyDeckButton deck={deck} size="small" />}
      onPress={() => router.push(isOwn ? `/decks/${deck.id}` : `/shared-decks/${deck.id}`)}
    />
  );
}

/** Lists the user's decks that others can see. */
export function OwnSharedDecks({ decks }: { decks: ProfileDeck[] }): ReactElement {
  const { t } = useTranslation();
  const sharedDecks = decks.filter((deck) => deck.visibility !== 'private');
  return (
    <>
      <SectionHeader title={t('profile.decks.ownTitle')} />
      <RowGroup>
        {sharedDecks.map((deck) => (
          <DeckRow key={deck.id} deck={deck} isOwn />
        ))}
        {sharedDecks.length === 0 && (
          <Row
            title={t('profile.decks.ownEmpty')}
            subtitle={t('profile.decks.ownEmptyMessage')}
            leading={<IconTile icon="cards" color={deckColors.mint} />}
            onPress={() => router.dismissTo('/library')}
          />
        )}
      </RowGroup>
    </>
  );
}

interface FriendDecksProps {
  decks: ProfileDeck[];
  /** Empty while the owner's progress is hidden. */
  masteries: DeckMastery[];
}

export function FriendDecks({ decks, masteries }: FriendDecksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.decks.title')} />
      <RowGroup>
        {decks.map((deck) => (
          <DeckRow
            key={deck.id}
            deck={deck}
            isOwn={false}
            masteredCount={masteries.find(({ id }) => id === deck.id)?.masteredCount}
          />
        ))}
        {decks.length === 0 && (
          <Row
            title={t('profile.decks.empty')}
            subtitle={t('profile.decks.emptyMessage')}
            leading={<IconTile icon="cards" color={colors.textSecondary} />}
          />
        )}
      </RowGroup>
    </>
  );
}
