import type { CalendarDate, Timestamp } from '@ankpath/core/contract/common';
import { getIndiaDayStart, toIndiaDate } from '@ankpath/core/rules/time';
import type { ReactElement } from 'react';
import { getAdapters } from '../../services/adapters';
import type { DatePickerProps } from '../../types/adapters';
import { Field, FieldBox, type FieldProps } from '../Field';

export interface DateFieldProps<Value extends string = string> extends FieldProps {
  /** Empty until a value is chosen. */
  value: Value;
  minimum?: Value;
  onChange: (value: Value) => void;
}

function PickerField({
  hint,
  error,
  grow,
  focusRef,
  ...pickerProps
}: FieldProps & DatePickerProps): ReactElement {
  const { DatePicker } = getAdapters();
  return (
    <Field label={pickerProps.label} hint={hint} error={error} grow={grow} focusRef={focusRef}>
      <FieldBox hasError={Boolean(error)}>
        <DatePicker {...pickerProps} />
      </FieldBox>
    </Field>
  );
}

export function DateField({
  value,
  minimum,
  onChange,
  ...props
}: DateFieldProps<CalendarDate>): ReactElement {
  return (
    <PickerField
      {...props}
      mode="date"
      value={value ? getIndiaDayStart(value) : null}
      minimum={minimum ? getIndiaDayStart(minimum) : undefined}
      onChange={time => onChange(time ? toIndiaDate(time) : '')}
    />
  );
}

export function DateTimeField({
  value,
  minimum,
  onChange,
  ...props
}: DateFieldProps<Timestamp>): ReactElement {
  return (
    <PickerField
      {...props}
      mode="datetime"
      value={value ? new Date(value) : null}
      minimum={minimum ? new Date(minimum) : undefined}
      onChange={time => onChange(time?.toISOString() ?? '')}
    />
  );
}
