import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const CHECKED_ICONS = { checkbox: SquareCheck, radio: CircleDot };
const UNCHECKED_ICONS = { checkbox: Square, radio: Circle };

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
  const icon = value ? CHECKED_ICONS[role] : UNCHECKED_ICONS[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={value}
      title={label}
      subtitle={description}
      leading={<Icon icon={icon} size={22} color={value ? 'text' : 'textMuted'} />}
      showChevron={false}
      onPress={() => onChange(!value)}
    />
  );
}
