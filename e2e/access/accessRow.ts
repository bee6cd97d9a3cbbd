import type { Route } from '@ankpath/core/contract/route';
import type { TestCollege, TestUser } from '@ankpath/dev/testing/accounts';
import type { TestServer } from '@ankpath/dev/testing/testServer';

/** `classmate` shares the student's batch. `colleague` is a teacher of the campus with no batch. */
export const ALL_STUDENTS = ['student', 'classmate', 'otherStudent'] as const;
export const ALL_ADMINS = ['admin', 'headOffice', 'otherAdmin'] as const;
export const ALL_STAFF = ['teacher', 'colleague', 'otherTeacher', ...ALL_ADMINS] as const;
export const ALL_USERS = [...ALL_STUDENTS, ...ALL_STAFF] as const;
export const ALL_CALLERS = ['anonymous', ...ALL_USERS] as const;

export type CallerName = (typeof ALL_CALLERS)[number];

export interface AccessRow {
  route: Route;
  /** These callers must get 2xx. Every other caller must get 401, 403 or 404. */
  allowed: readonly CallerName[];
  /** Creates the records of the first campus that the call targets, and returns its arguments. */
  prepare?(scope: { server: TestServer; college: TestCollege; caller: TestUser }): unknown;
}
