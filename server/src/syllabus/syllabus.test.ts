import { randomUUID } from 'node:crypto';
import { syllabusRoutes } from '@ankpath/core/contract/syllabus';
import { toPlainText } from '@ankpath/core/rules/richText';
import { test as baseTest } from '@ankpath/dev/testing/fixtures';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { expect } from 'vitest';

const { getSyllabus, createChapter, createTopic, renameTopic, getRemedy, updateRemedy } =
  syllabusRoutes;

const test = baseTest.extend({
  syllabus: async ({ server }, use) => use(await createTestSyllabus(server)),
});

const getNames = items => items.map(item => item.name);

test.for([
  ['JEE', ['Physics', 'Chemistry', 'Mathematics', 'Biology']],
  ['NEET', ['Physics', 'Chemistry', 'Biology', 'Mathematics']],
])(
  'a %s student gets their own subjects first',
  async ([stream, expected], { server, college }) => {
    await createTestSyllabus(server);
    const student = await college.addStudent({ stream });
    expect(getNames((await student.call(getSyllabus)).subjects)).toEqual(expected);
  },
);

test('a new chapter follows the others of its class, with its topic', async ({
  college,
  syllabus,
}) => {
  const { id: chapterId } = await college.admin.call(createChapter, {
    input: { subjectId: syllabus.physics.id, name: 'Acoustics', classLevel: 11, streams: ['JEE'] },
  });
  await college.admin.call(createTopic, { input: { chapterId, name: 'Beats' } });
  const { subjects } = await college.student.call(getSyllabus);
  expect(subjects[0].chapters.at(-1)).toMatchObject({
    name: 'Acoustics',
    topics: [{ name: 'Beats' }],
  });
});

test("a topic cannot take a sibling's name in another letter case", async ({
  college,
  syllabus,
}) => {
  const [first, second] = syllabus.chemistry.chapters[0].topics;
  const error = await college.admin.callExpectingError(renameTopic, {
    params: { id: first.id },
    input: { name: second.name.toUpperCase() },
  });
  expect(error).toMatchObject({ status: 409, field: 'name' });
});

test('a topic needs an existing chapter', async ({ college }) => {
  const input = { chapterId: randomUUID(), name: 'Beats' };
  expect((await college.admin.callExpectingError(createTopic, { input })).status).toBe(404);
});

test("students read a teacher's remedy note typeset", async ({ college, syllabus }) => {
  const params = { id: syllabus.topicId };
  await college.teacher.call(updateRemedy, { params, input: { remedy: 'Use $v = R$.' } });
  const { document } = await college.student.call(getRemedy, { params });
  expect(toPlainText(document)).toBe('Use v equals R.');
});

test('a remedy note with broken TeX is refused', async ({ college, syllabus }) => {
  const error = await college.teacher.callExpectingError(updateRemedy, {
    params: { id: syllabus.topicId },
    input: { remedy: 'Use $v = R.' },
  });
  expect(error).toMatchObject({ status: 400, field: 'remedy' });
});
