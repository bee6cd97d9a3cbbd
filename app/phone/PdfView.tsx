import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import { createStylesHook } from '../src/theme';
import type { PdfViewProps } from '../src/types/adapters';

const FIT_WIDTH = 0;

export function PdfView({
  uri,

  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri }}

      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const useStyles = createStylesHook(colors => ({ pdf: { flex: 1, backgroundColor: colors.field } }));
