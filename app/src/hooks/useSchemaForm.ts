import { VALIDATION_OPTIONS } from '@ankpath/core/contract/common';
import { joiResolver } from '@hookform/resolvers/joi';
import type { TFunction } from 'i18next';
import type { LanguageMessages, ObjectSchema } from 'joi';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/apiError';
import { getErrorMessage } from '../utils/errorMessage';

interface SchemaFormOptions<Values extends FieldValues> {
  schema: ObjectSchema;
  defaultValues: DefaultValues<Values>;
  /** Receives the values as `schema` converts them. The form shows whatever it throws. */
  onSubmit: (values: Values) => unknown;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last submit failed. Show it near the submit button. */
  submitError: string | undefined;
  /** False during a submit, so that `onSubmit` can close the screen. */
  hasUnsavedChanges: boolean;
}

/** `{#limit}` in these texts is a joi template variable. */
function getValidationMessages(t: TFunction): LanguageMessages {
  const messages = t('common.validation', { returnObjects: true });
  return {
    'any.required': messages.required,
    'any.only': messages.chooseOne,
    'string.base': messages.required,
    'string.empty': messages.required,
    'string.min': messages.minLength,
    'string.max': messages.maxLength,
    'string.alphanum': messages.alphanumeric,
    'string.isoDate': messages.date,
    'number.base': messages.number,
    'number.unsafe': messages.number,
    'number.integer': messages.integer,
    'number.min': messages.minValue,
    'number.max': messages.maxValue,
    'number.greater': messages.greaterValue,
    'number.positive': messages.positive,
    'number.precision': messages.precision,
    'array.min': messages.minItems,
    'array.max': messages.maxItems,
  };
}

export function useSchemaForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values>): SchemaForm<Values> {
  const { t } = useTranslation();
  const form = useForm<Values>({
    defaultValues,
    resolver: joiResolver(schema, { ...VALIDATION_OPTIONS, messages: getValidationMessages(t) }),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      const isFormField = get(form.getValues(), field) !== undefined;
      form.setError(
        isFormField ? (field as Path<Values>) : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  const hasErrors = Object.keys(errors).length > 0;
  return {
    ...form,
    submitForm() {
      if (!isSubmitting) {
        void form.handleSubmit(submitValues)();
      }
    },
    isSubmitting,
    submitError: hasErrors ? (errors.root?.message ?? t('common.errors.checkFields')) : undefined,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
