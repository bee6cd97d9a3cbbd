import { resultRoutes } from '@ankpath/core/contract/results';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestQuestions } from '@ankpath/dev/testing/questions';
import { publishTestPaper, completeTestAttempt } from '@ankpath/dev/testing/tests';
import fc from 'fast-check';
import { expect } from 'vitest';

const STUDENT_INDEXES = [0, 1, 2, 3, 4, 5];
const COHORT_LENGTH = { minLength: STUDENT_INDEXES.length, maxLength: STUDENT_INDEXES.length };

const answerArbitrary = fc.record({ value: fc.constantFrom(0, 0, 1, null), timeSec: fc.nat(300) });
const sheetsArbitrary = fc.array(fc.tuple(answerArbitrary, answerArbitrary), COHORT_LENGTH);
const orderArbitrary = fc.shuffledSubarray(STUDENT_INDEXES, COHORT_LENGTH);

/** The returned function has one cohort sit a new test of the same two questions. */
async function createCohortRunner(server, college) {
  const students = await Promise.all(STUDENT_INDEXES.map(() => college.addStudent()));
  const questionIds = (await createTestQuestions(server, college.teacher, 2)).map(({ id }) => id);
  return async (sheets, order) => {
    const paper = await publishTestPaper(server, college, { questionIds });
    const attempts = [];
    for (const index of order) {
      attempts[index] = await completeTestAttempt(server, students[index], paper, sheets[index]);
    }
    server.clock.setTime(paper.solutionsAt);
    return Promise.all(
      students.map((student, index) =>
        student.call(resultRoutes.getResult, { params: { id: attempts[index].id } }),
      ),
    );
  };
}

test('the order of submission changes no figure', async ({ server, college }) => {
  const runCohort = await createCohortRunner(server, college);
  const getFigures = ({ test: _test, attempt: _attempt, ...figures }) => figures;

  await fc.assert(
    fc.asyncProperty(sheetsArbitrary, orderArbitrary, async (sheets, order) => {
      const expected = await runCohort(sheets, order);
      const actual = await runCohort(sheets, order.toReversed());

      expect(actual.map(getFigures)).toEqual(expected.map(getFigures));
    }),
    { numRuns: 4 },
  );
});

test('a rank is 1 plus the number of higher scores, so ties share it', async ({
  server,
  college,
}) => {
  const runCohort = await createCohortRunner(server, college);

  await fc.assert(
    fc.asyncProperty(sheetsArbitrary, async sheets => {
      const results = await runCohort(sheets, STUDENT_INDEXES);
      const scores = results.map(result => result.summary.score);

      for (const { summary, ranking, subjects } of results) {
        const rank = 1 + scores.filter(score => score > summary.score).length;
        expect([ranking, ...ranking.groups, subjects[0].comparison]).toMatchObject(
          Array(4).fill({ rank }),
        );
      }
    }),
    { numRuns: 5 },
  );
});
