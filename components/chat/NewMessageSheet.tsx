import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import {
  EmptyState,
  QueryContent,
  Row,
  RowGroup,
  Sheet,
  SkeletonRows,
  useErrorToast,
} from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';
import { useFriends } from '@/hooks/people/useFriends';

interface Props {
  isVisible: boolean;
  onClose: () => void;
}

function FriendRows({ onSelect }: { onSelect: (userId: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useFriends()} skeleton={<SkeletonRows rowCount={3} />}>
      {(friends) =>
        friends.length === 0 ? (
          <EmptyState
            isCompact
            icon="friends"
            title={t('chat.friends.emptyTitle')}
            message={t('chat.friends.emptyMessage')}
          />
        ) : (
          <RowGroup isRaised>
            {friends.map(({ person }) => (
              <Row
                key={person.id}
                title={person.displayName}
                identifier={t('people.handle', { handle: person.handle })}
                leading={<PersonAvatar person={person} />}
                onPress={() => onSelect(person.id)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
}

export function NewMessageSheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { openDirectChat } = useOpenDirectChat(useErrorToast());
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('chat.list.newMessage')}>
      <FriendRows
        onSelect={(userId) => {
          onClose();
          openDirectChat(userId);
        }}
      />
    </Sheet>
  );
}
