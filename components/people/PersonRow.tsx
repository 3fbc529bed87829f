import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { FollowButton } from './FollowButton';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  person: Schemas['RelatedPerson'];
  mutualFriendCount?: number;
}

export function PersonRow({ person, mutualFriendCount = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const details: string[] = [t('people.handle', { handle: person.handle })];
  if (person.isFollower && !person.isFollowing) {
    details.push(t('people.follow.followsYou'));
  } else if (mutualFriendCount > 0) {
    details.push(t('people.follow.mutualFriends', { count: mutualFriendCount }));
  }

  return (
    <Row
      title={person.displayName}
      subtitle={details.join('\n')}
      leading={<PersonAvatar person={person} />}
      trailing={person.id !== userId && <FollowButton person={person} />}
      onPress={() => router.push(`/people/${person.id}`)}
    />
  );
}
