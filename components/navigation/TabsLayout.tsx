import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TAB_NAMES, TopBar } from './TopBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TopBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {TAB_NAMES.map((tabName) => (
        <Tabs.Screen key={tabName} name={tabName} />
      ))}
    </Tabs>
  );
}
