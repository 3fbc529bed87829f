import { calculateMasteryPercent } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, SectionHeader } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import type { Group, GroupDeck } from '@/hooks/groups/useGroup';

import { AttachDeckSheet } from './AttachDeckSheet';
import { SharedDeckSheet } from './SharedDeckSheet';

function calculateAverageMasteryPercent({ learners, cardCount }: GroupDeck): number {
  const masteredCount = learners.reduce((sum, learner) => sum + learner.masteredCount, 0);
  return calculateMasteryPercent(masteredCount, cardCount * learners.length);
}

export function SharedDecks({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'attach' | 'deck' | null>(null);
  const [selectedDeckId, setSelectedDeckId] = useState<string | null>(null);
  const selectedDeck = group.decks.find((deck) => deck.id === selectedDeckId);
  // Otherwise the sheet of a detached deck would reopen when the deck is attached again.
  if (openSheet === 'deck' && !selectedDeck) setOpenSheet(null);

  function openDeck(deckId: string): void {
    setSelectedDeckId(deckId);
    setOpenSheet('deck');
  }

  return (
    <>
      <SectionHeader
        title={t('groups.decks.title')}
        actionLabel={group.decks.length > 0 ? t('groups.decks.share') : undefined}
        onAction={() => setOpenSheet('attach')}
      />
      <RowGroup>
        {group.decks.map((deck) => (
          <Row
            key={deck.id}
            title={deck.title}
            subtitle={t('groups.decks.progress', {
              learnerCount: deck.learners.length,
              memberCount: group.members.length,
              percent: calculateAverageMasteryPercent(deck),
            })}
            leading={<IconTile icon={deck.icon} color={deckColors[deck.color]} />}
            onPress={() => openDeck(deck.id)}
          />
        ))}
        {group.decks.length === 0 && (
          <Row
            title={t('groups.decks.share')}
            subtitle={t('groups.decks.shareDescription')}
            leading={<IconTile icon="cards" color={deckColors.mint} />}
            onPress={() => setOpenSheet('attach')}
          />
        )}
      </RowGroup>
      <AttachDeckSheet
        group={group}
        isVisible={openSheet === 'attach'}
        onClose={() => setOpenSheet(null)}
      />
      {selectedDeck && (
        <SharedDeckSheet
          key={selectedDeck.id}
          group={group}
          deck={selectedDeck}
          isVisible={openSheet === 'deck'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
