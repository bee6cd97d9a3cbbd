import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../types/option';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined stands for All. */
  value: Value | undefined;
  onChange: (value: NoInfer<Value> | undefined) => void;
}

export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        selected={selectedOption !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
