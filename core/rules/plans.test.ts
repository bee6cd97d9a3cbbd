import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PLAN_KINDS } from '../contract/plans';
import { groupBy } from './collections';
import {
  buildChapterTasks,
  countStudyDays,
  findOverflow,
  scheduleTasks,
  sumTaskMinutes,
} from './plans';

function buildTasks(kind, weakFlags) {
  return weakFlags.flatMap((isWeak, index) =>
    buildChapterTasks(kind, {
      chapterId: `chapter-${index}`,
      weakTopicId: isWeak ? `topic-${index}` : null,
      texts: { notes: `Read ${index}`, practice: `Solve ${index}` },
    }),
  );
}

const tasksArbitrary = fc
  .tuple(fc.constantFrom(...PLAN_KINDS), fc.array(fc.boolean(), { minLength: 1, maxLength: 20 }))
  .map(([kind, weakFlags]) => buildTasks(kind, weakFlags));
const hoursArbitrary = fc.double({ min: 0.5, max: 12, noNaN: true });

test('no day exceeds the daily hours', () => {
  fc.assert(
    fc.property(tasksArbitrary, hoursArbitrary, (tasks, dailyHours) => {
      const days = [...groupBy(scheduleTasks(tasks, dailyHours), task => task.day).values()];
      expect(Math.max(...days.map(sumTaskMinutes))).toBeLessThanOrEqual(dailyHours * 60);
    }),
  );
});

test('every task is scheduled in full and in order', () => {
  fc.assert(
    fc.property(tasksArbitrary, hoursArbitrary, (tasks, dailyHours) => {
      const partsByText = groupBy(scheduleTasks(tasks, dailyHours), task => task.text);
      expect([...partsByText].map(([text, parts]) => [text, sumTaskMinutes(parts)])).toEqual(
        tasks.map(task => [task.text, task.minutes]),
      );
    }),
  );
});

test('the required daily hours remove the overflow', () => {
  fc.assert(
    fc.property(tasksArbitrary, fc.integer({ min: 1, max: 10 }), (tasks, dayCount) => {
      const overflow = findOverflow(scheduleTasks(tasks, 0.5), dayCount);
      fc.pre(overflow !== null);
      expect(findOverflow(scheduleTasks(tasks, overflow.requiredDailyHours), dayCount)).toBeNull();
    }),
  );
});

test('a task that exceeds its day continues on the next', () => {
  expect(scheduleTasks(buildTasks('backlog', [false]), 1.5)).toMatchObject([
    { day: 1, activity: 'notes', minutes: 60 },
    { day: 1, activity: 'practice', minutes: 30 },
    { day: 2, activity: 'practice', minutes: 30 },
  ]);
});

test.for([
  ['2027-03-01', 1],
  ['2027-03-02', 1],
  ['2027-03-05', 4],
  [null, Infinity],
])('from 1 March, the target date %s leaves %d study days', ([targetDate, expected]) => {
  expect(countStudyDays('2027-03-01', targetDate)).toBe(expected);
});
