import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  QueryContent,
  Row,
  RowGroup,
  Sheet,
  SkeletonRows,
  Tag,
} from '@/components/ui';
import { colors } from '@/constants/theme';
import { useConversations } from '@/hooks/chat/useConversations';
import { type ShareRecipient, useShareDeck } from '@/hooks/chat/useShareDeck';
import { useFriends } from '@/hooks/people/useFriends';
import { getErrorMessage } from '@/i18n/error-message';

import { getConversationTitle } from './chat-text';
import { ChatAvatar } from './ChatAvatar';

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

function RecipientRows({ deckId }: { deckId: string }): ReactElement {
  const { t } = useTranslation();
  const groupConversations = (useConversations().data ?? []).filter(({ kind }) => kind === 'group');
  return (
    <QueryContent query={useFriends()} skeleton={<SkeletonRows rowCount={3} />}>
      {(friends) =>
        friends.length + groupConversations.length === 0 ? (
          <EmptyState
            isCompact
            icon="friends"
            title={t('chat.friends.emptyTitle')}
            message={t('chat.friends.emptyMessage')}
          />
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
        )
      }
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
      <RecipientRows deckId={deck.id} />
    </Sheet>
  );
}
