import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { BodyFormScreen } from '../screens/body/BodyFormScreen';
import { DoseFormScreen } from '../screens/dose/DoseFormScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { EarlierPlansScreen } from '../screens/plan/EarlierPlansScreen';
import { PlanFormScreen } from '../screens/plan/PlanFormScreen';
import { ClearDataScreen } from '../screens/settings/ClearDataScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';
import type { TabRoutes } from '../widgets/navigation/routes';
import { TabBar } from '../widgets/navigation/TabBar';
import { RootStack, Stack } from './RootStack';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const TabNavigator = (): ReactElement => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Log" component={LogScreen} />
    <Tab.Screen name="Trends" component={TrendsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export const MainNavigator = memo((): ReactElement => (
  <RootStack>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {/* Not a modal: closing the iOS share sheet can dismiss a modal parent. */}
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="ClearData" component={ClearDataScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
      <Stack.Screen name="PlanForm" component={PlanFormScreen} />
      <Stack.Screen name="EarlierPlans" component={EarlierPlansScreen} />
      <Stack.Screen name="DoseForm" component={DoseFormScreen} />
      <Stack.Screen name="BodyForm" component={BodyFormScreen} />
    </Stack.Group>
  </RootStack>
));
