import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { IsFirstFrameContext } from '../components/Page/firstFrame';
import { TabBarLayout } from './TabBarLayout';
import type { TabName } from './tabs';

/** A boundary per screen keeps navigation and answer sync running when one screen crashes. */
function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const isFirstFrame = useDeferredValue(false, true);
  return (
    <IsFirstFrameContext value={isFirstFrame}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </IsFirstFrameContext>
  );
}

export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

export function createTabBarLayout(selectedTab: TabName): typeof renderScreenLayout {
  return props => (
    <TabBarLayout selectedTab={selectedTab}>{renderScreenLayout(props)}</TabBarLayout>
  );
}
