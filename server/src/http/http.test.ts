import { campusRoutes } from '@ankpath/core/contract/campuses';
import { SERVER_TIME_HEADER } from '@ankpath/core/contract/route';
import { test } from '@ankpath/dev/testing/fixtures';
import { startTestServer } from '@ankpath/dev/testing/testServer';
import { expect, onTestFinished } from 'vitest';

const postLogin = (server, body) =>
  fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

test("an error reply carries the server's time too", async ({ server }) => {
  const response = await fetch(`${server.url}/me`);
  expect(Number(response.headers.get(SERVER_TIME_HEADER))).toBe(server.clock.now().getTime());
});

test('replies carry security headers', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('pages of the browser app carry their own security policy', async () => {
  const server = await startTestServer({ browserBuildDirectory: import.meta.dirname });
  onTestFinished(server.stop);
  const { status, headers } = await fetch(`${server.url}/app/http.test.ts`);
  expect(status).toBe(200);
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
});

test('an unknown path gets a code and a message', async ({ server }) => {
  const response = await fetch(`${server.url}/unknown`);
  expect(await response.json()).toEqual({ code: 'not_found', message: expect.any(String) });
});

test('malformed JSON gets 400', async ({ server }) => {
  expect((await postLogin(server, '{"collegeId":')).status).toBe(400);
});

test('an empty body with the JSON content type counts as no input', async ({ server }) => {
  expect(await (await postLogin(server, '')).json()).toMatchObject({ code: 'login_failed' });
});

test('a body over 1 MB gets 413', async ({ server }) => {
  const body = JSON.stringify({ password: 'x'.repeat(1024 * 1024) });
  expect((await postLogin(server, body)).status).toBe(413);
});

test('text with a NUL character gets 400', async ({ college }) => {
  const response = await college.headOffice.sendRequest(campusRoutes.createCampus, {
    input: { name: 'Pu\u0000ne' },
  });
  expect(response.status).toBe(400);
});
