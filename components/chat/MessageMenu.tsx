import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction, useToast } from '@/components/ui';
import type { Outbox } from '@/hooks/chat/useOutbox';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/error-message';

import type { ChatItem } from './chat-items';

interface Props {
  item: ChatItem;
  outbox: Outbox;
  isVisible: boolean;
  onClose: () => void;
}

export function MessageMenu({ item, outbox, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const [isReporting, setIsReporting] = useState(false);
  const { text, deckId, sender, outboxEntry } = item;
  const failedEntry = outboxEntry?.isFailed ? outboxEntry : null;

  function copyText(copiedText: string): void {
    clipboard.setText(copiedText);
    showToast({ message: t('chat.message.copied') });
  }

  const actions: (SheetAction | null)[] = [
    failedEntry && {
      label: t('chat.message.retry'),
      description: failedEntry.error ? getErrorMessage(failedEntry.error) : undefined,
      icon: 'refresh',
      onPress: () => outbox.retryMessage(failedEntry.message),
    },
    text === null
      ? null
      : { label: t('chat.message.copy'), icon: 'copy', onPress: () => copyText(text) },
    deckId === null
      ? null
      : {
          label: t('chat.deck.open'),
          icon: 'cards',
          onPress: () => router.push(`/shared-decks/${deckId}`),
        },
    sender && !item.isOwn
      ? {
          label: t('chat.conversation.viewProfile'),
          icon: 'person',
          onPress: () => router.push(`/people/${sender.id}`),
        }
      : null,
    sender && !item.isOwn
      ? {
          label: t('settings.report.action'),
          icon: 'flag',
          isDestructive: true,
          onPress: () => setIsReporting(true),
        }
      : null,
    failedEntry && {
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => outbox.discardMessage(item.id),
    },
  ];
  const availableActions = actions.filter((action) => action !== null);

  return (
    <>
      <ActionSheet
        isVisible={isVisible && availableActions.length > 0}
        onClose={onClose}
        actions={availableActions}
      />
      <ReportSheet
        target={isReporting ? { kind: 'message', id: item.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
