import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryContent,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { useConversations } from '@/hooks/chat/useConversations';

import { getConversationTitle } from './chat-text';
import { ChatAvatar } from './ChatAvatar';
import { ConnectionPill } from './ConnectionPill';
import { ConversationRow } from './ConversationRow';
import { NewMessageSheet } from './NewMessageSheet';

export function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const query = useConversations();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actionProps = {
    actionLabel: t('chat.list.newMessage'),
    onAction: () => setIsSheetVisible(true),
  };

  return (
    <Screen isTab onRefresh={query.refetch}>
      {!query.isError && <ConnectionPill />}
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {(conversations) =>
          conversations.length === 0 ? (
            <EmptyState
              icon="chat"
              title={t('chat.list.emptyTitle')}
              message={t('chat.list.emptyMessage')}
              {...actionProps}
            />
          ) : (
            <>
              <SectionHeader title={t('chat.list.title')} {...actionProps} />
              <RowGroup>
                {conversations.map((conversation) => (
                  <ConversationRow
                    key={conversation.id}
                    conversation={conversation}
                    title={getConversationTitle(t, conversation)}
                    leading={
                      <ChatAvatar groupId={conversation.groupId} person={conversation.otherUser} />
                    }
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryContent>
      <NewMessageSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}
