import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { questionRoutes } from '@ankpath/core/contract/questions';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { startAttemptClient } from '@ankpath/dev/testing/attemptClient';
import { test } from '@ankpath/dev/testing/attemptFixtures';
import {
  closeTest,
  getTestAttempt,
  publishTestPaper,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';
import { getMarkedAttempt } from '../attempts/markedAttempt';
import { eraseStudentAttempts } from './erasure';
import { getQuestionStats } from './questionStats';
import { getScoringState } from './rankStatus';
import { getScoreCounts, getStandings, summarizeScoreCounts } from './scoreCounts';

/** New students sit `paper`, one per list of answers. */
async function submitCohort(server, campus, paper, answerLists) {
  const attemptClients = [];
  for (const answers of answerLists) {
    const attemptClient = await startAttemptClient(server, await campus.addStudent(), paper);
    await attemptClient.submitAnswers(answers);
    attemptClients.push(attemptClient);
  }
  return attemptClients;
}

async function listField(attemptClients, field) {
  const attempts = await Promise.all(
    attemptClients.map(attemptClient => attemptClient.getAttempt()),
  );
  return attempts.map(attempt => attempt[field]);
}

function toCorrectionArguments(paper, change) {
  const input = { questionId: paper.questionIds[0], reason: 'The key was wrong.', ...change };
  return { params: { id: paper.id }, input };
}

function correctFirstQuestion(college, paper, change) {
  return college.teacher.call(
    correctionRoutes.createCorrection,
    toCorrectionArguments(paper, change),
  );
}

describe('ranks', () => {
  test('are shared by tied scores', async ({ server, college, paper }) => {
    const attemptClients = await submitCohort(server, college, paper, [
      [0, 0],
      [0],
      [null, 0],
      [1],
    ]);
    await closeTest(server, paper);
    expect(await listField(attemptClients, 'rank')).toEqual([1, 2, 2, 4]);
    expect(await listField(attemptClients, 'percentile')).toEqual([100, 75, 75, 25]);
  });

  test('tie for scores that differ as floats', async ({ server, college }) => {
    const options = { questions: 4, correctMarks: 0.3, wrongMarks: -0.1 };
    const paper = await publishTestPaper(server, college, options);
    const attemptClients = await submitCohort(server, college, paper, [[0, 1, 1, 1], []]);
    await closeTest(server, paper);
    expect(await listField(attemptClients, 'rank')).toEqual([1, 1]);
  });

  test('are pending until open attempts are scored', async ({
    server,
    college,
    paper,
    attemptClient,
  }) => {
    await attemptClient.saveAnswers([0, 0]);
    const [finished] = await submitCohort(server, college, paper, [[0]]);
    server.clock.setTime(paper.endAt);
    expect(await finished.getAttempt()).toMatchObject({ rank: null, rankStatus: 'pending' });

    await server.runDueJobs();
    expect(await finished.getAttempt()).toMatchObject({ rank: 2, rankedCount: 2 });
  });

  test('stand by batch, campus and subject', async ({ server, college }) => {
    const { chemistry } = await createTestSyllabus(server);
    const questions = [{}, {}, { topicId: chemistry.chapters[0].topics[0].id }];
    const paper = await publishTestPaper(server, college, { scope: 'national', questions });
    await submitCohort(server, college, paper, [[null, null, 0], []]);
    await submitCohort(server, college.other, paper, [[0, 0]]);

    const groupIds = [paper.id, college.campus.id, college.batch.id, chemistry.id];
    const queries = groupIds.map(groupId => ({ testId: paper.id, groupId, score: 4 }));
    expect(await getStandings(server.context.db, queries)).toMatchObject([
      { rank: 2, rankedCount: 3 },
      { rank: 1, rankedCount: 2 },
      { rank: 1, rankedCount: 2 },
      { rank: 1, rankedCount: 3 },
    ]);
  });
});

describe('a correction', () => {
  const ANSWER_LISTS = [[0], [1], [1], [2], []];

  test.for([
    [{ accepted: [1] }, [-1, 4, 4, -1, 0], { raisedCount: 2, loweredCount: 1 }],
    [{ accepted: [0, 1] }, [4, 4, 4, -1, 0], { raisedCount: 2, loweredCount: 0 }],
    [{ dropped: true }, [4, 4, 4, 4, 4], { raisedCount: 4, loweredCount: 0 }],
  ])('%j changes the scores that its preview counts', async (row, { server, college, paper }) => {
    const [change, expectedScores, expectedCounts] = row;
    const attemptClients = await submitCohort(server, college, paper, ANSWER_LISTS);
    const args = toCorrectionArguments(paper, change);
    const preview = await college.teacher.call(correctionRoutes.previewCorrection, args);
    expect(preview).toEqual({ attemptCount: 5, ...expectedCounts });

    await correctFirstQuestion(college, paper, change);
    expect(await listField(attemptClients, 'score')).toEqual(expectedScores);
  });

  describe('previewed after a recount', () => {
    const previewNewKey = (college, paper) =>
      college.teacher.call(
        correctionRoutes.previewCorrection,
        toCorrectionArguments(paper, { accepted: [1] }),
      );

    test('counts every attempt, blanks included', async ({ server, college, paper }) => {
      await submitCohort(server, college, paper, ANSWER_LISTS);
      await server.runDueJobs();
      expect(await previewNewKey(college, paper)).toEqual({
        attemptCount: 5,
        raisedCount: 2,
        loweredCount: 1,
      });
    });

    test('counts a later submit', async ({ server, college, paper }) => {
      await submitCohort(server, college, paper, [[0]]);
      await server.runDueJobs();
      await submitCohort(server, college, paper, [[1]]);
      expect(await previewNewKey(college, paper)).toEqual({
        attemptCount: 2,
        raisedCount: 1,
        loweredCount: 1,
      });
    });
  });

  test('changes the ranks of a class without a job', async ({ server, college, paper }) => {
    const attemptClients = await submitCohort(server, college, paper, ANSWER_LISTS);
    await closeTest(server, paper);
    await correctFirstQuestion(college, paper, { accepted: [1] });
    expect(await listField(attemptClients, 'rank')).toEqual([4, 1, 1, 4, 3]);
  });

  test('applies to an attempt that is still open', async ({ college, paper, attemptClient }) => {
    await correctFirstQuestion(college, paper, { accepted: [1] });
    expect((await attemptClient.submitAnswers([1])).score).toBe(4);
  });

  test('stands beside the frozen key', async ({ server, college, paper, attemptClient }) => {
    await attemptClient.submitAnswers([0]);
    await correctFirstQuestion(college, paper, { accepted: [1] });
    const marked = await getMarkedAttempt(
      server.context,
      college.student,
      attemptClient.attempt.id,
    );
    expect(marked.questions[0]).toMatchObject({ frozenKey: 0, accepted: [1], outcome: 'wrong' });
    expect(marked.totals.score).toBe(-1);
  });

  test('records its author and reason', async ({ college, paper }) => {
    expect(await correctFirstQuestion(college, paper, { dropped: true })).toMatchObject({
      authorName: college.teacher.name,
      reason: 'The key was wrong.',
    });
  });

  test("takes the bank's copy out of practice", async ({ college, paper }) => {
    await correctFirstQuestion(college, paper, { dropped: true });
    const params = { id: paper.questionIds[0] };
    const question = await college.teacher.call(questionRoutes.getQuestion, { params });
    expect(question.needsEdit).toBe(true);
  });

  test.for([
    {},
    { accepted: [] },
    { accepted: [4] },
    { accepted: [[0, 1]] },
    { accepted: [1], dropped: true },
    { dropped: true, reason: ' ' },
    { dropped: true, questionId: '00000000-0000-0000-0000-000000000000' },
  ])('%j is refused', async (change, { college, paper }) => {
    const args = toCorrectionArguments(paper, change);
    const error = await college.teacher.callExpectingError(correctionRoutes.createCorrection, args);
    expect(error.status).toBe(400);
  });
});

describe('cohort figures', () => {
  const ANSWER_LISTS = [
    [{ value: 0, timeSec: 20 }, [0, 2], '2.50'],
    [{ value: 0, timeSec: 40 }, [0], '3'],
    [{ value: 3, timeSec: 90 }, [], '-'],
    [],
  ];

  async function submitMixedPaper(server, college) {
    const questions = [{ type: 'single' }, { type: 'multi' }, { type: 'numeric' }];
    const paper = await publishTestPaper(server, college, { questions });
    await submitCohort(server, college, paper, ANSWER_LISTS);
    return paper;
  }

  test('per question match the worked example', async ({ server, college }) => {
    const paper = await submitMixedPaper(server, college);
    expect(await getQuestionStats(server.context, paper.id)).toMatchObject({
      attemptCount: 4,
      topScorerCount: 1,
      questions: [
        { correctCount: 2, optionCounts: [2, 0, 0, 1], meanTimeSec: 50, meanCorrectTimeSec: 30 },
        { correctCount: 1, wrongCount: 1, blankCount: 2, optionCounts: [2, 0, 1, 0] },
        { correctCount: 1, blankCount: 2, topScorerAnswers: [{ value: '2.5', count: 1 }] },
      ],
    });
  });

  test('per subject match the worked example', async ({ server, college }) => {
    const paper = await submitMixedPaper(server, college);
    const { subjectId } = paper.sections[0];
    const counts = await getScoreCounts(server.context.db, paper.id, [subjectId]);
    expect(summarizeScoreCounts(counts.get(subjectId))).toEqual({
      average: { attemptCount: 4, score: 13 / 4, accuracy: 400 / 7, timeSec: 330 / 4 },
      top: { attemptCount: 1, score: 12, accuracy: 100, timeSec: 80 },
    });
  });

  test('follow a correction', async ({ server, college }) => {
    const paper = await submitMixedPaper(server, college);
    await closeTest(server, paper);
    await correctFirstQuestion(college, paper, { accepted: [3] });
    const { questions } = await getQuestionStats(server.context, paper.id);
    expect(questions[0]).toMatchObject({ correctCount: 1, wrongCount: 2, meanCorrectTimeSec: 90 });
  });

  test('of a batch leave out other batches', async ({ server, college }) => {
    const paper = await publishTestPaper(server, college, { scope: 'national' });
    await submitCohort(server, college, paper, [[0]]);
    await submitCohort(server, college.other, paper, [[1], [1]]);
    const stats = await getQuestionStats(server.context, paper.id, [college.other.batch.id]);
    expect(stats.questions[0]).toMatchObject({ correctCount: 0, wrongCount: 2 });
  });
});

test('an erasure mends ranks and cohort figures', async ({ server, college, paper }) => {
  const { context } = server;
  const [erased] = await submitCohort(server, college, paper, [[0, 0]]);
  const attempt = await completeTestAttempt(server, college.student, paper, [0]);
  await closeTest(server, paper);
  const { revision } = await getScoringState(context.db, paper.id, server.clock.now());

  await context.db.transaction().execute(db => eraseStudentAttempts(db, erased.attempt.studentId));
  expect(await getTestAttempt(college.student, attempt)).toMatchObject({ rank: 1, rankedCount: 1 });
  expect((await getQuestionStats(context, paper.id)).attemptCount).toBe(1);
  expect((await getScoringState(context.db, paper.id, server.clock.now())).revision).toBe(
    revision + 1,
  );
});
