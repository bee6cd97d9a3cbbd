import BlobUtil from 'react-native-blob-util';
import type { FileCache } from '../src/types/adapters';
import { downloadToPath, removePath, toFileUri } from './download';

// Not under CacheDir, which a phone that is low on storage empties without notice.
const CACHE_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/cached-files`;

/** On iOS, Image appends `.png` to a file URI that has no extension. */
function getPath(key: string): string {
  return `${CACHE_DIRECTORY}/${key}.bin`;
}

export const fileCache: FileCache = {
  async findFile(key) {
    return (await BlobUtil.fs.exists(getPath(key))) ? toFileUri(getPath(key)) : null;
  },
  async downloadFile(key, download) {
    const partialPath = `${getPath(key)}.partial`;
    try {
      await downloadToPath(partialPath, download);
      await BlobUtil.fs.mv(partialPath, getPath(key));
    } finally {
      await removePath(partialPath);
    }
    return toFileUri(getPath(key));
  },
  readText: key => BlobUtil.fs.readFile(getPath(key), 'utf8'),
  removeFile: key => removePath(getPath(key)),
  clearFiles: () => removePath(CACHE_DIRECTORY),
};
