import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { JournalScreen } from '@/features/journal/ui/screens/JournalScreen';
import { ProgressScreen } from '@/features/progress/ui/screens/ProgressScreen';
import { SettingsScreen } from '@/features/settings/ui/screens/SettingsScreen';
import { TodayScreen } from '@/features/today/ui/screens/TodayScreen';
import type { TabRoutes } from '@/shared/navigation/routes';

import { BackgroundTasks } from '../BackgroundTasks';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <>
      <BackgroundTasks />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Journal" component={JournalScreen} />
        <Tabs.Screen name="Progress" component={ProgressScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}
