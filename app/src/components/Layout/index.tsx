import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, useTheme, type SpacingName } from '../../theme';

interface ColumnProps extends ViewProps {
  ref?: Ref<View>;
  gap?: SpacingName | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

const GAP_SIZES = { ...spacing, none: 0 };

export function Column({
  gap = 'sm',
  align,
  justify,
  grow,
  style,
  ...props
}: ColumnProps): ReactElement {
  const layout = { gap: GAP_SIZES[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: RowProps): ReactElement {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1 },
});
