import { randomBytes } from 'node:crypto';
import type { Batch, Campus } from '@ankpath/core/contract/campuses';
import type { User, UserInput } from '@ankpath/core/contract/users';
import { createBatch } from '@ankpath/server/accounts/batches';
import { createCampus } from '@ankpath/server/accounts/campuses';
import { hashPassword } from '@ankpath/server/accounts/passwords';
import { createSession } from '@ankpath/server/accounts/sessions';
import { insertUser } from '@ankpath/server/accounts/users';
import { createApiClient, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct-horse';

/** A signed-in user. It can call the API, and can be passed to a use case as its actor. */
export interface TestUser extends User, ApiClient {
  token: string;
}

export interface TestCampus {
  campus: Campus;
  batch: Batch;
  admin: TestUser;
  teacher: TestUser;
  student: TestUser;
  /** Adds another student to `batch`. */
  addStudent(fields?: TestUserFields): Promise<TestUser>;
}

export interface TestCollege extends TestCampus {
  headOffice: TestUser;
  /** A second campus, with its own batch and people. */
  other: TestCampus;
}

type TestUserFields = Partial<Omit<UserInput, 'password'>>;

// Hashed once: Argon2 would otherwise dominate the time of most tests.
const passwordHash = hashPassword(TEST_PASSWORD);

export function generateSuffix(): string {
  return randomBytes(5).toString('hex');
}

export async function createTestUser(
  server: TestServer,
  fields: TestUserFields,
): Promise<TestUser> {
  const { db, clock } = server.context;
  const user = await insertUser(db, {
    collegeId: `T${generateSuffix()}`,
    name: 'Asha Patil',
    role: 'student',
    ...fields,
    passwordHash: await passwordHash,
    createdAt: clock.now(),
  });
  const token = await createSession(db, user.id, clock.now());
  return { ...user, ...createApiClient(server.url, token), token };
}

async function createTestCampus(
  server: TestServer,
  headOffice: TestUser,
  city: string,
): Promise<TestCampus> {
  const campus = await createCampus(server.context, headOffice, {
    name: `${city} ${generateSuffix()}`,
  });
  const campusId = campus.id;
  const batch = await createBatch(server.context, headOffice, {
    name: 'JEE 2027 A',
    stream: 'JEE',
    year: 2027,
    campusId,
  });
  const batchIds = [batch.id];
  const addStudent = (fields?: TestUserFields): Promise<TestUser> =>
    createTestUser(server, { stream: 'JEE', campusId, batchIds, ...fields });
  const [admin, teacher, student] = await Promise.all([
    createTestUser(server, { role: 'admin', name: 'Farah Khan', campusId }),
    createTestUser(server, { role: 'teacher', name: 'Ravi Kulkarni', campusId, batchIds }),
    addStudent(),
  ]);
  return { campus, batch, admin, teacher, student, addStudent };
}

/** Creates head office and two campuses. Cheap enough to call once per test. */
export async function createTestCollege(server: TestServer): Promise<TestCollege> {
  const headOffice = await createTestUser(server, {
    role: 'admin',
    name: 'Meera Iyer',
    headOffice: true,
  });
  const [own, other] = await Promise.all([
    createTestCampus(server, headOffice, 'Pune'),
    createTestCampus(server, headOffice, 'Nagpur'),
  ]);
  return { ...own, headOffice, other };
}

/** Makes `admin` the last head-office admin of a database that earlier tests have used. */
export async function deactivateOtherHeadOfficeAdmins(
  server: TestServer,
  admin: User,
): Promise<void> {
  await server.context.db
    .updateTable('users')
    .set({ active: false })
    .where('headOffice', '=', true)
    .where('id', '!=', admin.id)
    .execute();
}
