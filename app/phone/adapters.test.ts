import { pick, saveDocuments } from '@react-native-documents/picker';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics } from '@react-native-firebase/crashlytics';
import Config from 'react-native-config';
import { storedFiles } from '../test/blobUtilMock';
import { createCrashReporter } from './crashReporter';
import { pickFile, saveDownload } from './documents';
import { readSettings } from './settings';

afterEach(() => jest.restoreAllMocks());

test('a release build refuses a server without HTTPS', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.replaceProperty(Config, 'API_URL', 'http://college.test');

  expect(readSettings).toThrow('must start with https://');
});

test('a build without a Firebase project does not start Crashlytics', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter().setUserId('user-id');

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('cancelling the file picker returns null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickFile('pdf')).toBeNull();
});

test('saving a file leaves no temporary copy', async () => {
  jest.mocked(saveDocuments).mockResolvedValueOnce([{ uri: 'content://saved', error: null }]);
  const download = { url: 'https://college.test/export', signal: new AbortController().signal };

  expect(await saveDownload('passwords.csv', download)).toBe(true);
  expect(storedFiles.size).toBe(0);
});
