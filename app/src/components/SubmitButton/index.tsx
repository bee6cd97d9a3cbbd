import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

export interface SubmitState {
  submitForm: () => void;
  isSubmitting: boolean;
  submitError: string | undefined;
}

interface SubmitButtonProps {
  /** The result of `useSchemaForm`. */
  form: SubmitState;
  /** Defaults to Save. */
  label?: string;
  disabled?: boolean;
}

/** A form's button, below the reason why its last submit failed. */
export function SubmitButton({ form, label, disabled }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorText message={form.submitError} />
      <Button
        label={label ?? t('common.save')}
        loading={form.isSubmitting}
        disabled={disabled}
        onPress={form.submitForm}
      />
    </>
  );
}
