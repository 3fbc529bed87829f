import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TopBar } from './TopBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TopBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    />
  );
}
