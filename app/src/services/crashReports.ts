import { getAdapters } from './adapters';

/** Records a non-fatal error. */
export function reportError(error: unknown): void {
  getAdapters().crashReporter.reportError(
    error instanceof Error ? error : new Error(String(error)),
  );
}
