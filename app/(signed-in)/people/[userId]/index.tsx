import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FriendProfileScreen } from '@/components/profile/FriendProfileScreen';

export default function FriendProfileRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <FriendProfileScreen userId={userId} />;
}
