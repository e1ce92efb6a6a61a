import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { listRoutes, tabRoutes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {listRoutes(tabRoutes).map(([name, { component, requires }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          layout={({ children }) => <ScreenGuard requires={requires}>{children}</ScreenGuard>}
        />
      ))}
    </Tabs.Navigator>
  );
}
