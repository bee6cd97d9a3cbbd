import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, createStylesHook, radii } from '../../theme';
import { ErrorText } from '../ErrorText';
import { Column } from '../Layout';
import { ScrollToViewContext } from '../ScrollArea/useScrollToView';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a row. */
  grow?: boolean;
  /** Takes react-hook-form's `field.ref`, so that a failed submit scrolls to the field. */
  focusRef?: Ref<{ focus(): void }>;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  grow,
  focusRef,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({
    focus() {
      if (viewRef.current) {
        scrollToView?.(viewRef.current);
      }
    },
  }));
  return (
    <Column ref={viewRef} collapsable={false} gap="xs" grow={grow}>
      <Text variant="label">{label}</Text>
      {children}
      {hint !== undefined && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      <ErrorText message={error} />
    </Column>
  );
}

interface FieldBoxProps {
  hasError: boolean;
  isFocused?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

/** The filled, underlined box that holds an input. */
export function FieldBox({ hasError, isFocused, disabled, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderBottomWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.tones.info.text },
  invalid: { borderColor: colors.tones.wrong.text },
  disabled: { borderColor: colors.border },
}));
