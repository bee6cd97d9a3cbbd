import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { i18n } from '../i18n';
import { showErrorNotice, showInfoNotice } from '../services/notices';
import { cacheStorage } from '../services/storage';

interface FormDraft<Values> {
  isRestored: boolean;
  /** Deletes the stored draft and resets the form to `values`, or else to its saved values. */
  resetForm: (values?: Values) => void;
}

/**
 * Stores every change on the device, and restores it when the same editor opens again.
 * A draft can hold an answer key, so it is in the storage that signing out clears.
 */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draftId: string,
): FormDraft<Values> {
  const { reset, subscribe } = form;
  const storageKey = `draft.${draftId}`;
  const [isRestored, setIsRestored] = useState(false);
  const hasDraft = useRef(false);

  useEffect(() => {
    cacheStorage.getItem(storageKey).then(json => {
      if (json !== null && !hasDraft.current) {
        reset(JSON.parse(json), { keepDefaultValues: true });
        hasDraft.current = true;
        setIsRestored(true);
      }
    }, showErrorNotice);

    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // A reset names no field.
        if (name !== undefined) {
          hasDraft.current = true;
          cacheStorage.setItem(storageKey, JSON.stringify(values)).catch(showErrorNotice);
        }
      },
    });

    return () => {
      unsubscribe();
      if (hasDraft.current) {
        showInfoNotice(i18n.t('questions.draft.kept'));
      }
    };
  }, [storageKey, reset, subscribe]);

  return {
    isRestored,
    resetForm(values) {
      reset(values);
      hasDraft.current = false;
      setIsRestored(false);
      cacheStorage.removeItem(storageKey).catch(showErrorNotice);
    },
  };
}
