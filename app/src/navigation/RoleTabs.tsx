import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useSessionRefresh } from '../hooks/queries/useSessionRefresh';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useAttemptRecovery } from '../hooks/useAttemptRecovery';
import { useReceiptInvalidation } from '../hooks/useReceiptInvalidation';
import type { TabRoutes } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';
import { renderScreenLayout } from './screenLayout';
import { TABS, TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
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
