import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Beside the title, or below it when the system's text is large. */
  badge?: ReactNode;
  /** Must hold no control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  showChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      {leading}
      <Column gap="none" grow>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isLargeText && badge ? <Row style={styles.badgeBelow}>{badge}</Row> : null}
      </Column>
      {!isLargeText && badge}
      {trailing}
      {showChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, touchableProps.disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.xs,
  },
  badgeBelow: { paddingVertical: spacing.xs },
  disabled: { opacity: 0.4 },
});
