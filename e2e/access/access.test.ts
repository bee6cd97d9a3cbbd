import { createTestCollege, createTestUser } from '@ankpath/dev/testing/accounts';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';
import { ALL_CALLERS, type AccessRow, type CallerName } from './accessRow';

const rows: AccessRow[] = Object.values(
  import.meta.glob('./rows/*.ts', { eager: true, import: 'rows' }),
).flat();

const formatRoute = route => `${route.method} ${route.path}`;

function getCaller(server, college, callerName: CallerName) {
  switch (callerName) {
    case 'anonymous':
      return server.anonymous;
    case 'classmate':
      return college.addStudent();
    case 'colleague':
      return createTestUser(server, { role: 'teacher', campusId: college.campus.id });
    case 'otherStudent':
      return college.other.student;
    case 'otherTeacher':
      return college.other.teacher;
    case 'otherAdmin':
      return college.other.admin;
    default:
      return college[callerName];
  }
}

test('every route has a row', ({ server }) => {
  const covered = new Set(rows.map(row => formatRoute(row.route)));
  expect(server.routes.map(formatRoute).filter(route => !covered.has(route))).toEqual([]);
});

describe.for(rows.map(row => [formatRoute(row.route), row] as const))('%s', ([, row]) => {
  test('accepts the allowed callers', async ({ server }) => {
    for (const callerName of row.allowed) {
      // A successful call may change state, so each caller gets records of its own.
      const college = await createTestCollege(server);
      const caller = await getCaller(server, college, callerName);
      const args = await row.prepare?.({ server, college, caller });
      const response = await caller.sendRequest(row.route, args);
      expect(response.ok, `${callerName}: ${await response.text()}`).toBe(true);
    }
  });

  const deniedCallers = ALL_CALLERS.filter(callerName => !row.allowed.includes(callerName));
  if (deniedCallers.length > 0) {
    test('rejects every other caller', async ({ server, college }) => {
      const owner = await getCaller(server, college, row.allowed[0]);
      const args = await row.prepare?.({ server, college, caller: owner });
      for (const callerName of deniedCallers) {
        const caller = await getCaller(server, college, callerName);
        const response = await caller.sendRequest(row.route, args);
        const expectedStatuses = callerName === 'anonymous' ? [401] : [403, 404];
        expect(response.status, `${callerName}: ${await response.text()}`).toBeOneOf(
          expectedStatuses,
        );
      }
    });
  }
});
