import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import {
  CONTROL_HEIGHT,
  createStylesHook,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  gold: 'onGold',
  outline: 'text',
  plain: 'text',
  danger: 'onFill',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  compact?: boolean;
  /** Shares the remaining width of a row. */
  grow?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  compact,
  grow,
  disabled,
  loading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} size={18} color={color} />}
      <Text variant="label" weight="bold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  gold: { backgroundColor: colors.gold },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  danger: { backgroundColor: colors.tones.wrong.fill },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.gap },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
