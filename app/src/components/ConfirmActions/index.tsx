import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../Layout';

export interface ConfirmActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmActions({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  loading,
}: ConfirmActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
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
}
