import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '../Sheet';
import { SubmitButton, type SubmitState } from '../SubmitButton';
import { DiscardDialog } from '../UnsavedChangesGuard/DiscardDialog';

interface FormSheetProps {
  title: string;
  /** The result of `useSchemaForm`. */
  form: SubmitState & { hasUnsavedChanges: boolean };
  submitLabel?: string;
  /** Stays above the submit button. */
  summary?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, open for as long as it is mounted. It asks before discarding changes. */
export function FormSheet({
  title,
  form,
  submitLabel,
  summary,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const footer = (
    <>
      {summary}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <Sheet
      visible
      title={title}
      footer={footer}
      onClose={form.hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose}
    >
      {children}
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </Sheet>
  );
}
