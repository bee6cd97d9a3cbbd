import axios from 'axios';
import { ApiError, createDownloadError } from '../src/services/api/apiError';
import type { Download } from '../src/types/adapters';

export async function downloadBlob({ url, headers, signal, onProgress }: Download): Promise<Blob> {
  const { status, data } = await axios
    .get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: event => onProgress(event.progress ?? 0),
    })
    .catch(() => {
      throw new ApiError('offline');
    });
  if (status !== 200) {
    throw createDownloadError(status, await data.text());
  }
  return data;
}
