import { expect, test } from 'vitest';
import { findAnswerPatterns } from './answerPatterns';

const JEE_PACE_SEC = 144;
const NEET_PACE_SEC = 60;

const buildAnswers = (count: number, fields = {}) =>
  Array(count).fill({ outcome: 'wrong', timeSec: 50, difficulty: 2, isFromTest: true, ...fields });

test('finds rushing when most wrong answers took under a quarter of the pace', () => {
  const answers = [...buildAnswers(3, { timeSec: 35 }), ...buildAnswers(2)];
  expect(findAnswerPatterns(answers, JEE_PACE_SEC)).toEqual([
    { kind: 'rushing', thresholdSec: 36 },
  ]);
});

test('a time that is rushed for JEE is normal for NEET', () => {
  expect(findAnswerPatterns(buildAnswers(5, { timeSec: 30 }), NEET_PACE_SEC)).toEqual([]);
});

test('quick correct answers are not rushing', () => {
  const answers = [...buildAnswers(5, { outcome: 'correct', timeSec: 5 }), ...buildAnswers(3)];
  expect(findAnswerPatterns(answers, JEE_PACE_SEC)).toEqual([]);
});

test('two answers are too few for a pattern', () => {
  expect(findAnswerPatterns(buildAnswers(2, { timeSec: 5 }), JEE_PACE_SEC)).toEqual([]);
});

test('finds slowness when most answers used up the pace', () => {
  expect(findAnswerPatterns(buildAnswers(3, { timeSec: 60 }), NEET_PACE_SEC)).toEqual([
    { kind: 'slowness', thresholdSec: 60 },
  ]);
});

test('finds skipping when a third of the test questions were blank', () => {
  const answers = [...buildAnswers(3, { outcome: 'blank', timeSec: 0 }), ...buildAnswers(6)];
  expect(findAnswerPatterns(answers, JEE_PACE_SEC)).toEqual([
    { kind: 'skipping', blankCount: 3, questionCount: 9 },
  ]);
});

test('skips in practice are not skipping', () => {
  const answers = buildAnswers(5, { outcome: 'blank', isFromTest: false });
  expect(findAnswerPatterns(answers, JEE_PACE_SEC)).toEqual([]);
});

test('names the lowest attempted difficulty from which the answers fail', () => {
  const answers = [
    ...buildAnswers(4, { outcome: 'correct' }),
    ...buildAnswers(3, { difficulty: 4 }),
  ];
  expect(findAnswerPatterns(answers, JEE_PACE_SEC)).toEqual([
    { kind: 'difficulty', fromDifficulty: 4 },
  ]);
});

test('finds no difficulty threshold when easy questions fail too', () => {
  const answers = [...buildAnswers(4), ...buildAnswers(4, { difficulty: 4 })];
  expect(findAnswerPatterns(answers, JEE_PACE_SEC)).toEqual([]);
});
