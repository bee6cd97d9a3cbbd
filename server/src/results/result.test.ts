import { attemptRoutes } from '@ankpath/core/contract/attempts';
import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { resultRoutes } from '@ankpath/core/contract/results';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { submitAfterRelease } from '@ankpath/dev/testing/results';
import {
  closeTest,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
  startTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

const getResult = (student, { id }) => student.call(resultRoutes.getResult, { params: { id } });

describe('before solutions are out', () => {
  test('shows the score, accuracy, time per subject and chapters', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const attempt = await completeTestAttempt(server, college.student, paper, [0, 1, null]);

    expect(await getResult(college.student, attempt)).toMatchObject({
      attempt: { answeredCount: 2, solutionsAt: paper.solutionsAt },
      summary: { score: 3, maxScore: 12, accuracy: 50 },
      subjects: [{ name: 'Physics', timeSec: 90, summary: { score: 3 }, comparison: null }],
      chapters: [{ chapterNames: ['Rotation'], score: 3 }],
      workedQuestions: [{ outcome: 'answered' }, { outcome: 'answered' }, { outcome: 'blank' }],
      rankStatus: 'pending',
      ranking: null,
      analysis: null,
    });
  });

  test('shows provisional ranks but no analysis at the close', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college);
    const attempt = await completeTestAttempt(server, college.student, paper, [0, 1, null]);
    await closeTest(server, paper);

    expect(await getResult(college.student, attempt)).toMatchObject({
      rankStatus: 'provisional',
      ranking: { rank: 1, rankedCount: 1 },
      analysis: null,
    });
  });

  test('pools a one-question subject so that subtraction cannot reveal it', async ({
    server,
    college,
  }) => {
    const { chemistry } = await createTestSyllabus(server);
    const questions = [{}, {}, {}, { topicId: chemistry.chapters[0].topics[0].id }];
    const paper = await publishTestPaper(server, college, { questions });
    const attempt = await completeTestAttempt(server, college.student, paper, [0, 1, 0, 0]);
    await closeTest(server, paper);

    expect(await getResult(college.student, attempt)).toMatchObject({
      subjects: [
        { timeSec: 90, summary: null, comparison: null },
        { timeSec: 30, summary: null, comparison: null },
      ],
      chapters: [{ chapterNames: ['Rotation', 'Ionic Equilibrium'], score: 11 }],
    });
  });

  test('refuses an attempt that is in progress', async ({ server, college }) => {
    const { id } = await startTestAttempt(college.student, await publishTestPaper(server, college));

    const error = await college.student.callExpectingError(resultRoutes.getResult, {
      params: { id },
    });

    expect(error.status).toBe(409);
  });
});

test('homework shows its analysis at the submit, while ranks are pending', async ({
  server,
  college,
}) => {
  const paper = await publishTestPaper(server, college, { solutions: 'afterSubmit' });
  const attempt = await completeTestAttempt(server, college.student, paper, [0, null]);

  expect(await getResult(college.student, attempt)).toMatchObject({
    ranking: null,
    analysis: { losses: [{ lossClass: 'neverReached' }, { lossClass: 'skipped' }] },
  });
});

test('tells what each key correction changed for the student', async ({ server, college }) => {
  const paper = await publishTestPaper(server, college);
  const attempt = await completeTestAttempt(server, college.student, paper, [0, 0, 0]);
  await releaseSolutions(server, paper);
  const [questionId] = paper.questionIds;
  for (const change of [
    { accepted: [1], reason: 'Misprinted key' },
    { dropped: true, reason: 'Ambiguous' },
  ]) {
    await college.teacher.call(correctionRoutes.createCorrection, {
      params: { id: paper.id },
      input: { questionId, ...change },
    });
  }

  const { summary, analysis } = await getResult(college.student, attempt);

  expect(summary).toMatchObject({ score: 12, correctCount: 2, droppedCount: 1 });
  expect(analysis.corrections).toMatchObject([
    {
      previousKey: { accepted: [0] },
      key: { accepted: [1] },
      reason: 'Misprinted key',
      marksChange: -5,
    },
    { previousKey: { accepted: [1] }, key: { dropped: true }, reason: 'Ambiguous', marksChange: 5 },
  ]);
});

describe('held answers', () => {
  async function holdAnswers(server, college) {
    const paper = await publishTestPaper(server, college);
    await completeTestAttempt(server, await college.addStudent(), paper, [0]);
    return { paper, attempt: await submitAfterRelease(server, college.student, paper, [0, 0]) };
  }

  test('count in the own score but not in the rank while pending', async ({ server, college }) => {
    const { attempt } = await holdAnswers(server, college);

    expect(await getResult(college.student, attempt)).toMatchObject({
      attempt: { heldAnswers: { status: 'pending', count: 2 } },
      summary: { score: 8 },
      ranking: { rankedScore: 0, rank: 2 },
      subjects: [{ summary: { score: 8 }, comparison: { rank: 2 } }],
    });
  });

  test('count in the rank once accepted', async ({ server, college }) => {
    const { paper, attempt } = await holdAnswers(server, college);
    await college.teacher.call(attemptRoutes.decideHeldAnswers, {
      params: { id: paper.id },
      input: { decision: 'accept' },
    });

    const { ranking } = await getResult(college.student, attempt);

    expect(ranking).toMatchObject({ rankedScore: 8, rank: 1 });
  });
});

test('Progress lists finished tests oldest first, compared only once closed', async ({
  server,
  college,
}) => {
  const { student } = college;
  const closed = await publishTestPaper(server, college, { title: 'Closed' });
  await completeTestAttempt(server, student, closed, [0, 0, 0]);
  await completeTestAttempt(server, await college.addStudent(), closed, [1]);
  await releaseSolutions(server, closed);
  await completeTestAttempt(
    server,
    student,
    await publishTestPaper(server, college, { title: 'Open' }),
    [1],
  );
  await startTestAttempt(student, await publishTestPaper(server, college));

  const { tests } = await student.call(resultRoutes.getProgress);

  expect(tests).toMatchObject([
    {
      title: 'Closed',
      score: 12,
      maxScore: 12,
      comparison: { rank: 1, rankedCount: 2, averageScore: 5.5 },
    },
    { title: 'Open', score: -1, comparison: null },
  ]);
});
