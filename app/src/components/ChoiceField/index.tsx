import type { ReactElement } from 'react';
import type { Option } from '../../types/option';
import { Chip } from '../Chip';
import { Field, type FieldProps } from '../Field';
import { Row } from '../Layout';

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

/** One choice among a few short options, all in view. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} wrap>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
