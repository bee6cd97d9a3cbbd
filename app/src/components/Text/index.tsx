import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  COLOR_NAMES,
  createStylesHook,
  fonts,
  resolveColor,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';
import { ScaleLimitedText } from './ScaleLimitedText';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const BaseText = props.maxFontSizeMultiplier ? ScaleLimitedText : NativeText;
  return (
    <BaseText
      {...props}
      style={[
        styles[variant],
        colorStyles[color],
        align && styles[align],
        weight && styles[weight],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

// Registered once, because an inline style is processed again on every render.
const useColorStyles = createStylesHook(colors =>
  Object.fromEntries(COLOR_NAMES.map(name => [name, { color: resolveColor(colors, name) }])),
);

const styles = StyleSheet.create({
  ...typography,
  ...fonts,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1, minWidth: 0 },
});
