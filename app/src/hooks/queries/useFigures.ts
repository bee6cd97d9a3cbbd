import { figureRoutes, type Figure } from '@ankpath/core/contract/figures';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getAdapters } from '../../services/adapters';
import { api } from '../../services/api';

/** Lets the user pick a picture and uploads it. The result is null if they cancel. */
export function useUploadFigure(): UseMutationResult<Figure | null, Error, void> {
  return useMutation({
    async mutationFn() {
      const file = await getAdapters().pickFile('image');
      return file && api.call(figureRoutes.uploadFigure, { file });
    },
  });
}
