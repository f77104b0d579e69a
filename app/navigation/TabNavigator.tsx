import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LogTab } from '@/app/tabs/LogTab';
import { MoreTab } from '@/app/tabs/MoreTab';
import { ProgramsTab } from '@/app/tabs/ProgramsTab';
import { ProgressTab } from '@/app/tabs/ProgressTab';
import { StudioTab } from '@/app/tabs/StudioTab';
import { TabBar } from '@/components/navigation/TabBar';
import type { TabParamList } from '@/lib/navigation/routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Log" component={LogTab} />
      <Tabs.Screen name="Progress" component={ProgressTab} />
      <Tabs.Screen name="Programs" component={ProgramsTab} />
      <Tabs.Screen name="Studio" component={StudioTab} />
      <Tabs.Screen name="More" component={MoreTab} />
    </Tabs.Navigator>
  );
}
