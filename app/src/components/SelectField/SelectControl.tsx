import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../types/option';
import { Field, FieldBox, type FieldProps } from '../Field';
import { FieldButton } from '../FieldButton';
import { OptionSheet } from '../OptionSheet';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  disabled?: boolean;
}

interface SelectControlProps<Value> extends SelectProps<Value> {
  selectedValues: readonly Value[];
  multiple?: boolean;
  onSelect: (value: Value) => void;
}

export function SelectControl<Value>({
  label,
  hint,
  error,
  grow,
  focusRef,
  placeholder,
  disabled,
  ...sheetProps
}: SelectControlProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = sheetProps.options
    .filter(option => sheetProps.selectedValues.includes(option.value))
    .map(option => option.label);
  return (
    <Field label={label} hint={hint} error={error} grow={grow} focusRef={focusRef}>
      <FieldBox hasError={Boolean(error)} disabled={disabled}>
        <FieldButton
          label={label}
          text={selectedLabels.join(', ')}
          placeholder={placeholder ?? t('common.choose')}
          icon={ChevronDown}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
      </FieldBox>
      {isOpen && <OptionSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
