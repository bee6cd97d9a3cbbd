import { QUESTION_WITHDRAWN_CODE } from '@ankpath/core/contract/practice';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { hasErrorCode, isConnectionError } from '../../../services/api/apiError';
import { getErrorMessage } from '../../../utils/errorMessage';

interface FailureFooterProps {
  error: Error;
  onResend: () => void;
  onNext: () => void;
}

export function FailureFooter({ error, onResend, onNext }: FailureFooterProps): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, QUESTION_WITHDRAWN_CODE)) {
    return (
      <>
        <Notice message={t('practice.session.withdrawn')} />
        <Button label={t('practice.session.next')} onPress={onNext} />
      </>
    );
  }
  return (
    <>
      {isConnectionError(error) ? (
        <Notice tone="caution" icon={CloudOff} message={t('practice.session.unsent')} />
      ) : (
        <Notice tone="wrong" message={getErrorMessage(error)} />
      )}
      <Button icon={RefreshCw} label={t('practice.session.resend')} onPress={onResend} />
    </>
  );
}
