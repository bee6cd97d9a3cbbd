import { Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { getAdapters } from '../../services/adapters';
import { createStylesHook } from '../../theme';
import type { PdfViewProps } from '../../types/adapters';
import { Spinner } from '../Spinner';

/** Fills its parent, and scrolls by itself. */
export function PdfView(props: PdfViewProps): ReactElement {
  const adapters = getAdapters();
  const styles = useStyles();
  return (
    <Suspense fallback={<Spinner />}>
      <View style={styles.frame}>
        <adapters.PdfView {...props} />
      </View>
    </Suspense>
  );
}

const useStyles = createStylesHook(colors => ({
  // The border separates a white PDF page from the white screen.
  frame: { flex: 1, borderWidth: 1, borderColor: colors.border },
}));
