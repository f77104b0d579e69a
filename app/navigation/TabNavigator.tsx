import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogTab } from '@/app/tabs/LogTab';
import { MoreTab } from '@/app/tabs/MoreTab';
import { ProgramsTab } from '@/app/tabs/ProgramsTab';
import { ProgressTab } from '@/app/tabs/ProgressTab';
import { StudioTab } from '@/app/tabs/StudioTab';
import { getTabBarHeight, TabBar } from '@/components/navigation/TabBar';
import { TabContent } from '@/components/navigation/TabContent';
import type { TabParamList } from '@/lib/navigation/routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  // The tabs use this height until TabBar reports its layout, so their padding is right in the first render.
  const tabBarStyle = { height: getTabBarHeight(useSafeAreaInsets().bottom) };
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabContent routeKey={route.key}>{children}</TabContent>}
      screenOptions={{ headerShown: false, tabBarStyle }}
    >
      <Tabs.Screen name="Log" component={LogTab} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressTab} />
      <Tabs.Screen name="Programs" getComponent={() => ProgramsTab} />
      <Tabs.Screen name="Studio" getComponent={() => StudioTab} />
      <Tabs.Screen name="More" getComponent={() => MoreTab} />
    </Tabs.Navigator>
  );
}
