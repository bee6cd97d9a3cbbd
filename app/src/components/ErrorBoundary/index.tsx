import { Component, type ReactNode } from 'react';
import { reportError } from '../../services/crashReports';
import { CrashState } from './CrashState';

interface ErrorBoundaryProps {
  /** Defaults to a full-screen message with Retry. */
  fallback?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return this.props.fallback ?? <CrashState onRetry={() => this.setState({ hasError: false })} />;
  }
}
