import { figureRoutes } from '@ankpath/core/contract/figures';
import { getFilePath, loadCachedFile } from './files';

/** Returns a local URI for the figure, and downloads it first unless it is cached. */
export function loadFigure(figureId: string): Promise<string> {
  return loadCachedFile(getFilePath(figureRoutes.getFigure, { params: { id: figureId } }));
}
