import { Chat, type MessageType } from '@flyerhq/react-native-chat-ui';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { MessagesQuery } from '@/hooks/chat/useMessages';
import type { Outbox } from '@/hooks/chat/useOutbox';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { buildChatItems, type ChatItem } from './chat-items';
import { formatSeparator } from './chat-text';
import { chatTheme } from './chat-theme';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';

interface Props {
  messagesQuery: MessagesQuery;
  outbox: Outbox;
  isGroup: boolean;
}

function toLibraryMessage(item: ChatItem, ownUserId: string): MessageType.Custom {
  const authorId = item.isOwn ? ownUserId : (item.sender?.id ?? 'deleted');
  return {
    type: 'custom',
    id: item.id,
    author: { id: authorId },
    createdAt: item.time,
    metadata: item,
  };
}

function getChatItem(message: MessageType.Any): ChatItem {
  return message.metadata as ChatItem;
}

export function MessageList({ messagesQuery, outbox, isGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { clock } = useServices();
  const [menu, setMenu] = useState<{ item: ChatItem; isVisible: boolean } | null>(null);
  const { data: messages = [], hasNextPage, isFetchingNextPage, fetchNextPage } = messagesQuery;
  const items = buildChatItems(messages, outbox.entries, userId);

  async function loadEarlierMessages(): Promise<void> {
    await fetchNextPage({ cancelRefetch: false });
  }

  // A tap has the same effect as a card's button, which a screen reader cannot reach separately.
  function handlePress(item: ChatItem): void {
    if (item.status === 'failed') setMenu({ item, isVisible: true });
    else if (item.deckId) router.push(`/shared-decks/${item.deckId}`);
    else if (item.liveSessionId) router.push(`/live/${item.liveSessionId}`);
    else setMenu({ item, isVisible: true });
  }

  if (items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="chat"
        title={t('chat.conversation.emptyTitle')}
        message={t('chat.conversation.emptyMessage')}
      />
    );
  }

  const earlierMessagesButton = (
    <View style={styles.earlierMessages}>
      {hasNextPage && (
        <Button
          label={t('chat.conversation.loadEarlier')}
          variant="secondary"
          size="small"
          isBusy={isFetchingNextPage}
          onPress={() => void loadEarlierMessages()}
        />
      )}
    </View>
  );

  return (
    <>
      <Chat
        theme={chatTheme}
        user={{ id: userId }}
        messages={items.map((item) => toLibraryMessage(item, userId))}
        renderBubble={({ message }) => (
          <MessageBubble item={getChatItem(message)} isInGroup={isGroup} />
        )}
        customDateHeaderText={(time) => formatSeparator(t, time, clock.now())}
        isLastPage={!hasNextPage}
        onEndReached={loadEarlierMessages}
        onMessagePress={(message) => handlePress(getChatItem(message))}
        onMessageLongPress={(message) => setMenu({ item: getChatItem(message), isVisible: true })}
        // The screen renders the composer, so that it keeps its focus when this list first mounts.
        customBottomComponent={() => null}
        onSendPress={({ text }) => outbox.sendMessage({ kind: 'text', text })}
        usePreviewData={false}
        flatListProps={{
          style: styles.list,
          contentContainerStyle: styles.listContent,
          initialNumToRender: 20,
          keyboardShouldPersistTaps: 'handled',
          ListFooterComponent: earlierMessagesButton,
        }}
      />
      {menu && (
        <MessageMenu
          {...menu}
          outbox={outbox}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The library indents a message by 20 and leaves 16 below the last; both are reduced here.
  list: { flex: 1, marginLeft: -spacing.xs },
  listContent: { marginTop: -spacing.lg },
  earlierMessages: { flexDirection: 'row', justifyContent: 'center', padding: spacing.sm },
});
