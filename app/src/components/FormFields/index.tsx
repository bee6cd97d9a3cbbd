import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type RefCallBack,
} from 'react-hook-form';
import { ChoiceField, type ChoiceFieldProps } from '../ChoiceField';
import { DateTimeField, type DateFieldProps } from '../DateField';
import { ErrorText } from '../ErrorText';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from '../SelectField';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

/** A field's props, with its value and error supplied by react-hook-form. */
type BoundProps<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

interface BoundValue<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  error: string | undefined;
  focusRef: RefCallBack;
}

function useBoundValue<Values extends FieldValues, Value>(
  { control, name }: Binding<Values>,
  emptyValue: Value,
): BoundValue<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value ?? emptyValue,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
}

/** Also for numbers: the form holds the typed text, and the schema converts it on submit. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, Omit<TextFieldProps, 'ref'>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      onBlur={field.onBlur}
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Value>(
  props: BoundProps<Values, SelectFieldProps<Value>>,
): ReactElement {
  return <SelectField {...props} {...useBoundValue(props, null)} />;
}

export function FormMultiSelectField<Values extends FieldValues, Value>(
  props: BoundProps<Values, MultiSelectFieldProps<Value>>,
): ReactElement {
  return <MultiSelectField {...props} {...useBoundValue<Values, Value[]>(props, [])} />;
}

export function FormChoiceField<Values extends FieldValues, Value>(
  props: BoundProps<Values, ChoiceFieldProps<Value>>,
): ReactElement {
  return <ChoiceField {...props} {...useBoundValue(props, null)} />;
}

export function FormDateTimeField<Values extends FieldValues>(
  props: BoundProps<Values, DateFieldProps>,
): ReactElement {
  return <DateTimeField {...props} {...useBoundValue(props, '')} />;
}

export function FormSwitchRow<Values extends FieldValues>(
  props: BoundProps<Values, SwitchRowProps>,
): ReactElement {
  const { value, onChange, error } = useBoundValue(props, false);
  return (
    <>
      <SwitchRow {...props} value={value} onChange={onChange} />
      <ErrorText message={error} />
    </>
  );
}
