import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';

interface ExpandableRowProps {
  title: string;
  icon?: LucideIcon;
  /** Rendered below the row while it is expanded. */
  children: ReactNode;
}

export function ExpandableRow({ title, icon, children }: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="none">
      <ListRow
        icon={icon}
        title={title}
        aria-expanded={isExpanded}
        showChevron={false}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </Column>
  );
}
