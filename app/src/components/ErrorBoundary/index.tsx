import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { reportError } from '../../services/crashReports';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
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
    return (
      <Column justify="center" grow>
        <EmptyState
          icon={CircleAlert}
          title={i18n.t('common.errors.crashTitle')}
          message={i18n.t('common.errors.crashMessage')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Column>
    );
  }
}
