import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupScreen } from '@/components/groups/GroupScreen';

export default function GroupRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <GroupScreen key={groupId} groupId={groupId} />;
}
