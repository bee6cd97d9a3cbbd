import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  /** The failure of the confirmed action, such as a mutation's `error`. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  loading,
  error,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Row wrap>
      <Button label={cancelLabel ?? t('common.cancel')} variant="outline" grow onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        grow
        loading={loading}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} footer={footer}>
      <Text>{message}</Text>
      {children}
      {error ? <Notice tone="wrong" message={getErrorMessage(error)} /> : null}
    </Sheet>
  );
}
