import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupSettingsScreen } from '@/components/groups/GroupSettingsScreen';

export default function GroupSettingsRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <GroupSettingsScreen groupId={groupId} />;
}
