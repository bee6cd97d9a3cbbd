import { randomUUID } from 'node:crypto';
import { planRoutes } from '@ankpath/core/contract/plans';
import { statRoutes } from '@ankpath/core/contract/stats';
import { addDays, DAY_MS, toIndiaDate } from '@ankpath/core/rules/time';
import { buildPlanInput, createTestPlan } from '@ankpath/dev/testing/coach';
import { test } from '@ankpath/dev/testing/coachFixtures';
import { practiseNewTopic } from '@ankpath/dev/testing/topicHistory';
import { describe, expect } from 'vitest';
import { createModelClient } from './modelClient';

const BUSY_REPLY = {
  status: 503,
  code: 'model_unavailable',
  message: 'Plan service busy, try again',
};

const listPlans = async student => (await student.call(planRoutes.listPlans)).items;
const getDate = (server, dayOffset) => addDays(toIndiaDate(server.clock.now()), dayOffset);
const setTaskDone = (student, { id }, done) =>
  student.call(planRoutes.updateTask, { params: { id }, input: { done } });

function buildOutlineReply(numbers, fields = {}) {
  const chapters = numbers.map(number => ({
    number,
    notes: `Read ${number}`,
    practice: `Solve ${number}`,
    ...fields,
  }));
  return { content: JSON.stringify({ chapters }) };
}

async function requestPlanExpectingError(server, student, fields) {
  return student.callExpectingError(planRoutes.createPlan, {
    input: await buildPlanInput(server, fields),
  });
}

test("a plan starts today, in the model's order and words", async ({ server, college, model }) => {
  model.mode = buildOutlineReply([2, 1]);
  const { tasks } = await createTestPlan(server, college.student);
  expect(tasks).toMatchObject([
    { day: 1, dueDate: getDate(server, 0), chapterName: 'Optics', text: 'Read 2', minutes: 60 },
    { day: 1, dueDate: getDate(server, 0), chapterName: 'Optics', text: 'Solve 2', minutes: 60 },
    { day: 2, dueDate: getDate(server, 1), chapterName: 'Rotation', text: 'Read 1', minutes: 60 },
    { day: 2, dueDate: getDate(server, 1), chapterName: 'Rotation', text: 'Solve 1', minutes: 60 },
  ]);
});

test.for([
  ['in a code fence', json => '```json\n' + json + '\n```'],
  ['after a reasoning block', json => `<think>Optics first.</think>\n${json}`],
])('a reply %s is accepted', async ([, wrapJson], { server, college, model }) => {
  model.mode = { content: wrapJson(buildOutlineReply([2, 1]).content) };
  expect((await createTestPlan(server, college.student)).tasks).toHaveLength(4);
});

test('a weak topic gets twice the practice time', async ({ server, college }) => {
  const { chapterId, topicId } = await practiseNewTopic(server, college, Array(5).fill(false));
  const { tasks } = await createTestPlan(server, college.student, {
    chapterIds: [chapterId],
    dailyHours: 4,
  });
  expect(tasks[1]).toMatchObject({ activity: 'practice', topicId, minutes: 120 });
});

test.for([
  [2, null],
  [1, { minutes: 60, requiredDailyHours: 2 }],
])(
  'two hours of revision at one a day, %i days before the exam, overflow by %j',
  async ([dayCount, expected], { server, college }) => {
    const fields = { kind: 'revision', dailyHours: 1, targetDate: getDate(server, dayCount) };
    expect((await createTestPlan(server, college.student, fields)).overflow).toEqual(expected);
  },
);

test.for([
  ['no chapter', { chapterIds: [] }, 'chapterIds'],
  ['21 chapters', { chapterIds: Array.from({ length: 21 }, () => randomUUID()) }, 'chapterIds'],
  ['an unknown chapter', { chapterIds: [randomUUID()] }, 'chapterIds'],
  ['0 hours', { dailyHours: 0 }, 'dailyHours'],
  ['no exam date', { kind: 'revision' }, 'targetDate'],
  ['a past exam date', { kind: 'revision', targetDate: '2020-01-01' }, 'targetDate'],
  ['an impossible exam date', { kind: 'revision', targetDate: '2030-02-30' }, 'targetDate'],
])('a plan with %s is refused', async ([, fields, field], { server, college }) => {
  expect(await requestPlanExpectingError(server, college.student, fields)).toMatchObject({
    status: 400,
    field,
  });
});

describe('the last plan is kept', () => {
  test.for([
    ['an error', 'error'],
    ['a 429', 'rateLimit'],
    ['a body that is not JSON', 'rubbish'],
    ['no content', 'noContent'],
    ['truncated JSON', 'truncate'],
    ['prose', { content: 'Start with Optics.' }],
    ['an invented chapter', buildOutlineReply([1, 3])],
    ['an extra chapter', buildOutlineReply([1, 2, 3])],
    ['a missing chapter', buildOutlineReply([1])],
    ['a repeated chapter', buildOutlineReply([1, 1])],
    ['a blank task', buildOutlineReply([1, 2], { notes: ' ' })],
    ['raw TeX', buildOutlineReply([1, 2], { notes: 'Learn $\\tau$' })],
  ])('when the model returns %s', async ([, mode], { server, college, model }) => {
    const plan = await createTestPlan(server, college.student);
    model.mode = mode;
    expect(await requestPlanExpectingError(server, college.student)).toEqual(BUSY_REPLY);
    expect(await listPlans(college.student)).toEqual([plan]);
  });

  test("when the model's reply never ends", async ({ server, college, model }) => {
    const plan = await createTestPlan(server, college.student);
    model.mode = 'timeout';
    server.context.model = createModelClient({ ...model.settings, timeoutMs: 200 });
    expect(await requestPlanExpectingError(server, college.student)).toEqual(BUSY_REPLY);
    expect(await listPlans(college.student)).toEqual([plan]);
  });
});

test('without a configured model, the service is busy', async ({ server, college }) => {
  server.context.model = null;
  expect(await requestPlanExpectingError(server, college.student)).toEqual(BUSY_REPLY);
});

test('concurrent requests leave one current plan', async ({ server, college }) => {
  await Promise.all([1, 2, 3].map(() => createTestPlan(server, college.student)));
  expect(await listPlans(college.student)).toHaveLength(1);
});

test('a backlog plan does not replace the revision plan', async ({ server, college }) => {
  await createTestPlan(server, college.student, {
    kind: 'revision',
    targetDate: getDate(server, 5),
  });
  await createTestPlan(server, college.student);
  expect(await listPlans(college.student)).toMatchObject([
    { kind: 'revision' },
    { kind: 'backlog' },
  ]);
});

test('an ended plan is no longer listed', async ({ server, college }) => {
  const { id } = await createTestPlan(server, college.student);
  await college.student.call(planRoutes.endPlan, { params: { id } });
  expect(await listPlans(college.student)).toEqual([]);
});

describe('the study rating', () => {
  test('rises when a task is ticked', async ({ server, college: { student } }) => {
    const { tasks } = await createTestPlan(server, student);
    await setTaskDone(student, tasks[0], true);
    expect(await student.call(statRoutes.getRating)).toMatchObject({ planPercent: 50, rating: 10 });
  });

  test('falls when the tick is removed', async ({ server, college: { student } }) => {
    const { tasks } = await createTestPlan(server, student);
    await setTaskDone(student, tasks[0], true);
    await setTaskDone(student, tasks[0], false);
    expect(await student.call(statRoutes.getRating)).toMatchObject({ rating: 0 });
  });

  test("still counts a replaced plan's past tasks", async ({ server, college: { student } }) => {
    const { tasks } = await createTestPlan(server, student);
    await setTaskDone(student, tasks[0], true);
    server.clock.advanceTime(DAY_MS);
    await createTestPlan(server, student);
    // Of yesterday's two tasks and the new plan's two for today, one is ticked.
    expect(await student.call(statRoutes.getRating)).toMatchObject({ planPercent: 25 });
  });
});
