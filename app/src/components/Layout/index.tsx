import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, useTheme } from '../../theme';

interface ColumnProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  grow,
  style,
  ...props
}: ColumnProps): ReactElement {
  const layout = [gapStyles[gap], align && alignStyles[align], justify && justifyStyles[justify]];
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: RowProps): ReactElement {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const gapStyles = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  gap: { gap: spacing.gap },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
});

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1 },
});
