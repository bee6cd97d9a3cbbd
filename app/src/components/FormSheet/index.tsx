import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreventUnload } from '../../hooks/usePreventUnload';
import { ConfirmActions } from '../ConfirmActions';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { SubmitButton, type SubmitState } from '../SubmitButton';

interface FormSheetProps {
  title: string;
  /** The result of `useSchemaForm`. */
  form: SubmitState & { hasUnsavedChanges: boolean };
  submitLabel?: string;
  submitDisabled?: boolean;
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
  submitDisabled,
  summary,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  usePreventUnload(form.hasUnsavedChanges);

  const footer = isConfirmingClose ? (
    <>
      <Notice
        tone="caution"
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
      />
      <ConfirmActions
        destructive
        confirmLabel={t('common.unsaved.discard')}
        cancelLabel={t('common.unsaved.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </>
  ) : (
    <>
      {summary}
      <SubmitButton form={form} label={submitLabel} disabled={submitDisabled} />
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
    </Sheet>
  );
}
