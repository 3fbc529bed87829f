import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FollowListScreen } from '@/components/profile/FollowListScreen';

export default function FollowingRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <FollowListScreen userId={userId} kind="following" />;
}
