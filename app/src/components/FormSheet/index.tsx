import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Sheet } from '../Sheet';
import { DiscardDialog } from '../UnsavedChangesGuard/DiscardDialog';

interface FormSheetProps {
  title: string;
  /** The result of `useSchemaForm`. */
  form: {
    submitForm: () => void;
    isSubmitting: boolean;
    submitError: string | undefined;
    hasUnsavedChanges: boolean;
  };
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
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const footer = (
    <>
      {summary}
      <ErrorText message={form.submitError} />
      <Button
        label={submitLabel ?? t('common.save')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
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
