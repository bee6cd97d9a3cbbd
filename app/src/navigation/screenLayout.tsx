import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';

/** A boundary per screen keeps navigation and answer sync running when one screen crashes. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
