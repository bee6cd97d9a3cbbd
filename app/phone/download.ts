import BlobUtil from 'react-native-blob-util';
import { ApiError, createDownloadError } from '../src/services/api/apiError';
import type { Download } from '../src/types/adapters';

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** Streams to `path`, creating its directory. A failure can leave a partial file there. */
export async function downloadToPath(
  path: string,
  { url, headers, signal, onProgress }: Download,
): Promise<void> {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  task.progress((receivedBytes, totalBytes) => onProgress(Math.max(0, receivedBytes / totalBytes)));
  signal.addEventListener('abort', () => task.cancel());
  const response = await task.catch(() => {
    throw new ApiError('offline');
  });
  const { status } = response.info();
  if (status !== 200) {
    throw createDownloadError(status, await response.text());
  }
}
