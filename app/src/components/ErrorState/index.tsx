import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../services/api/apiError';
import { getErrorMessage } from '../../utils/errorMessage';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Replaces the general message when the cause is the connection. */
  offlineMessage?: string;
}

export function ErrorState({ error, onRetry, offlineMessage }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t('common.errors.loadFailed')}
      message={isOffline && offlineMessage ? offlineMessage : getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
