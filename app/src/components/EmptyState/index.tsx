import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { IconDisc } from '../IconDisc';
import { Column } from '../Layout';
import { Text } from '../Text';

export interface EmptyStateProps {
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: ButtonProps;
}

export function EmptyState({
  message,
  title,
  icon = Inbox,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="gap" style={styles.container}>
      <IconDisc icon={icon} size={56} />
      {title !== undefined && (
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
      )}
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.md },
  message: { maxWidth: 360 },
});
