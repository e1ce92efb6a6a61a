import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { NewOrderAlert } from '@/screens/consoles/merchant/NewOrderAlert';

import { linking } from './linking';
import { listRoutes, stackRoutes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

interface RootNavigatorProps {
  ignoresLaunchLink: boolean;
  /** Called once the first screen is mounted. */
  onReady: () => void;
}

export function RootNavigator({ ignoresLaunchLink, onReady }: RootNavigatorProps) {
  const theme = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <NavigationContainer
      linking={linking}
      onReady={onReady}
      initialState={ignoresLaunchLink ? { routes: [{ name: 'Tabs' }] } : undefined}
      theme={createNavigationTheme(theme)}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children, state }) => (
          <NewOrderAlert isConsoleFocused={state.routes[state.index]?.name === 'MerchantConsole'}>
            {children}
          </NewOrderAlert>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listRoutes(stackRoutes).map(([name, { component, requires, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            layout={({ children }) => <ScreenGuard requires={requires}>{children}</ScreenGuard>}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
