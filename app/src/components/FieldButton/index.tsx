import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface FieldButtonProps {
  label: string;
  /** The current value. `placeholder` is shown while it is empty. */
  text: string;
  placeholder: string;
  icon: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** The content of a FieldBox whose value is chosen in a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  disabled,
  onPress,
}: FieldButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      disabled={disabled}
      style={styles.button}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Text
        variant="reading"
        color={text && !disabled ? 'text' : 'textMuted'}
        numberOfLines={3}
        grow
      >
        {text || placeholder}
      </Text>
      <Icon icon={icon} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
  },
});
