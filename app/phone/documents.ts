import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Download, FileKind, PickedFile } from '../src/types/adapters';
import { downloadToPath, removePath, toFileUri } from './download';

const DOCUMENT_TYPES: Record<FileKind, string[]> = {
  image: [types.images],
  pdf: [types.pdf],
  spreadsheet: [types.csv, types.plainText, types.xlsx].flat(),
};

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const documents = await pick({ type: DOCUMENT_TYPES[kind] }).catch(ignoreCancellation);
  if (documents === null) {
    return null;
  }
  const [{ uri, name, size, type }] = documents;
  // React Native's FormData streams a file from this descriptor, in place of a Blob.
  const descriptor = { uri, name: name ?? 'file', type: type ?? 'application/octet-stream' };
  return { name: descriptor.name, sizeBytes: size, formPart: descriptor as unknown as Blob };
}

export async function saveDownload(requestedName: string, download: Download): Promise<boolean> {
  const fileName = requestedName.replace(/[\\/:*?"<>|]/g, '-');
  const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  try {
    await downloadToPath(temporaryPath, download);
    const sourceUris = [toFileUri(temporaryPath)];
    const results = await saveDocuments({ sourceUris, fileName, copy: true }).catch(
      ignoreCancellation,
    );
    if (results?.[0].error) {
      throw new Error(`saveDocuments failed with error=${results[0].error}`);
    }
    return results !== null;
  } finally {
    await removePath(temporaryPath);
  }
}
