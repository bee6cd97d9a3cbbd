// The legacy build supports the older browsers of cheap phones. pdf.mjs must load before the viewer.
import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';
import { Column } from '../src/components/Layout';
import { useTheme } from '../src/theme';
import type { PdfViewProps } from '../src/types/adapters';

GlobalWorkerOptions.workerSrc = workerUrl;

const RESOURCES_URL = `${import.meta.env.BASE_URL}pdfjs/`;
const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto' };

export default function PdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const reportPage = useEffectEvent((viewer: PDFViewer) =>
    onPageChange?.(viewer.currentPageNumber, viewer.pagesCount),
  );
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const eventBus = new EventBus();
    const viewer = new PDFViewer({
      container,
      eventBus,
      annotationMode: AnnotationMode.ENABLE,
      removePageBorders: true,
    });
    const fitPageWidth = (): void => {
      if (container.clientWidth > 0) {
        viewer.currentScaleValue = 'page-width';
      }
    };
    const resizeObserver = new ResizeObserver(fitPageWidth);
    eventBus.on('pagesinit', () => {
      fitPageWidth();
      resizeObserver.observe(container);
      reportPage(viewer);
    });
    eventBus.on('pagechanging', () => reportPage(viewer));

    const loadingTask = getDocument({
      url: uri,
      isEvalSupported: false,
      wasmUrl: `${RESOURCES_URL}wasm/`,
      standardFontDataUrl: `${RESOURCES_URL}standard_fonts/`,
    });
    loadingTask.promise
      .then(pdf => viewer.setDocument(pdf))
      .catch(error => !loadingTask.destroyed && reportFailure(error));
    return () => {
      resizeObserver.disconnect();
      // The viewer's types omit null, which is its documented way to release a document.
      viewer.setDocument(null as never);
      void loadingTask.destroy();
    };
  }, [uri]);

  return (
    <Column grow style={{ backgroundColor: colors.field }}>
      <div ref={containerRef} tabIndex={0} style={CONTAINER_STYLE}>
        <div className="pdfViewer" />
      </div>
    </Column>
  );
}
