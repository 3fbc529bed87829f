import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, useConfirmation, useErrorToast } from '@/components/ui';
import { useFollow } from '@/hooks/people/useFollow';
import type { Schemas } from '@/services/api/types';

interface Props {
  person: Schemas['RelatedPerson'];
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({ person, size = 'small', style }: Props): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { isFollowing, setFollowing } = useFollow(person, useErrorToast());
  const name = person.displayName;
  const label = isFollowing
    ? t(person.isFollower ? 'people.follow.friends' : 'people.follow.following')
    : t(person.isFollower ? 'people.follow.followBack' : 'people.follow.follow');

  async function endFriendship(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('people.follow.unfollowTitle', { name }),
      message: t('people.follow.unfollowMessage'),
      confirmLabel: t('people.follow.unfollow'),
      isDestructive: true,
    });
    if (isConfirmed) setFollowing(false);
  }

  return (
    <Button
      label={label}
      accessibilityLabel={t('people.follow.label', { action: label, name })}
      icon={isFollowing && size === 'regular' ? 'check' : undefined}
      variant={isFollowing ? 'secondary' : 'primary'}
      size={size}
      onPress={isFollowing && person.isFollower ? endFriendship : () => setFollowing(!isFollowing)}
      style={style}
    />
  );
}
