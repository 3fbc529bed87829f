import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardActions } from '@/components/library/useCardActions';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { CardPage } from '@/services/feed/feed-page';

interface Props {
  page: CardPage;
  isVisible: boolean;
  onClose: () => void;
}

export function CardMenu({ page: { card, deck }, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmDeletion, setSuspended } = useCardActions();
  // A member studies a group's deck without being able to change it.
  const isOwner = deck.ownerId === useAccount().userId;
  const suspendAction: SheetAction = {
    label: t('feed.menu.suspend'),
    description: t('feed.menu.suspendDescription'),
    icon: 'pause',
    onPress: () => setSuspended(card.id, true),
  };
  const ownerActions: SheetAction[] = [
    { label: t('feed.menu.edit'), icon: 'edit', onPress: () => router.push(`/cards/${card.id}`) },
    suspendAction,
    {
      label: t('feed.menu.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => void confirmDeletion([card.id]),
    },
  ];
  return (
    <ActionSheet
      title={t('feed.menu.open')}
      isVisible={isVisible}
      onClose={onClose}
      actions={isOwner ? ownerActions : [suspendAction]}
    />
  );
}
