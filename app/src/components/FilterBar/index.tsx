import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, useIsWideScreen } from '../../theme';
import { Row } from '../Layout';

/** A row of chips. It scrolls sideways on a phone, and wraps where there may be only a mouse. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return useIsWideScreen() ? (
    <Row wrap>{children}</Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, past the page's padding.
  scroller: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
