import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export type VerdictTone = 'right' | 'wrong' | 'neutral';

export function Verdict({ label, tone }: { label: string; tone: VerdictTone }): ReactElement {
  return (
    <Row gap="xs" style={styles.verdict}>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
      {tone !== 'neutral' && <Icon icon={tone === 'right' ? Check : X} size={18} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({ verdict: { marginLeft: 'auto' } });
