import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  fonts,
  resolveColor,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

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
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: resolveColor(colors, color), textAlign: align },
        weight && fonts[weight],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, grow: { flex: 1 } });
