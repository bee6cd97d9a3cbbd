import { findCachedFile, loadCachedFile, STALL_TIMEOUT_MS } from '../src/services/files';
import { signIn } from '../src/store/sessionStore';
import { getDownloadReply, storedFiles } from '../test/blobUtilMock';
import { CREDENTIALS, mockLogin } from '../test/mockServer';
import './App';

const PATH = '/figures/1';

jest.useFakeTimers();

beforeEach(async () => {
  mockLogin('session-token');
  await signIn(CREDENTIALS);
  getDownloadReply.mockClear();
});

test('a download carries the session token', async () => {
  await loadCachedFile(PATH);

  expect(getDownloadReply).toHaveBeenCalledWith('https://college.test/figures/1', {
    Authorization: 'Bearer session-token',
  });
});

test('a file is downloaded only once', async () => {
  await Promise.all([loadCachedFile(PATH), loadCachedFile(PATH)]);
  await loadCachedFile(PATH);

  expect(getDownloadReply).toHaveBeenCalledTimes(1);
});

test('a refusal is not cached as the file', async () => {
  getDownloadReply.mockReturnValueOnce({ status: 404, body: '{"code":"not_found"}' });

  await expect(loadCachedFile(PATH)).rejects.toMatchObject({ code: 'not_found' });
  expect(await findCachedFile(PATH)).toBeNull();
});

test('a stalled download fails and leaves no partial file', async () => {
  getDownloadReply.mockReturnValueOnce({ body: 'first half' });

  const outcome = loadCachedFile(PATH).catch(error => error);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ kind: 'offline' });
  expect(storedFiles.size).toBe(0);
});
