import type { Test } from '@ankpath/core/contract/tests';
import { useRef } from 'react';
import { useSaveDraft } from '../../hooks/queries/useStaffTests';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSchemaForm, type SchemaForm } from '../../hooks/useSchemaForm';
import { testFormSchema, toTestInput, type TestFormValues } from './testForm';

export interface TestFormOptions {
  /** Undefined until the first save. */
  testId: string | undefined;
  initialValues: TestFormValues;
  onSaved?: (test: Test) => void;
}

export interface TestForm {
  form: SchemaForm<TestFormValues>;
  /** Unsaved changes from an earlier visit were found on this device. */
  isRestored: boolean;
  discardChanges: () => void;
  /** Validates and saves the draft, and on success calls `onSuccess`. */
  saveDraft: (onSuccess: (test: Test) => void) => void;
}

export function useTestForm({ testId, initialValues, onSaved }: TestFormOptions): TestForm {
  const saveMutation = useSaveDraft(testId);
  const successHandler = useRef<(test: Test) => void>(undefined);
  const form: SchemaForm<TestFormValues> = useSchemaForm<TestFormValues>({
    schema: testFormSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const submittedJson = JSON.stringify(form.getValues());
      const test = await saveMutation.mutateAsync(toTestInput(values));
      // Whatever was typed during a slow save stays in the form, as an unsaved change.
      if (JSON.stringify(form.getValues()) === submittedJson) {
        localDraft.resetForm(values);
      }
      onSaved?.(test);
      successHandler.current?.(test);
    },
  });
  const localDraft = useFormDraft(form, `test.${testId ?? 'new'}`);
  return {
    form,
    isRestored: localDraft.isRestored,
    discardChanges: () => localDraft.resetForm(),
    saveDraft(onSuccess) {
      successHandler.current = onSuccess;
      form.submitForm();
    },
  };
}
