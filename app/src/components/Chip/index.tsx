import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon = selected && role === 'checkbox' ? Check : undefined,
  trailingIcon,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected === true}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
