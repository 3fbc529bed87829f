import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconTile,
  QueryContent,
  RequestError,
  Row,
  RowGroup,
  Sheet,
  SkeletonRows,
  Spinner,
  useConfirmation,
} from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { useAttachDeck } from '@/hooks/groups/useAttachDeck';
import type { Group } from '@/hooks/groups/useGroup';
import { useLibraryDecks, type LocalDeck } from '@/hooks/library/useLibraryDecks';
import { useAccount } from '@/hooks/useAccount';

interface Props {
  group: Group;
  isVisible: boolean;
  onClose: () => void;
}

function DeckChoices({ group, onClose }: Omit<Props, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const requestConfirmation = useConfirmation();
  const deckQuery = useLibraryDecks();
  const attachDeck = useAttachDeck();
  const attachableDecks = (deckQuery.data ?? []).filter(
    (deck) => deck.ownerId === userId && !group.deckIds.includes(deck.id),
  );

  async function confirmAttaching(deck: LocalDeck): Promise<void> {
    if (attachDeck.isPending) return;
    const isConfirmed =
      deck.visibility === 'public' ||
      (await requestConfirmation({
        title: t(`groups.attach.${deck.visibility}.title`),
        message: t(`groups.attach.${deck.visibility}.message`),
        confirmLabel: t(`groups.attach.${deck.visibility}.confirm`),
      }));
    if (isConfirmed) attachDeck.mutate({ groupId: group.id, deck }, { onSuccess: onClose });
  }

  function openImport(): void {
    onClose();
    router.push('/import');
  }

  if (deckQuery.data && attachableDecks.length === 0) {
    return (
      <EmptyState
        isCompact
        title={t('groups.attach.emptyTitle')}
        message={t('groups.attach.emptyMessage')}
        actionLabel={t('library.addMaterial')}
        onAction={openImport}
      />
    );
  }
  return (
    <QueryContent query={deckQuery} skeleton={<SkeletonRows />}>
      {() => (
        <>
          <RequestError error={attachDeck.error} />
          <RowGroup isRaised>
            {attachableDecks.map((deck) => (
              <Row
                key={deck.id}
                title={deck.title}
                subtitle={t(`groups.attach.subtitles.${deck.visibility}`, {
                  cards: t('common.cardCount', { count: deck.cardCount }),
                })}
                leading={<IconTile icon={deck.icon} color={deckColors[deck.color]} />}
                trailing={
                  attachDeck.isPending && attachDeck.variables.deck.id === deck.id && <Spinner />
                }
                onPress={() => void confirmAttaching(deck)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </QueryContent>
  );
}

export function AttachDeckSheet({ group, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('groups.decks.share')}>
      <DeckChoices group={group} onClose={onClose} />
    </Sheet>
  );
}
