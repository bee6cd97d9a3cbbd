import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { multiplyMarks, sumMarks } from './marks';
import { getEffectiveKey, getMarksLost, scorePaper } from './scoring';

const MARKING = { correctMarks: 4, wrongMarks: -1 };
const QUESTION = { subjectId: 'physics', accepted: [0], dropped: false };

const toResponses = values => values.map(value => ({ value, timeSec: 10 }));

const createMarksArbitrary = (min, max) =>
  fc.integer({ min, max }).map(hundredths => hundredths / 100);
const paperArbitrary = fc.record({
  correctMarks: createMarksArbitrary(1, 10_000),
  wrongMarks: createMarksArbitrary(-10_000, 0),
  questions: fc.array(
    fc.record({
      subjectId: fc.constantFrom('physics', 'chemistry', 'biology'),
      accepted: fc.uniqueArray(fc.nat(3), { minLength: 1 }),
      dropped: fc.boolean(),
      value: fc.option(fc.nat(3)),
    }),
    { maxLength: 200, size: 'max' },
  ),
});

const scoreGeneratedPaper = paper =>
  scorePaper(paper, toResponses(paper.questions.map(question => question.value)));

test('one correct, one wrong and one blank answer score 3 at +4/-1', () => {
  const key = { ...MARKING, questions: [QUESTION, QUESTION, QUESTION] };
  expect(scorePaper(key, toResponses([0, 1]))).toMatchObject({
    score: 3,
    correctCount: 1,
    wrongCount: 1,
    blankCount: 1,
    timeSec: 20,
  });
});

test('a dropped question earns full marks even if it was never opened', () => {
  const key = { ...MARKING, questions: [{ ...QUESTION, accepted: [], dropped: true }] };
  expect(scorePaper(key, [])).toMatchObject({ score: 4, droppedCount: 1, blankCount: 0 });
});

test('the latest correction replaces the frozen key and earlier corrections', () => {
  const corrections = [
    { accepted: [], dropped: true },
    { accepted: [1, 2], dropped: false },
  ];
  expect(getEffectiveKey(0, corrections)).toEqual({ accepted: [1, 2], dropped: false });
});

test('a wrong answer loses 5 marks and a blank 4 at +4/-1', () => {
  const outcomes = ['wrong', 'blank', 'correct'];
  expect(outcomes.map(outcome => getMarksLost(outcome, MARKING))).toEqual([5, 4, 0]);
});

test('marks are never negative zero', () => {
  expect(multiplyMarks(-1, 0)).toBe(0);
});

test('a score equals the exact decimal sum of its questions', () => {
  fc.assert(
    fc.property(paperArbitrary, paper => {
      let expected = new Big(0);
      for (const { dropped, accepted, value } of paper.questions) {
        if (dropped || accepted.includes(value)) {
          expected = expected.plus(paper.correctMarks);
        } else if (value !== null) {
          expected = expected.plus(paper.wrongMarks);
        }
      }
      expect(String(scoreGeneratedPaper(paper).score)).toBe(expected.toString());
    }),
  );
});

test('subject scores add up to the score', () => {
  fc.assert(
    fc.property(paperArbitrary, paper => {
      const { score, subjects } = scoreGeneratedPaper(paper);
      expect(sumMarks(subjects.map(subject => subject.score))).toBe(score);
    }),
  );
});
