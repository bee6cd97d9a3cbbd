import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ComponentType, type ReactElement } from 'react';
import { useSessionRefresh } from '../hooks/queries/useSessionRefresh';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useAttemptRecovery } from '../hooks/useAttemptRecovery';
import { useReceiptInvalidation } from '../hooks/useReceiptInvalidation';
import type { TabRoutes } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';
import { renderScreenLayout } from './screenLayout';
import { TABS, TABS_BY_ROLE, type TabName } from './tabs';

const Tab = createBottomTabNavigator<TabRoutes>();

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <FloatingTabBar
      selectedTab={state.routeNames[state.index] as TabName}
      onSelect={name => navigation.navigate(name, undefined, { merge: true })}
      onHeightChange={reportHeight}
    />
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <NavigatorTabBar {...props} />;
}

function AttemptEffects(): null {
  useAttemptRecovery();
  useReceiptInvalidation();
  return null;
}

/** The bottom of the stack, so it stays mounted for the whole session. */
export function RoleTabs(): ReactElement {
  const { role } = useCurrentUser();
  useSessionRefresh();
  return (
    <>
      {role === 'student' && <AttemptEffects />}
      <Tab.Navigator
        screenLayout={renderScreenLayout}
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        {TABS_BY_ROLE[role].map(name => (
          <Tab.Screen key={name} name={name} component={TABS[name].component as ComponentType} />
        ))}
      </Tab.Navigator>
    </>
  );
}
