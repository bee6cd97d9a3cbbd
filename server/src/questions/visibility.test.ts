import { questionRoutes } from '@ankpath/core/contract/questions';
import { createTestUser } from '@ankpath/dev/testing/accounts';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import { createTestQuestion } from '@ankpath/dev/testing/questions';
import {
  closeTest,
  createDraftPaper,
  publishTestPaper,
  releaseSolutions,
} from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';

const CAMPUS_STAFF = ['author', 'colleague', 'admin', 'headOffice'];

const test = baseTest.extend({
  question: async ({ server, college }, use) =>
    use(await createTestQuestion(server, college.teacher)),
  /** Returns who finds the question in the bank, after checking that only they can open it. */
  async findReaders({ server, college }, use) {
    const staff = {
      author: college.teacher,
      colleague: await createTestUser(server, { role: 'teacher', campusId: college.campus.id }),
      admin: college.admin,
      headOffice: college.headOffice,
      otherTeacher: college.other.teacher,
    };
    await use(async ({ id, stem }) => {
      const readers = [];
      for (const [name, user] of Object.entries(staff)) {
        const { items } = await user.call(questionRoutes.listQuestions, {
          input: { search: stem },
        });
        const response = await user.sendRequest(questionRoutes.getQuestion, { params: { id } });
        expect(response.status).toBe(items.length > 0 ? 200 : 404);
        readers.push(...items.map(() => name));
      }
      return readers;
    });
  },
});

test("a kept question is its campus's and head office's", async ({ question, findReaders }) => {
  expect(await findReaders(question)).toEqual(CAMPUS_STAFF);
});

test("an open question is the whole group's", async ({ server, college, findReaders }) => {
  const question = await createTestQuestion(server, college.teacher, { openForPractice: true });
  expect(await findReaders(question)).toEqual([...CAMPUS_STAFF, 'otherTeacher']);
});

test("head office's kept question is no campus's", async ({ server, college, findReaders }) => {
  expect(await findReaders(await createTestQuestion(server, college.headOffice))).toEqual([
    'headOffice',
  ]);
});

test("a nationwide draft leaves it to its author and the paper's staff", async ({
  server,
  college,
  question,
  findReaders,
}) => {
  await createDraftPaper(server, college, {
    scope: 'national',
    author: college.admin,
    questionIds: [question.id],
  });
  expect(await findReaders(question)).toEqual(['author', 'admin', 'headOffice']);
});

test('a closed nationwide paper still hides it before the release', async ({
  server,
  college,
  question,
  findReaders,
}) => {
  await closeTest(
    server,
    await publishTestPaper(server, college, { scope: 'national', questionIds: [question.id] }),
  );
  expect(await findReaders(question)).toEqual(['author', 'headOffice']);
});

test('the release returns it to its campus while a college draft keeps it', async ({
  server,
  college,
  question,
  findReaders,
}) => {
  const questionIds = [question.id];
  await createDraftPaper(server, college, { questionIds });
  await releaseSolutions(
    server,
    await publishTestPaper(server, college, { scope: 'national', questionIds }),
  );
  expect(await findReaders(question)).toEqual(CAMPUS_STAFF);
});
