import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import { useAvatarSource } from '@/hooks/people/useAvatarSource';

interface Props {
  person: { id: string; displayName: string; avatarKey: string | null };
  size?: number;
  ringProgress?: number;
}

export function PersonAvatar({ person, ...avatarProps }: Props): ReactElement {
  const imageSource = useAvatarSource(person.avatarKey);
  return (
    <Avatar
      name={person.displayName}
      colorSeed={person.id}
      imageSource={imageSource}
      {...avatarProps}
    />
  );
}
