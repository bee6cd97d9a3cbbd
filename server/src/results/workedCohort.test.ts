import { resultRoutes } from '@ankpath/core/contract/results';
import { testResultRoutes } from '@ankpath/core/contract/testResults';
import { createTestCollege } from '@ankpath/dev/testing/accounts';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import {
  getStamp,
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { startTestServer } from '@ankpath/dev/testing/testServer';
import { beforeAll, describe, expect, test } from 'vitest';

// Every expected value in this file was worked out from this table, without running the code.
// Eight questions at +4/-1 in 16 minutes, so the default par is 120 s. Every key is A.
// Q1-Q4 are Physics and Q5-Q8 Chemistry. "-" is seen and blank. Each takes 40 s a question.
const CLASSMATES = [
  { campus: 'pune', sheet: 'AAAAAAAA' }, // 16 + 16 = 32
  { campus: 'nagpur', sheet: 'AAAAAAB-' }, // 16 + 7 = 23
  { campus: 'puneWithoutBatch', sheet: 'AAABAA--' }, // 11 + 8 = 19
  { campus: 'nagpur', sheet: 'AAABAA--' }, // 11 + 8 = 19
  { campus: 'nagpur', sheet: 'AAA-B---' }, // 12 - 1 = 11
  { campus: 'pune', sheet: 'AABBBB--' }, // 6 - 2 = 4
  { campus: 'pune', sheet: 'AB------' }, // 3 + 0 = 3
  { campus: 'nagpur', sheet: '--------' }, // 0 + 0 = 0
  { campus: 'nagpur', sheet: 'BB--B---' }, // -2 - 1 = -3
];
const OPTION_INDEXES = { A: 0, B: 1, '-': null };

// The student under test scores 1 + 3 = 4, starts with Chemistry, and never opens Q8.
const buildOwnSheet = at => [
  { value: 0, timeSec: 50, visits: [400], firstChoice: { value: 2, at } },
  { value: 1, timeSec: 5, visits: [500] },
  { value: 1, timeSec: 9, visits: [600] },
  { value: 1, timeSec: 241, visits: [700, 900] },
  { value: 0, timeSec: 60, visits: [100] },
  { value: 1, timeSec: 30, visits: [200, 800], firstChoice: { value: 0, at } },
  { value: null, timeSec: 5, visits: [300], firstChoice: { value: 0, at } },
];

let paper, result, review, overview, questionResults, rankList;
const getQuestionIds = (...numbers) => numbers.map(number => paper.questionIds[number - 1]);
const getAccuracy = (correctCount, wrongCount) =>
  expect.closeTo((100 * correctCount) / (correctCount + wrongCount));

beforeAll(async () => {
  const server = await startTestServer();
  const college = await createTestCollege(server);
  const { physics, chemistry } = await createTestSyllabus(server);
  const [rolling, torque] = physics.chapters[0].topics;
  const [lenses] = physics.chapters[1].topics;
  const [buffers] = chemistry.chapters[0].topics;
  const [rateLaws] = chemistry.chapters[1].topics;
  const topics = [rolling, rolling, torque, lenses, buffers, buffers, rateLaws, rateLaws];
  const questions = topics.map(({ id }, index) => ({
    topicId: id,
    difficulty: index < 2 ? 1 : 3,
    ...(index === 7 && { type: 'multi', answer: [0] }),
  }));
  paper = await publishTestPaper(server, college, {
    scope: 'national',
    durationMin: 16,
    questions,
  });

  for (const { campus, sheet } of CLASSMATES) {
    const { addStudent } = campus === 'nagpur' ? college.other : college;
    const classmate = await addStudent(campus === 'puneWithoutBatch' ? { batchIds: [] } : {});
    const specs = [...sheet].map((letter, index) => ({
      value: index === 7 && letter === 'A' ? [0] : OPTION_INDEXES[letter],
      timeSec: 40,
    }));
    await completeTestAttempt(server, classmate, paper, specs);
  }
  const { student, headOffice } = college;
  const attempt = await completeTestAttempt(
    server,
    student,
    paper,
    buildOwnSheet(getStamp(server)),
  );
  await releaseSolutions(server, paper);

  result = await student.call(resultRoutes.getResult, { params: { id: attempt.id } });
  review = await student.call(resultRoutes.getReview, { params: { id: attempt.id } });
  const request = { params: { id: paper.id }, input: {} };
  overview = await headOffice.call(testResultRoutes.getTestResults, request);
  questionResults = await headOffice.call(testResultRoutes.getQuestionResults, request);
  rankList = await headOffice.call(testResultRoutes.listStudentResults, request);
  return () => server.stop();
});

describe("the student's figures", () => {
  test('totals', () => {
    expect(result).toMatchObject({
      summary: {
        score: 4,
        maxScore: 32,
        correctCount: 2,
        wrongCount: 4,
        blankCount: 2,
        accuracy: getAccuracy(2, 4),
        timeSec: 400,
      },
      negativeMarks: 4,
    });
  });

  test('ranks in the test, the batch and the campus', () => {
    expect(result.ranking).toMatchObject({
      rank: 6,
      rankedCount: 10,
      percentile: 50,
      groups: [
        { kind: 'batch', rank: 2, rankedCount: 4, percentile: 75 },
        { kind: 'campus', rank: 3, rankedCount: 5, percentile: 60 },
      ],
    });
  });

  test('marks to the 90th, 95th and 99th percentile', () => {
    expect(result.ranking.percentileTargets.map(target => target.missingMarks)).toEqual([
      19, 28, 28,
    ]);
  });

  test('score distribution', () => {
    const { buckets, ...figures } = result.ranking.distribution;
    const filledBuckets = buckets
      .filter(bucket => bucket.attemptCount > 0)
      .map(({ minScore, maxScore, attemptCount }) => `${minScore} to ${maxScore}: ${attemptCount}`);

    expect(figures).toMatchObject({
      average: { score: 11.2 },
      top: { score: 32 },
      highestScore: 32,
    });
    expect(filledBuckets).toEqual([
      '-4 to -3: 1',
      '0 to 1: 1',
      '2 to 3: 1',
      '4 to 5: 2',
      '10 to 11: 1',
      '18 to 19: 2',
      '22 to 23: 1',
      '32 to 32: 1',
    ]);
  });

  test('subjects beside the average and the top 10%', () => {
    const top = { score: 16, accuracy: 100, timeSec: 160 };
    expect(result.subjects).toMatchObject([
      {
        name: 'Physics',
        summary: { score: 1, accuracy: 25, timeSec: 305 },
        comparison: {
          rank: 8,
          percentile: 30,
          average: { score: 7.4, accuracy: getAccuracy(21, 10), timeSec: 174.5 },
          top,
        },
      },
      {
        name: 'Chemistry',
        summary: { score: 3, accuracy: 50, timeSec: 95 },
        comparison: {
          rank: 5,
          percentile: 60,
          average: { score: 3.8, accuracy: getAccuracy(11, 6), timeSec: 153.5 },
          top,
        },
      },
    ]);
  });

  test('chapters', () => {
    expect(result.chapters).toMatchObject([
      { chapterNames: ['Rotation'], score: 2, maxScore: 12 },
      { chapterNames: ['Optics'], score: -1, maxScore: 4 },
      { chapterNames: ['Ionic Equilibrium'], score: 3, maxScore: 8 },
      { chapterNames: ['Reaction Rates'], score: 0, maxScore: 8, accuracy: null },
    ]);
  });

  test('difficulties and question types', () => {
    expect(result.analysis).toMatchObject({
      difficulties: [
        { difficulty: 1, score: 3, maxScore: 8 },
        { difficulty: 3, score: 1, maxScore: 24 },
      ],
      questionTypes: [
        { type: 'single', score: 4, maxScore: 28 },
        { type: 'multi', score: 0, maxScore: 4 },
      ],
    });
  });

  test('where the marks went', () => {
    expect(result.analysis.losses).toEqual([
      { lossClass: 'neverReached', marksLost: 4, questionIds: getQuestionIds(8) },
      { lossClass: 'easyMiss', marksLost: 5, questionIds: getQuestionIds(2) },
      { lossClass: 'skipped', marksLost: 4, questionIds: getQuestionIds(7) },
      { lossClass: 'rushed', marksLost: 5, questionIds: getQuestionIds(3) },
      { lossClass: 'struggled', marksLost: 5, questionIds: getQuestionIds(4) },
      { lossClass: 'otherWrong', marksLost: 5, questionIds: getQuestionIds(6) },
    ]);
  });

  test('the order of work', () => {
    expect(result.workedQuestions.map(question => question.questionId)).toEqual(
      getQuestionIds(5, 6, 7, 1, 2, 3, 4),
    );
    expect(result.workedQuestions[1]).toMatchObject({
      timeSec: 30,
      visitCount: 2,
      outcome: 'wrong',
    });
  });

  test('changed answers', () => {
    expect(result.analysis.answerChanges.map(change => change.marksChange)).toEqual([5, -5, -4]);
  });

  test('findings', () => {
    // 4 + 5 is still below the next score of 11, so the easy miss cost no rank.
    expect(result.analysis.findings).toMatchObject([
      { kind: 'easyMiss', marks: 5, possibleRank: null },
      {
        kind: 'costliestChapter',
        marks: 10,
        chapterName: 'Rotation',
        questionIds: getQuestionIds(2, 3),
      },
      { kind: 'rushed', marks: 5 },
    ]);
  });

  test('the costliest topic', () => {
    expect(result.analysis.costliestTopics[0]).toMatchObject({
      topicName: 'Rate laws',
      marksLost: 8,
    });
  });

  test('par times and right answers in Review', () => {
    const feedback = review.questions.map(question => question.feedback);

    expect(feedback.map(({ correctCount }) => correctCount)).toEqual([8, 6, 5, 2, 5, 4, 1, 1]);
    expect(feedback.map(({ parTimeSec }) => parTimeSec)).toEqual([
      41.25, 40, 40, 120, 44, 120, 120, 120,
    ]);
  });
});

describe("the staff's figures", () => {
  test('campuses side by side', () => {
    expect(overview.comparedGroups).toMatchObject([
      {
        name: expect.stringContaining('Nagpur'),
        participation: { submitted: 5, absent: 1 },
        scores: { average: { score: 10 }, highestScore: 23 },
      },
      {
        name: expect.stringContaining('Pune'),
        participation: { submitted: 5, absent: 0 },
        scores: { average: { score: 12.4 }, highestScore: 32 },
      },
    ]);
  });

  test('topics to teach again, by mean marks lost', () => {
    expect(overview.teachAgainTopics).toMatchObject([
      { topicName: 'Rate laws', marksLost: 7.3 },
      { topicName: 'Buffer solutions', marksLost: 4.9 },
      { topicName: 'Lenses', marksLost: 3.6 },
      { topicName: 'Rolling motion', marksLost: 2.8 },
      { topicName: 'Torque', marksLost: 2.2 },
    ]);
  });

  test('the statistics of a question', () => {
    expect(questionResults.questions[3]).toMatchObject({
      correctCount: 2,
      wrongCount: 4,
      blankCount: 4,
      optionCounts: [2, 4, 0, 0],
      meanTimeSec: 60.1,
    });
  });

  test('the rank list, in which ties share a rank', () => {
    expect(rankList.items.map(({ marks }) => marks.score)).toEqual([
      32, 23, 19, 19, 11, 4, 4, 3, 0, -3,
    ]);
    expect(rankList.items.map(({ marks }) => marks.standing.rank)).toEqual([
      1, 2, 3, 3, 5, 6, 6, 8, 9, 10,
    ]);
  });
});
