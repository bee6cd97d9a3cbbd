import { MINUTE_MS } from '@ankpath/core/rules/time';
import type { Download } from '../src/types/adapters';
import { downloadBlob } from './download';

/** Always resolves to true, because a browser does not report a cancelled download. */
export async function saveDownload(fileName: string, download: Download): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await downloadBlob(download));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return true;
}
