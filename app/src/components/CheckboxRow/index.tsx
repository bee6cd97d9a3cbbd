import type { ReactElement, ReactNode } from 'react';
import { ChoiceMark } from '../ChoiceMark';
import { ListRow } from '../ListRow';

interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  role?: 'checkbox' | 'radio';
  trailing?: ReactNode;
  disabled?: boolean;
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={value}
      title={label}
      subtitle={description}
      leading={<ChoiceMark kind={role} checked={value} />}
      showChevron={false}
      onPress={() => onChange(!value)}
    />
  );
}
