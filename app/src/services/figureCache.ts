import { figureRoutes } from '@ankpath/core/contract/figures';
import { collectFigureIds } from '@ankpath/core/rules/richText';
import { getFilePath, loadCachedFile } from './files';

/** Returns a local URI for the figure, and downloads it first unless it is cached. */
export function loadFigure(figureId: string): Promise<string> {
  return loadCachedFile(getFilePath(figureRoutes.getFigure, { params: { id: figureId } }));
}

/** Resolves once every figure inside `reply` is on disk, and rejects if one cannot be fetched. */
export async function prefetchFigures(reply: unknown): Promise<void> {
  await Promise.all(collectFigureIds(reply).map(loadFigure));
}
