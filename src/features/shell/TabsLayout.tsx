import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { RequirePairing } from './RequirePairing';
import { TabBar } from './TabBar';

const TABS_THAT_NEED_PAIRING = ['index', 'live'];

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) =>
        TABS_THAT_NEED_PAIRING.includes(route.name) ? (
          <RequirePairing>{children}</RequirePairing>
        ) : (
          children
        )
      }
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="orders" />
      <Tabs.Screen name="live" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
