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

  function describeRelation(): string | null {
    if (person.isFollower && !person.isFollowing) return t('people.follow.followsYou');
    if (mutualFriendCount === 0) return null;
    return t('people.follow.mutualFriends', { count: mutualFriendCount });
  }

  return (
    <Row
      title={person.displayName}
      identifier={t('people.handle', { handle: person.handle })}
      subtitle={describeRelation()}
      leading={<PersonAvatar person={person} />}
      trailing={person.id !== userId && <FollowButton person={person} />}
      onPress={() => router.push(`/people/${person.id}`)}
    />
  );
}
