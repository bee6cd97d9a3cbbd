import { authRoutes } from '@ankpath/core/contract/auth';
import { createReply, CREDENTIALS, mockServer } from '../../../test/mockServer';
import { createApiClient } from './apiClient';

const getToken = jest.fn();
const client = createApiClient({ getBaseUrl: () => 'https://college.test', getToken });
const createOverloadReply = () => createReply({ code: 'overloaded' }, 429, { 'retry-after': '2' });
const callRoute = (route = authRoutes.getCurrentUser, args = {}) =>
  client.call(route, args).catch(error => error);

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  mockServer.reset();
  getToken.mockReturnValue('first-token');
});

test("a refusal carries the server's code, message and field", async () => {
  const refusal = { code: 'invalid_input', message: 'Name is required', field: 'name' };
  mockServer.onGet().reply(() => createReply(refusal, 400));

  expect(await callRoute()).toMatchObject({ kind: 'refused', ...refusal });
});

test('a network failure is reported as offline', async () => {
  mockServer.onGet().networkError();

  expect(await callRoute()).toMatchObject({ kind: 'offline' });
});

test('a request times out after 15 seconds', async () => {
  mockServer.onGet().timeout();

  expect(await callRoute()).toMatchObject({ kind: 'timeout' });
  expect(mockServer.history.get[0].timeout).toBe(15_000);
});

test("a captive portal's 200 is not a success", async () => {
  mockServer.onGet().reply(200, '<html>Sign in to Wi-Fi</html>', {});

  expect(await callRoute()).toMatchObject({ kind: 'failed' });
});

test('an overloaded sign-in is retried after one to two times Retry-After', async () => {
  mockServer.onPost().replyOnce(createOverloadReply);
  mockServer.onPost().replyOnce(() => createReply({ token: 'new-token' }));

  const reply = callRoute(authRoutes.login, { input: CREDENTIALS });
  await jest.advanceTimersByTimeAsync(1999);
  expect(mockServer.history.post).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(2001);

  expect(await reply).toEqual({ token: 'new-token' });
});

test('a lasting overload ends in an error', async () => {
  mockServer.onGet().reply(createOverloadReply);

  const outcome = callRoute();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toMatchObject({ kind: 'busy', retryAfterMs: 2000 });
});

test('a retry is never sent as a user who signed in during the wait', async () => {
  mockServer.onGet().replyOnce(createOverloadReply);

  callRoute();
  getToken.mockReturnValue('second-token');
  await jest.advanceTimersByTimeAsync(4000);

  expect(mockServer.history.get[1].headers.Authorization).toBe('Bearer first-token');
});
