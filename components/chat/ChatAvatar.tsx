import type { ReactElement } from 'react';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { getAvatarColor, IconTile } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

interface Props {
  groupId?: string | null;
  /** Null for a deleted account. */
  person: Schemas['Person'] | null;
  size?: number;
}

export function ChatAvatar({ groupId, person, size = sizes.touchTarget }: Props): ReactElement {
  if (groupId) return <IconTile icon="group" color={getAvatarColor(groupId)} size={size} />;
  if (person) return <PersonAvatar person={person} size={size} />;
  return <IconTile icon="person" color={colors.textSecondary} size={size} isRound />;
}
