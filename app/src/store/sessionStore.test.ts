import { authRoutes } from '@ankpath/core/contract/auth';
import '../../phone/App';
import { createReply, CREDENTIALS, mockLogin, mockServer, STUDENT } from '../../test/mockServer';
import { api, createAppApiClient } from '../services/api';
import { findCachedFile, loadCachedFile } from '../services/files';
import { queryClient } from '../services/queryClient';
import { cacheStorage, durableStorage } from '../services/storage';
import { restoreSession, signIn, signOut, useSessionStore } from './sessionStore';

beforeEach(async () => {
  mockServer.reset();
  mockServer.onGet('/me').reply(() => createReply({ code: 'unauthenticated' }, 401));
  mockLogin('current-token');
  await signIn(CREDENTIALS);
});

test('a 401 ends the session', async () => {
  await expect(api.call(authRoutes.getCurrentUser)).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toEqual({ session: null, wasRevoked: true });
});

test('a 401 for an older token leaves the current session', async () => {
  const oldClient = createAppApiClient(() => 'old-token');

  await expect(oldClient.call(authRoutes.getCurrentUser)).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session.token).toBe('current-token');
});

test("a 401 in an old tab leaves another tab's stored session", async () => {
  useSessionStore.setState({ session: { token: 'old-token', user: STUDENT } });

  await expect(api.call(authRoutes.getCurrentUser)).rejects.toMatchObject({ status: 401 });
  await restoreSession();

  expect(useSessionStore.getState().session.token).toBe('current-token');
});

test('a restart restores the stored user', async () => {
  useSessionStore.setState({ session: null });

  await restoreSession();

  expect(useSessionStore.getState().session.user).toEqual(STUDENT);
});

test('a restart after sign-out restores no session', async () => {
  await signOut();

  await restoreSession();

  expect(useSessionStore.getState().session).toBeNull();
});

test('sign-out clears every cache', async () => {
  queryClient.setQueryData(['result'], { score: 3 });
  await cacheStorage.setItem('note', 'text');
  await loadCachedFile('/figures/1');

  await signOut();

  expect(queryClient.getQueryData(['result'])).toBeUndefined();
  expect(await cacheStorage.getItem('note')).toBeNull();
  expect(await findCachedFile('/figures/1')).toBeNull();
});

test('sign-out keeps durable storage', async () => {
  await durableStorage.setItem('unsentAnswers', '[1]');

  await signOut();

  expect(await durableStorage.getItem('unsentAnswers')).toBe('[1]');
});

test('the device token is sent again after a sign-out', async () => {
  await signOut();

  await signIn(CREDENTIALS);

  expect(JSON.parse(mockServer.history.post.at(-1).data).deviceToken).toBe('device-token');
});
