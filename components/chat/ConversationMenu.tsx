import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useBlockPerson } from '@/components/moderation/useBlockPerson';
import { ActionSheet, IconButton, type SheetAction, useGoBack } from '@/components/ui';
import type { Schemas } from '@/services/api/types';

export function ConversationMenu({
  conversation,
}: {
  conversation: Schemas['Conversation'];
}): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const blockPerson = useBlockPerson();
  const goBack = useGoBack();
  const { groupId, otherUser } = conversation;

  async function blockAndLeave(person: Schemas['Person']): Promise<void> {
    if (await blockPerson(person)) goBack();
  }

  if (groupId) {
    return (
      <IconButton
        icon="group"
        accessibilityLabel={t('chat.conversation.openGroup')}
        onPress={() => router.navigate(`/groups/${groupId}`)}
      />
    );
  }
  if (!otherUser) return null;

  const actions: SheetAction[] = [
    {
      label: t('chat.conversation.viewProfile'),
      icon: 'person',
      onPress: () => router.navigate(`/people/${otherUser.id}`),
    },
    { label: t('settings.report.action'), icon: 'flag', onPress: () => setIsReporting(true) },
    {
      label: t('settings.block.action'),
      icon: 'block',
      isDestructive: true,
      onPress: () => void blockAndLeave(otherUser),
    },
  ];
  return (
    <>
      <IconButton
        icon="more"
        accessibilityLabel={t('chat.conversation.options')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={otherUser.displayName}
        actions={actions}
      />
      <ReportSheet
        target={isReporting ? { kind: 'user', id: otherUser.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
