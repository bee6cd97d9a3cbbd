import { useState, type ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import { createStylesHook } from '../src/theme';
import type { PdfViewProps } from '../src/types/adapters';

const FIT_WIDTH = 0;

export function PdfView({
  uri,
  initialPage = 1,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const styles = useStyles();
  // Pdf jumps whenever `page` changes, and callers may store each page as the next initialPage.
  const [firstPage] = useState(initialPage);
  return (
    <Pdf
      source={{ uri }}
      page={firstPage}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const useStyles = createStylesHook(colors => ({ pdf: { flex: 1, backgroundColor: colors.field } }));
