import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { resultRoutes } from '@ankpath/core/contract/results';
import { toPlainText } from '@ankpath/core/rules/richText';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const getReview = (student, { id }) => student.call(resultRoutes.getReview, { params: { id } });
const getSolutions = (student, { id }) =>
  student.call(resultRoutes.getTestSolutions, { params: { id } });
const getTimeBeforeRelease = paper => new Date(Date.parse(paper.solutionsAt) - 1).toISOString();

describe('Review', () => {
  test('holds only the questions and own answers until solutions are out', async ({
    server,
    college,
  }) => {
    const paper = await publishTestPaper(server, college, { questions: 1 });
    const attempt = await completeTestAttempt(server, college.student, paper, [
      { value: 2, marked: true },
    ]);
    server.clock.setTime(getTimeBeforeRelease(paper));

    const { questions } = await getReview(college.student, attempt);

    expect(questions).toEqual([
      {
        id: paper.questionIds[0],
        type: 'single',
        subjectId: paper.sections[0].subjectId,
        stem: expect.any(Array),
        options: expect.any(Array),
        value: 2,
        timeSec: 30,
        marked: true,
        feedback: null,
      },
    ]);
  });

  test('sends no glyph of a solution until solutions are out', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { questions: [{ solution: '$42$' }] });
    const attempt = await completeTestAttempt(server, college.student, paper, [0]);

    expect((await getReview(college.student, attempt)).glyphs).toEqual({});
  });

  test('holds keys, marks and solutions from their release', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const attempt = await completeTestAttempt(server, college.student, paper, [0, 1]);
    server.clock.setTime(paper.solutionsAt);

    const { questions } = await getReview(college.student, attempt);

    expect(questions.map(question => question.feedback)).toMatchObject([
      { accepted: [0], outcome: 'correct', marks: 4 },
      { accepted: [0], outcome: 'wrong', marks: -1 },
      { accepted: [0], outcome: 'blank', marks: 0 },
    ]);
    expect(toPlainText(questions[0].feedback.solution)).toBe('It follows from the definition.');
  });
});

describe('a question that is reused in a later test', () => {
  async function startLaterTest(server, college) {
    const paper = await publishTestPaper(server, college, { questions: 2 });
    const attempt = await completeTestAttempt(server, college.student, paper, [1, 1]);
    await releaseSolutions(server, paper);
    const questionIds = paper.questionIds.slice(0, 1);
    const laterPaper = await publishTestPaper(server, college, { questionIds });
    await startTestAttempt(college.student, laterPaper);
    return { paper, attempt, laterPaper };
  }

  test('has no feedback while the student sits that test', async ({ server, college }) => {
    const { paper, attempt } = await startLaterTest(server, college);
    const expected = { questions: [{ feedback: null }, { feedback: { accepted: [0] } }] };

    expect(await getReview(college.student, attempt)).toMatchObject(expected);
    expect(await getSolutions(college.student, paper)).toMatchObject(expected);
  });

  test('has no corrected key in Result while the student sits that test', async ({
    server,
    college,
  }) => {
    const { paper, attempt } = await startLaterTest(server, college);
    for (const questionId of paper.questionIds) {
      await college.teacher.call(correctionRoutes.createCorrection, {
        params: { id: paper.id },
        input: { questionId, accepted: [2], reason: 'The answer is C.' },
      });
    }

    const result = await college.student.call(resultRoutes.getResult, {
      params: { id: attempt.id },
    });

    expect(result.analysis.corrections).toMatchObject([{ questionId: paper.questionIds[1] }]);
  });

  test('has its feedback again after the submit', async ({ server, college }) => {
    const { attempt, laterPaper } = await startLaterTest(server, college);
    await completeTestAttempt(server, college.student, laterPaper, [0]);

    expect((await getReview(college.student, attempt)).questions[0].feedback).not.toBeNull();
  });
});

describe('the solutions of a missed test', () => {
  test('hold no question before release, also for homework', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { solutions: 'afterSubmit' });
    server.clock.setTime(getTimeBeforeRelease(paper));

    const review = await getSolutions(college.student, paper);

    expect(review).toMatchObject({ questions: [], solutionsAt: paper.solutionsAt });
  });

  test('hold every key after release, even if nobody sat the test', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    await releaseSolutions(server, paper);

    const { questions } = await getSolutions(college.student, paper);

    expect(questions.map(question => question.feedback.accepted)).toEqual([[0], [0], [0]]);
  });
});
