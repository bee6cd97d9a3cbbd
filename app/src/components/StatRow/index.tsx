import type { ReactElement } from 'react';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface Stat {
  value: string;
  label: string;
}

interface StatRowProps {
  stats: Stat[];
  /** Set inside an ink card. */
  onInk?: boolean;
}

export function StatRow({ stats, onInk }: StatRowProps): ReactElement {
  return (
    <Row align="flex-start" gap="xs">
      {stats.map(({ value, label }) => (
        <Column key={label} accessible gap="none" grow>
          <Text variant="heading" align="center" color={onInk ? 'onInk' : 'text'}>
            {value}
          </Text>
          <Text variant="caption" align="center" color={onInk ? 'onInkMuted' : 'textMuted'}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
