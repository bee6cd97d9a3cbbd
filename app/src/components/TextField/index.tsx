import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, FieldBox, type FieldProps } from '../Field';
import { IconButton } from '../IconButton';
import { TextInput, type TextInputProps } from '../TextInput';

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** Hides the text, and adds a button that shows it. */
  password?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  focusRef,
  onChange,
  password,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} grow={grow} focusRef={focusRef}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused} disabled={inputProps.readOnly}>
        <TextInput
          aria-label={label}
          secureTextEntry={password && !isRevealed}
          {...(password && PASSWORD_PROPS)}
          {...inputProps}
          style={[inputProps.multiline && styles.multiline, inputProps.style]}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {password && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            color="textMuted"
            label={t(isRevealed ? 'common.hideTypedText' : 'common.showTypedText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, verticalAlign: 'top' } });
