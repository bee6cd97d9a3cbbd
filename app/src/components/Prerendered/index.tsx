import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface PrerenderedProps extends ViewProps {
  visible: boolean;
}

/**
 * Fills its parent. While hidden it keeps its native views and their layout, which
 * `display: 'none'` would discard, so showing it costs only a paint.
 */
export function Prerendered({ visible, style, ...props }: PrerenderedProps): ReactElement {
  return (
    <View
      {...props}
      aria-hidden={!visible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, style, !visible && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
