import { MINUTE_MS } from '@ankpath/core/rules/time';
import type { FileSaver } from '../src/types/adapters';
import { downloadBlob } from './download';

/** Always returns true, because a browser does not report a cancelled download. */
function saveBlob(fileName: string, blob: Blob): boolean {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return true;
}

export const fileSaver: FileSaver = {
  saveDownload: async (fileName, download) => saveBlob(fileName, await downloadBlob(download)),
  saveText: async (fileName, text) => saveBlob(fileName, new Blob([text])),
};
