import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryContent, Row, RowGroup, Sheet, SkeletonRows, Tag } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useConversations } from '@/hooks/chat/useConversations';
import { type ShareRecipient, useShareDeck } from '@/hooks/chat/useShareDeck';
import { useFriends } from '@/hooks/people/useFriends';
import { getErrorMessage } from '@/i18n/error-message';
import { combineQueries } from '@/lib/combine-queries';

import { getConversationTitle } from './chat-text';
import { ChatAvatar } from './ChatAvatar';
import { NoFriendsState } from './NoFriendsState';

interface RecipientRowProps {
  deckId: string;
  recipient: ShareRecipient;
  name: string;
  avatar: ReactNode;
}

function RecipientRow({ deckId, recipient, name, avatar }: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useShareDeck(deckId);
  return (
    <Row
      title={name}
      subtitle={error && getErrorMessage(error)}
      leading={avatar}
      trailing={
        isSuccess ? (
          <Tag label={t('chat.deck.sent')} icon="check" color={colors.success} />
        ) : (
          <Button
            label={t(error ? 'common.retry' : 'chat.deck.send')}
            accessibilityLabel={t('chat.deck.sendLabel', { name })}
            size="small"
            isBusy={isPending}
            onPress={() => mutate(recipient)}
          />
        )
      }
    />
  );
}

function RecipientRows({ deckId, onClose }: { deckId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({ friends: useFriends(), conversations: useConversations() });

  function openPeople(): void {
    onClose();
    router.dismissTo('/friends?section=people');
  }

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {({ friends, conversations }) => {
        const groupConversations = conversations.filter(({ kind }) => kind === 'group');
        return friends.length + groupConversations.length === 0 ? (
          <NoFriendsState onFindPeople={openPeople} />
        ) : (
          <RowGroup isRaised>
            {groupConversations.map((conversation) => (
              <RecipientRow
                key={conversation.id}
                deckId={deckId}
                recipient={{ conversationId: conversation.id }}
                name={getConversationTitle(t, conversation)}
                avatar={<ChatAvatar groupId={conversation.groupId} person={null} />}
              />
            ))}
            {friends.map(({ person }) => (
              <RecipientRow
                key={person.id}
                deckId={deckId}
                recipient={{ userId: person.id }}
                name={person.displayName}
                avatar={<ChatAvatar person={person} />}
              />
            ))}
          </RowGroup>
        );
      }}
    </QueryContent>
  );
}

interface Props {
  /** Must not be private. */
  deck: { id: string };
  isVisible: boolean;
  onClose: () => void;
}

/** Sends one deck to any of the user's groups and friends. */
export function ShareDeckSheet({ deck, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('chat.deck.sendTo')}>
      <RecipientRows deckId={deck.id} onClose={onClose} />
    </Sheet>
  );
}
