import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text, type TextProps } from '../Text';

interface IconTextProps extends TextProps {
  icon: LucideIcon;
}

/** A line of detail after a small icon, such as a test's window. */
export function IconText({
  icon,
  variant = 'caption',
  color = 'textMuted',
  style,
  ...props
}: IconTextProps): ReactElement {
  return (
    <Row style={styles.shrink}>
      <Icon icon={icon} size={16} color={color} />
      <Text {...props} variant={variant} color={color} style={[styles.shrink, style]} />
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
