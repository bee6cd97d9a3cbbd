import { attemptRoutes, type Paper } from '@ankpath/core/contract/attempts';
import { collectFigureIds } from '@ankpath/core/rules/richText';
import type { ApiClient } from '../api/apiClient';
import { isConnectionError } from '../api/apiError';
import { getRetryDelayMs, type CancelTimer, type SyncEnvironment } from './environment';
import { readPaper, writePaper } from './paperStorage';

/** Leaves connections free for saves. */
const FIGURE_CONCURRENCY = 3;

export interface PaperProgress {
  paper: Paper | null;
  isPaperStored: boolean;
  figureCount: number;
  missingFigureCount: number;
  /** Why the last round of downloads left something missing. */
  error: unknown;
}

export const INITIAL_PAPER_PROGRESS: PaperProgress = {
  paper: null,
  isPaperStored: false,
  figureCount: 0,
  missingFigureCount: 0,
  error: null,
};

interface PaperDownloadOptions {
  attemptId: string;
  client: ApiClient;
  /** Resolves once the figure is on disk, without a request if it already is. */
  storeFigure(figureId: string): Promise<unknown>;
  onProgress(progress: PaperProgress): void;
}

export interface PaperDownload {
  skipBackoff(): void;
  cancelDownload(): void;
}

/** Stores an attempt's paper and figures on the phone, and retries until none is missing. */
export function startPaperDownload(
  { storage, startTimer, getRandom, reportError }: SyncEnvironment,
  { attemptId, client, storeFigure, onProgress }: PaperDownloadOptions,
): PaperDownload {
  let progress = INITIAL_PAPER_PROGRESS;
  let missingFigureIds = new Set<string>();
  let isCancelled = false;
  let failureCount = 0;
  let cancelRetry: CancelTimer | null = null;

  function updateProgress(update: Partial<PaperProgress>): void {
    progress = { ...progress, ...update };
    if (!isCancelled) {
      onProgress(progress);
    }
  }

  async function loadPaper(): Promise<Paper> {
    const storedPaper = await readPaper(storage, attemptId).catch(reportError);
    const paper =
      storedPaper ?? (await client.call(attemptRoutes.getPaper, { params: { id: attemptId } }));
    const isPaperStored = paper === storedPaper;
    missingFigureIds = new Set(collectFigureIds(paper.questions));
    const figureCount = missingFigureIds.size;
    updateProgress({
      paper,
      isPaperStored,
      figureCount,
      missingFigureCount: figureCount,
      error: null,
    });
    return paper;
  }

  async function storePaper(paper: Paper): Promise<void> {
    if (!progress.isPaperStored && !isCancelled) {
      await writePaper(storage, attemptId, paper);
      updateProgress({ isPaperStored: true });
    }
  }

  /** Consumes `pendingIds`, which concurrent calls share. */
  async function storeFigures(pendingIds: string[], errors: unknown[]): Promise<void> {
    for (let id = pendingIds.shift(); id && !isCancelled; id = pendingIds.shift()) {
      try {
        await storeFigure(id);
        missingFigureIds.delete(id);
        updateProgress({ missingFigureCount: missingFigureIds.size });
      } catch (error) {
        errors.push(error);
        if (isConnectionError(error)) {
          return;
        }
      }
    }
  }

  async function downloadMissingParts(): Promise<void> {
    cancelRetry = null;
    const errors: unknown[] = [];
    try {
      const paper = progress.paper ?? (await loadPaper());
      const pendingIds = [...missingFigureIds];
      await Promise.all([
        storePaper(paper).catch(error => errors.push(error)),
        ...Array.from({ length: FIGURE_CONCURRENCY }, () => storeFigures(pendingIds, errors)),
      ]);
    } catch (error) {
      errors.push(error);
    }
    const [firstError = null] = errors;
    updateProgress({ error: firstError });
    if (firstError && !isCancelled) {
      failureCount++;
      const delayMs = getRetryDelayMs(firstError, failureCount, getRandom());
      cancelRetry = startTimer(downloadMissingParts, delayMs);
    }
  }

  void downloadMissingParts();

  return {
    skipBackoff() {
      if (cancelRetry && !isCancelled) {
        cancelRetry();
        void downloadMissingParts();
      }
    },
    cancelDownload() {
      isCancelled = true;
      cancelRetry?.();
    },
  };
}
