import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { HelpScreen } from '../screens/help/HelpScreen';
import { PrivacyScreen } from '../screens/help/PrivacyScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { getAdapters } from '../services/adapters';
import { useSessionStore } from '../store/sessionStore';
import { useTheme, type Theme } from '../theme';
import type { StackRoutes } from '../types/navigation';
import { createLinking } from './linking';
import { RoleTabs } from './RoleTabs';
import { createTabBarLayout, renderScreenLayout } from './screenLayout';
import { STACK_SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackRoutes>();

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

export function RootNavigator(): ReactElement {
  const role = useSessionStore(state => state.session?.user.role);
  const theme = useTheme();
  const { basePath } = getAdapters().settings;
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const linking = useMemo(() => (basePath ? createLinking(basePath) : undefined), [basePath]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {role ? (
          <>
            <Stack.Screen name="Tabs" component={RoleTabs} />
            <Stack.Screen name="Menu" component={MenuScreen} />
            {STACK_SCREENS.filter(screen => screen.roles.includes(role)).map(
              ({ name, component, tab, options }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component as ComponentType}
                  layout={tab && createTabBarLayout(tab)}
                  options={options}
                />
              ),
            )}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        <Stack.Group navigationKey={role ?? 'signedOut'}>
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
