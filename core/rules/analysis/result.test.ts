import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { groupBy } from '../collections';
import { subtractMarks, sumMarks } from '../marks';
import { markQuestion, scorePaper } from '../scoring';
import { sortIntoSections } from '../tests';
import { buildResultFigures } from './result';

const STARTED_AT = '2027-03-01T04:00:00.000Z';
const DEFAULT_MARKING = { correctMarks: 4, wrongMarks: -1 };
const DEFAULT_SPEC = {
  subject: 0,
  chapter: 0,
  difficulty: 2,
  type: 'single',
  action: 'answer',
  isCorrect: true,
  dropped: false,
  timeSec: 60,
  firstValue: 0,
  cohortCorrectCount: 0,
};

const specArbitrary = fc.record({
  subject: fc.nat(2),
  chapter: fc.nat(2),
  difficulty: fc.integer({ min: 1, max: 5 }),
  type: fc.constantFrom('single', 'multi', 'numeric'),
  action: fc.constantFrom('answer', 'answer', 'answer', 'answer', 'skip', 'neverOpen'),
  isCorrect: fc.boolean(),
  dropped: fc.nat(19).map(draw => draw === 10),
  timeSec: fc.nat(400),
  firstValue: fc.nat(2),
  cohortCorrectCount: fc.nat(20),
});
const paperArbitrary = fc.array(specArbitrary, { minLength: 1, maxLength: 30, size: 'max' });
const markingArbitrary = fc
  .record({ correct: fc.integer({ min: 1, max: 1000 }), gap: fc.integer({ min: 1, max: 1500 }) })
  .map(({ correct, gap }) => ({ correctMarks: correct / 100, wrongMarks: (correct - gap) / 100 }));

/** The student always chooses option 0. `isCorrect` decides the key, which they cannot see. */
function buildQuestions(specs) {
  const questions = specs.map((fields, specIndex) => {
    const { subject, chapter, action, isCorrect, timeSec, firstValue, ...rest } = {
      ...DEFAULT_SPEC,
      ...fields,
    };
    const frozenKey = isCorrect ? 0 : 1;
    const key = { accepted: [frozenKey], dropped: rest.dropped };
    const value = action === 'answer' ? 0 : null;
    const firstChoice = { value: firstValue, at: STARTED_AT };
    return {
      ...rest,
      ...key,
      frozenKey,
      id: `question ${specIndex}`,
      subjectId: `subject ${subject}`,
      chapterId: `chapter ${subject}.${chapter}`,
      topicId: `topic ${subject}.${chapter}.${specIndex % 2}`,
      answer:
        action === 'neverOpen'
          ? null
          : { value, timeSec, marked: false, at: STARTED_AT, firstChoice },
      outcome: markQuestion(value, key),
    };
  });
  return sortIntoSections(questions).map((question, index) => ({ ...question, index }));
}

/** By default the student is alone in every cohort, so each average is their own figure. */
function buildFigures(
  specs,
  { marking = DEFAULT_MARKING, isReleased = true, otherScores = [] } = {},
) {
  const questions = buildQuestions(specs);
  const ranked = scorePaper(
    { ...marking, questions },
    questions.map(({ answer }) => answer),
  );
  const buildCohort = ({ score, correctCount, wrongCount, timeSec }) => {
    const answerCount = correctCount + wrongCount;
    const means = {
      score,
      timeSec,
      accuracy: answerCount ? (100 * correctCount) / answerCount : null,
    };
    const scoreCounts = [score, ...otherScores].map(value => ({ score: value, attemptCount: 1 }));
    return { scoreCounts, average: means, top: means };
  };
  const sections = Array.from(
    groupBy(questions, question => question.subjectId),
    ([subjectId, members]) => ({ subjectId, name: subjectId, questionCount: members.length }),
  );
  const stats = {
    attemptCount: 20,
    questions: questions.map(question => ({
      correctCount: question.cohortCorrectCount,
      meanCorrectTimeSec: 100,
    })),
  };
  return buildResultFigures({
    test: { id: 'test', durationMin: questions.length, sections, ...marking },
    startedAt: STARTED_AT,
    questions,
    getName: id => id,
    ranked,
    rankGroups: [],
    cohorts: new Map([
      ['test', buildCohort(ranked)],
      ...ranked.subjects.map(subject => [subject.subjectId, buildCohort(subject)]),
    ]),
    released: isReleased ? { stats, isRecounting: false, corrections: [] } : null,
  });
}

const repeatSpec = (count, fields) => Array(count).fill(fields);

test('the loss classes add up to full marks less the score', () => {
  fc.assert(
    fc.property(paperArbitrary, markingArbitrary, (specs, marking) => {
      const { summary, analysis } = buildFigures(specs, { marking });

      expect(sumMarks(analysis.losses.map(loss => loss.marksLost))).toBe(
        subtractMarks(summary.maxScore, summary.score),
      );
    }),
  );
});

test('subjects, chapters, difficulties and types each add up to the totals', () => {
  fc.assert(
    fc.property(paperArbitrary, markingArbitrary, (specs, marking) => {
      const { summary, subjects, chapters, analysis } = buildFigures(specs, { marking });
      const pooledChapters = buildFigures(specs, { marking, isReleased: false }).chapters;
      const splits = [
        subjects.map(subject => subject.summary),
        chapters,
        pooledChapters,
        analysis.difficulties,
        analysis.questionTypes,
      ];

      for (const field of ['score', 'maxScore', 'correctCount', 'wrongCount', 'timeSec']) {
        const totals = splits.map(parts => sumMarks(parts.map(part => part[field])));
        expect(new Set(totals)).toEqual(new Set([summary[field]]));
      }
    }),
  );
});

test('every figure is finite, so it survives JSON', () => {
  const edgeCases = [
    [{}],
    repeatSpec(3, { action: 'neverOpen' }),
    repeatSpec(3, { isCorrect: false }),
    [{ dropped: true }],
  ];
  fc.assert(
    fc.property(paperArbitrary, markingArbitrary, (specs, marking) => {
      const figures = buildFigures(specs, { marking });

      expect(JSON.parse(JSON.stringify(figures))).toEqual(figures);
    }),
    { examples: edgeCases.map(specs => [specs, DEFAULT_MARKING]) },
  );
});

describe('before solutions are out', () => {
  const listChapterNames = specs =>
    buildFigures(specs, { isReleased: false }).chapters.map(chapter => chapter.chapterNames);

  /** Whether the reply is the same whichever of two answers is the correct one. */
  function areInterchangeable(specs, firstIndex, secondIndex) {
    const [first, second] = [firstIndex, secondIndex].map(correctIndex => {
      const variant = specs.map((spec, index) =>
        [firstIndex, secondIndex].includes(index)
          ? { ...spec, isCorrect: index === correctIndex }
          : spec,
      );
      return JSON.stringify(buildFigures(variant, { isReleased: false }));
    });
    return first === second;
  }

  test('no combination of figures tells an answer from at least two others', () => {
    fc.assert(
      fc.property(paperArbitrary, fc.nat(), (specs, draw) => {
        const answerIndexes = specs.flatMap((spec, index) =>
          spec.action === 'answer' && !spec.dropped ? index : [],
        );
        fc.pre(answerIndexes.length > 0);
        const targetIndex = answerIndexes[draw % answerIndexes.length];
        const otherIndexes = answerIndexes.filter(index => index !== targetIndex);

        const interchangeableIndexes = otherIndexes.filter(index =>
          areInterchangeable(specs, targetIndex, index),
        );

        expect(interchangeableIndexes.length).toBeGreaterThanOrEqual(
          Math.min(2, otherIndexes.length),
        );
      }),
      { numRuns: 200 },
    );
  });

  test('small chapters of a subject form one pool', () => {
    const specs = [...repeatSpec(3, {}), ...repeatSpec(2, { chapter: 1 }), { chapter: 2 }];

    expect(listChapterNames(specs)).toEqual([['chapter 0.0'], ['chapter 0.1', 'chapter 0.2']]);
  });

  test('a pool that is too small takes in the smallest other chapter', () => {
    const specs = [...repeatSpec(4, {}), ...repeatSpec(3, { chapter: 1 }), { chapter: 2 }];

    expect(listChapterNames(specs)).toEqual([['chapter 0.0'], ['chapter 0.1', 'chapter 0.2']]);
  });

  test('a chapter that was left blank stays on its own', () => {
    const specs = [...repeatSpec(3, {}), ...repeatSpec(3, { chapter: 1, action: 'skip' })];

    expect(listChapterNames(specs)).toEqual([['chapter 0.0'], ['chapter 0.1']]);
  });
});

describe('findings', () => {
  test('give the rank that the easy misses cost', () => {
    const specs = [{}, { isCorrect: false, cohortCorrectCount: 12 }, { action: 'neverOpen' }];

    const { ranking, analysis } = buildFigures(specs, { otherScores: [12, 8, 7] });

    expect(ranking.rank).toBe(4);
    expect(analysis.findings[0]).toMatchObject({ kind: 'easyMiss', marks: 5, possibleRank: 2 });
  });

  test('are at most three, each with marks and questions behind it', () => {
    fc.assert(
      fc.property(paperArbitrary, specs => {
        const { findings } = buildFigures(specs).analysis;

        expect(findings.length).toBeLessThanOrEqual(3);
        expect(
          findings.every(({ marks, questionIds }) => marks > 0 && questionIds.length > 0),
        ).toBe(true);
      }),
    );
  });
});
