import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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

/** Equal columns. With large system text, each takes the width of its text and the row wraps. */
export function StatRow({ stats, onInk }: StatRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row align="flex-start" gap={isLargeText ? 'md' : 'xs'} wrap={isLargeText}>
      {stats.map(({ value, label }) => (
        <Column key={label} accessible gap="none" grow={!isLargeText} style={styles.stat}>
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

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: '100%' } });
