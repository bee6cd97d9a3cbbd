import { Suspense, type ReactElement } from 'react';
import { getAdapters } from '../../services/adapters';
import type { PdfViewProps } from '../../types/adapters';
import { Spinner } from '../Spinner';

/** Fills its parent, and scrolls by itself. */
export function PdfView(props: PdfViewProps): ReactElement {
  const adapters = getAdapters();
  return (
    <Suspense fallback={<Spinner />}>
      <adapters.PdfView {...props} />
    </Suspense>
  );
}
