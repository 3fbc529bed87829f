import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  RequestError,
  SectionHeader,
  Sheet,
  TextButton,
  useConfirmation,
} from '@/components/ui';
import { colors } from '@/constants/theme';
import { useDetachDeck } from '@/hooks/groups/useDetachDeck';
import type { Group, GroupDeck } from '@/hooks/groups/useGroup';
import { useSubscribeToDeck } from '@/hooks/groups/useSubscribeToDeck';
import { useAccount } from '@/hooks/useAccount';

import { LearnerProgress } from './LearnerProgress';

interface Props {
  group: Group;
  deck: GroupDeck;
  isVisible: boolean;
  onClose: () => void;
}

function StudyActions({ deck, onClose }: Pick<Props, 'deck' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const subscribeToDeck = useSubscribeToDeck();
  const isStudied = deck.learners.some((learner) => learner.userId === userId);

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <>
      <RequestError error={subscribeToDeck.error} />
      {isStudied ? (
        <Button
          label={t('library.deck.study')}
          icon="play"
          onPress={() => openScreen({ pathname: '/study', params: { deckId: deck.id } })}
        />
      ) : (
        <Button
          label={t('groups.decks.subscribe')}
          icon="add"
          isBusy={subscribeToDeck.isPending}
          onPress={() => subscribeToDeck.mutate(deck.id)}
        />
      )}
      <Button
        label={t('groups.decks.browse')}
        variant="secondary"
        onPress={() => openScreen(isStudied ? `/decks/${deck.id}` : `/shared-decks/${deck.id}`)}
      />
    </>
  );
}

function DetachAction({ group, deck }: Pick<Props, 'group' | 'deck'>): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const detachDeck = useDetachDeck();

  async function confirmDetaching(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('groups.decks.detachTitle', { title: deck.title }),
      message: t('groups.decks.detachMessage'),
      confirmLabel: t('groups.remove'),
      isDestructive: true,
    });
    if (isConfirmed) detachDeck.mutate({ id: group.id, deckId: deck.id });
  }

  return (
    <>
      <RequestError error={detachDeck.error} />
      <TextButton
        label={t('groups.decks.detach')}
        color={colors.danger}
        isDisabled={detachDeck.isPending}
        onPress={() => void confirmDetaching()}
      />
    </>
  );
}

/** How far each member is in a shared deck, with the ways to study it. */
export function SharedDeckSheet({ group, deck, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const peopleById = new Map(group.members.map(({ person }) => [person.id, person]));
  const canDetach = deck.ownerId === userId || group.ownerId === userId;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={deck.title}
      subtitle={t(deck.ownerId === userId ? 'groups.decks.sharedByYou' : 'groups.decks.sharedBy', {
        cards: t('common.cardCount', { count: deck.cardCount }),
        name: peopleById.get(deck.ownerId)?.displayName ?? '',
      })}
      footer={
        <>
          <StudyActions deck={deck} onClose={onClose} />
          {canDetach && <DetachAction group={group} deck={deck} />}
        </>
      }
    >
      {deck.learners.length > 0 && <SectionHeader title={t('groups.decks.learners')} />}
      {deck.learners.map((learner) => {
        const person = peopleById.get(learner.userId);
        return (
          person && (
            <LearnerProgress key={person.id} deck={deck} learner={learner} person={person} />
          )
        );
      })}
    </Sheet>
  );
}
