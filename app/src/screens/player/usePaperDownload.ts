import { useEffect, useRef, useState } from 'react';
import { api } from '../../services/api';
import {
  INITIAL_PAPER_PROGRESS,
  startPaperDownload,
  type PaperDownload,
  type PaperProgress,
} from '../../services/attemptSync/paperDownload';
import { loadFigure } from '../../services/figureCache';
import { paperEnvironment } from '../../services/syncEnvironment';
import { subscribeToReconnect } from '../../store/connectionStore';

export function usePaperDownload(attemptId: string): PaperProgress & { retryNow(): void } {
  const [progress, setProgress] = useState(INITIAL_PAPER_PROGRESS);
  const currentDownload = useRef<PaperDownload>(null);
  useEffect(() => {
    const download = startPaperDownload(paperEnvironment, {
      attemptId,
      client: api,
      storeFigure: loadFigure,
      onProgress: setProgress,
    });
    const unsubscribe = subscribeToReconnect(download.skipBackoff);
    currentDownload.current = download;
    return () => {
      unsubscribe();
      download.cancelDownload();
    };
  }, [attemptId]);
  return { ...progress, retryNow: () => currentDownload.current?.skipBackoff() };
}
