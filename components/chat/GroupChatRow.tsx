import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useConversation } from '@/hooks/chat/useConversation';

import { ConversationRow } from './ConversationRow';

/** The Group screen's link to its chat, with the last message once that has loaded. */
export function GroupChatRow({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(conversationId).data;
  const rowProps = {
    title: t('chat.list.groupChat'),
    leading: <IconTile icon="chat" color={colors.info} />,
  };
  return (
    <RowGroup>
      {conversation ? (
        <ConversationRow conversation={conversation} {...rowProps} />
      ) : (
        <Row {...rowProps} onPress={() => router.push(`/chats/${conversationId}`)} />
      )}
    </RowGroup>
  );
}
