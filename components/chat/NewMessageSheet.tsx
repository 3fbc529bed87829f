import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { QueryContent, Row, RowGroup, Sheet, SkeletonRows, useErrorToast } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';
import { useFriends } from '@/hooks/people/useFriends';

import { NoFriendsState } from './NoFriendsState';

interface Props {
  isVisible: boolean;
  onClose: () => void;
}

interface FriendRowsProps {
  onSelect: (userId: string) => void;
  onFindPeople: () => void;
}

function FriendRows({ onSelect, onFindPeople }: FriendRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useFriends()} skeleton={<SkeletonRows rowCount={3} />}>
      {(friends) =>
        friends.length === 0 ? (
          <NoFriendsState onFindPeople={onFindPeople} />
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
        onFindPeople={() => {
          onClose();
          router.setParams({ section: 'people' });
        }}
        onSelect={(userId) => {
          onClose();
          openDirectChat(userId);
        }}
      />
    </Sheet>
  );
}
