import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  /** `title` and `confirmLabel` default to the button's label. */
  dialog: { message: string; title?: string; confirmLabel?: string; destructive?: boolean };
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  /** Shown in the dialog, below its message. */
  children?: ReactNode;
}

/** A button that asks before it runs its action. */
export function ConfirmButton({
  dialog,
  onConfirm,
  children,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => setIsOpen(false) });

  function openDialog(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button {...buttonProps} loading={action.isPending} onPress={openDialog} />
      <ConfirmDialog
        title={buttonProps.label}
        confirmLabel={buttonProps.label}
        {...dialog}
        visible={isOpen}
        loading={action.isPending}
        error={action.error}
        onConfirm={action.mutate}
        onCancel={() => setIsOpen(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
