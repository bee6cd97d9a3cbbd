import { authRoutes } from '@ankpath/core/contract/auth';
import { DAY_MS, MINUTE_MS } from '@ankpath/core/rules/time';
import { TEST_PASSWORD } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';

const OFFICE_MESSAGE = 'Check your details or contact your college office.';

const sendLogin = (server, input) =>
  server.anonymous.sendRequest(authRoutes.login, { input: { password: TEST_PASSWORD, ...input } });

async function failLogins(server, collegeId, count) {
  for (let index = 0; index < count; index++) {
    await sendLogin(server, { collegeId, password: 'wrong-password' });
  }
}

describe('login', () => {
  test('ignores letter case and outer spaces in the college ID', async ({ server, college }) => {
    const collegeId = ` ${college.student.collegeId.toUpperCase()} `;
    const response = await sendLogin(server, { collegeId });
    expect((await response.json()).user.id).toBe(college.student.id);
  });

  test.for([
    ['a wrong password', { password: 'wrong-password' }],
    ['a too-short password', { password: 'abc' }],
    ['an unknown ID', { collegeId: 'NOBODY01' }],
    ['a malformed ID', { collegeId: 'a@b' }],
  ])('answers %s with the college-office message', async ([, input], { server, college }) => {
    const response = await sendLogin(server, { collegeId: college.student.collegeId, ...input });
    expect(response.status).toBe(401);
    expect((await response.json()).message).toBe(OFFICE_MESSAGE);
  });

  test('passwords are stored as Argon2id', async ({ server, college }) => {
    const { rows } = await server.context.pool.query(
      'select password_hash from users where id = $1',
      [college.student.id],
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('login throttle', () => {
  test('delays even the correct password after five failures', async ({ server, college }) => {
    const { collegeId } = college.student;
    await failLogins(server, collegeId, 5);
    const response = await sendLogin(server, { collegeId });
    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '15']);
  });

  test('ends after the delay', async ({ server, college }) => {
    const { collegeId } = college.student;
    await failLogins(server, collegeId, 5);
    server.clock.advanceTime(MINUTE_MS);
    expect((await sendLogin(server, { collegeId })).status).toBe(200);
  });

  test("a stranger's failures do not delay a known device", async ({ server, college }) => {
    const { collegeId } = college.student;
    const { deviceToken } = await (await sendLogin(server, { collegeId })).json();
    await failLogins(server, collegeId, 6);
    expect((await sendLogin(server, { collegeId, deviceToken })).status).toBe(200);
  });

  test('applies to guesses that are sent concurrently', async ({ server, college }) => {
    const input = { collegeId: college.student.collegeId, password: 'wrong-password' };
    const responses = await Promise.all(Array.from({ length: 40 }, () => sendLogin(server, input)));
    expect(responses.map(response => response.status)).toContain(429);
  });
});

describe('session', () => {
  test('its token is not stored', async ({ server, college }) => {
    const { rows } = await server.context.pool.query('select * from sessions');
    expect(JSON.stringify(rows)).not.toContain(college.student.token);
  });

  test('ends at logout', async ({ college }) => {
    await college.student.call(authRoutes.logout);
    expect((await college.student.sendRequest(authRoutes.getCurrentUser)).status).toBe(401);
  });

  test('expires after 90 days without use', async ({ server, college }) => {
    server.clock.advanceTime(90 * DAY_MS);
    expect((await college.student.sendRequest(authRoutes.getCurrentUser)).status).toBe(401);
  });

  test('is extended by use', async ({ server, college }) => {
    server.clock.advanceTime(89 * DAY_MS);
    await college.student.call(authRoutes.getCurrentUser);
    server.clock.advanceTime(89 * DAY_MS);
    expect((await college.student.sendRequest(authRoutes.getCurrentUser)).status).toBe(200);
  });
});
