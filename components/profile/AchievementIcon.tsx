import type { ReactElement } from 'react';

import { AchievementBadge } from '@/components/ui';
import { achievementAppearances } from '@/constants/achievements';
import type { Schemas } from '@/services/api/types';

interface Props {
  achievement: Schemas['Achievement'];
  size: number;
}

export function AchievementIcon({ achievement, size }: Props): ReactElement {
  const { code, isUnlocked, value, target } = achievement;
  return (
    <AchievementBadge
      {...achievementAppearances[code]}
      isUnlocked={isUnlocked}
      progress={value / target}
      size={size}
    />
  );
}
