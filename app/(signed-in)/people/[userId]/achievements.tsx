import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AchievementsScreen } from '@/components/profile/AchievementsScreen';

export default function AchievementsRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <AchievementsScreen userId={userId} />;
}
