import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlertsScreen } from '@/features/alerts/AlertsScreen';
import { useUnreadAlertBadge } from '@/features/alerts/queries';
import { ScreenerScreen } from '@/features/screener/ScreenerScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { StrategiesScreen } from '@/features/strategies/StrategiesScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const alertBadge = useUnreadAlertBadge();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Screener" component={ScreenerScreen} />
      <Tabs.Screen name="Strategies" component={StrategiesScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} options={{ tabBarBadge: alertBadge }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
