import type { ReactElement } from 'react';
import { toggleItem } from '../../utils/toggleItem';
import { SelectControl, type SelectProps } from './SelectControl';

export interface SelectFieldProps<Value> extends SelectProps<Value> {
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function SelectField<Value>({
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactElement {
  const selectedValues = props.options.map(option => option.value).filter(other => other === value);
  return <SelectControl {...props} selectedValues={selectedValues} onSelect={onChange} />;
}

export interface MultiSelectFieldProps<Value> extends SelectProps<Value> {
  value: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => void;
}

export function MultiSelectField<Value>({
  value: values,
  onChange,
  ...props
}: MultiSelectFieldProps<Value>): ReactElement {
  return (
    <SelectControl
      {...props}
      multiple
      selectedValues={values}
      onSelect={value => onChange(toggleItem(values, value))}
    />
  );
}
