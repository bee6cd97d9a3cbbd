import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabName } from './tabs';

interface TabBarLayoutProps {
  selectedTab: TabName;
  children: ReactNode;
}

/** Shows the tab bar on a stack screen, which covers the tab navigator's own. */
export function TabBarLayout({ selectedTab, children }: TabBarLayoutProps): ReactElement {
  const navigation = useNavigation();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <BottomTabBarHeightContext value={tabBarHeight}>
      {children}
      <FloatingTabBar
        selectedTab={selectedTab}
        onSelect={screen => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        onHeightChange={setTabBarHeight}
      />
    </BottomTabBarHeightContext>
  );
}
