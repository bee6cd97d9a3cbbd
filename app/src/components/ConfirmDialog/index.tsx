import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../../utils/errorMessage';
import { ConfirmActions, type ConfirmActionsProps } from '../ConfirmActions';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ConfirmDialogProps extends ConfirmActionsProps {
  visible: boolean;
  title: string;
  message: string;
  /** The failure of the confirmed action, such as a mutation's `error`. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  error,
  children,
  ...actionsProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={actionsProps.onCancel}
      footer={<ConfirmActions {...actionsProps} />}
    >
      <Text>{message}</Text>
      {children}
      {error ? <Notice tone="wrong" message={getErrorMessage(error)} /> : null}
    </Sheet>
  );
}
