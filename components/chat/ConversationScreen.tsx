import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent, Screen, Skeleton, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useConversation } from '@/hooks/chat/useConversation';
import { useMarkRead } from '@/hooks/chat/useMarkRead';
import { type MessagesQuery, useMessages } from '@/hooks/chat/useMessages';
import { useOutbox } from '@/hooks/chat/useOutbox';
import { combineQueries } from '@/lib/combine-queries';
import type { Schemas } from '@/services/api/types';

import { getConversationTitle } from './chat-text';
import { Composer } from './Composer';
import { ConnectionPill } from './ConnectionPill';
import { ConversationMenu } from './ConversationMenu';
import { KeyboardResizingView } from './KeyboardResizingView';
import { MessageList } from './MessageList';

function ConversationSkeleton(): ReactElement {
  const shape = { height: sizes.touchTarget, radius: radii.panel };
  return (
    <View style={styles.skeleton}>
      <Skeleton width="55%" {...shape} />
      <Skeleton width="70%" {...shape} style={styles.ownSkeleton} />
      <Skeleton width="40%" {...shape} />
      <Skeleton width="50%" {...shape} style={styles.ownSkeleton} />
    </View>
  );
}

interface BodyProps {
  conversation: Schemas['Conversation'];
  messagesQuery: MessagesQuery;
}

function ConversationBody({ conversation, messagesQuery }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox(conversation.id, messagesQuery.data ?? []);
  useMarkRead(conversation, messagesQuery.data?.[0]?.sequence ?? 0);
  return (
    <>
      <MessageList
        messagesQuery={messagesQuery}
        outbox={outbox}
        isGroup={conversation.kind === 'group'}
      />
      {conversation.canSend ? (
        <Composer conversationId={conversation.id} onSend={outbox.sendMessage} />
      ) : (
        <Text variant="caption" color={colors.textSecondary} align="center" style={styles.notice}>
          {t(
            conversation.otherUser
              ? 'chat.errors.chat_needs_friend'
              : 'chat.conversation.accountDeleted',
          )}
        </Text>
      )}
    </>
  );
}

export function ConversationScreen({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);
  const conversation = conversationQuery.data;
  const query = combineQueries({ conversation: conversationQuery, messages: messagesQuery });

  return (
    <KeyboardResizingView>
      <Screen
        navigation="back"
        title={conversation && getConversationTitle(t, conversation)}
        action={conversation && <ConversationMenu conversation={conversation} />}
        isScrollable={false}
        contentStyle={styles.content}
      >
        {!query.error && <ConnectionPill />}
        <QueryContent query={query} skeleton={<ConversationSkeleton />}>
          {(data) => (
            <ConversationBody conversation={data.conversation} messagesQuery={messagesQuery} />
          )}
        </QueryContent>
      </Screen>
    </KeyboardResizingView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  notice: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.lg },
  ownSkeleton: { alignSelf: 'flex-end' },
});
