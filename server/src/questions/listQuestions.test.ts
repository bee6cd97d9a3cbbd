import { questionRoutes } from '@ankpath/core/contract/questions';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  createTestQuestion,
  createTestQuestions,
  createTestSyllabus,
} from '@ankpath/dev/testing/questions';
import { expect } from 'vitest';

async function listIds(user, input) {
  const { items } = await user.call(questionRoutes.listQuestions, { input });
  return items.map(item => item.id);
}

test('pages from the newest question to the oldest', async ({ server, college }) => {
  const [oldest, middle, newest] = await createTestQuestions(server, college.teacher, 3);
  const page = await college.teacher.call(questionRoutes.listQuestions, { input: { limit: 2 } });
  expect(page.items.map(item => item.id)).toEqual([newest.id, middle.id]);
  expect(await listIds(college.teacher, { limit: 2, cursor: page.next })).toEqual([oldest.id]);
});

test.for([
  [{ search: 'SPHERE solid' }, { stem: 'A solid sphere rolls.' }],
  [{ search: 'benzene' }, { options: ['Benzene', 'Phenol'] }],
  [{ search: '%' }, { stem: 'The yield is 40%.' }],
  [{ search: '\\theta' }, { stem: 'Find $\\theta$.' }],
  [{ search: 'गति' }, { stem: 'गति का नियम' }],
  [{ type: 'numeric' }, { type: 'numeric' }],
  [{ difficulty: 5 }, { difficulty: 5 }],
  [{ mode: 'ncert' }, { mode: 'ncert' }],
  [{ status: 'noSolution' }, { solution: '' }],
])('%j finds only the matching question', async ([filters, fields], { server, college }) => {
  const [expected] = await createTestQuestions(server, college.teacher, [fields, {}]);
  expect(await listIds(college.teacher, filters)).toEqual([expected.id]);
});

test.for(['subjectId', 'chapterId', 'topicId'])(
  'filters by %s',
  async (filter, { server, college }) => {
    const { chemistry } = await createTestSyllabus(server);
    const [chapter] = chemistry.chapters;
    const ids = { subjectId: chemistry.id, chapterId: chapter.id, topicId: chapter.topics[0].id };
    const [expected] = await createTestQuestions(server, college.teacher, [
      { topicId: ids.topicId },
      {},
    ]);
    expect(await listIds(college.teacher, { [filter]: ids[filter] })).toEqual([expected.id]);
  },
);

test("filters to the caller's own questions", async ({ server, college }) => {
  const own = await createTestQuestion(server, college.teacher);
  await createTestQuestion(server, college.admin);
  expect(await listIds(college.teacher, { origin: 'mine' })).toEqual([own.id]);
});
