import {
  correctionRoutes,
  type Correction,
  type CorrectionInput,
  type CorrectionPreview,
  type KeyChange,
} from '@ankpath/core/contract/corrections';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

export function usePreviewCorrection(
  testId: string,
): UseMutationResult<CorrectionPreview, Error, KeyChange> {
  return useMutation({
    mutationFn: input =>
      api.call(correctionRoutes.previewCorrection, { params: { id: testId }, input }),
  });
}

export function useCreateCorrection(
  testId: string,
): UseMutationResult<Correction, Error, CorrectionInput> {
  return useMutation({
    mutationFn: input =>
      api.call(correctionRoutes.createCorrection, { params: { id: testId }, input }),
    // A correction changes the paper, its results, its challenges and the bank.
    onSuccess() {
      void queryClient.invalidateQueries();
    },
  });
}
