import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDifficultyBand, selectPaperQuestions, type Candidate } from './paperFill';

const ALL_EASY = { easy: 100, medium: 0, hard: 0 };
const BALANCED = { easy: 30, medium: 50, hard: 20 };

let nextId = 0;

function buildCandidates(count: number, fields: Partial<Candidate> = {}): Candidate[] {
  return Array.from({ length: count }, () => ({
    id: `question-${nextId++}`,
    subjectId: 'physics',
    chapterId: 'optics',
    type: 'single',
    difficulty: 1,
    useCount: 0,
    openForPractice: false,
    ...fields,
  }));
}

const buildBank = (countPerDifficulty: number) =>
  [1, 3, 5].flatMap(difficulty => buildCandidates(countPerDifficulty, { difficulty }));

function fillPhysics(count: number, mix, candidates: Candidate[], kept: Candidate[] = []) {
  const quota = { subjectId: 'physics', type: 'single', count } as const;
  const reply = selectPaperQuestions([quota], mix, kept, candidates);
  return { ...reply, added: candidates.filter(({ id }) => reply.addedQuestionIds.includes(id)) };
}

const countBands = (questions: Candidate[]) =>
  ['easy', 'medium', 'hard'].map(
    band => questions.filter(({ difficulty }) => getDifficultyBand(difficulty) === band).length,
  );

test('follows the difficulty mix', () => {
  const { added, shortages } = fillPhysics(20, BALANCED, buildBank(20));
  expect(countBands(added)).toEqual([6, 10, 4]);
  expect(shortages).toEqual([]);
});

test('counts the kept questions toward the quota and the mix', () => {
  const kept = buildCandidates(6, { difficulty: 2 });
  expect(countBands(fillPhysics(20, BALANCED, buildBank(20), kept).added)).toEqual([0, 10, 4]);
});

test('adds nothing to a quota that the kept questions exceed', () => {
  const { added, shortages } = fillPhysics(2, BALANCED, buildBank(5), buildCandidates(3));
  expect({ added, shortages }).toEqual({ added: [], shortages: [] });
});

test('takes a used question only when no unused one is left', () => {
  const [usedTwice, usedOnce, unused] = [2, 1, 0].flatMap(useCount =>
    buildCandidates(1, { useCount }),
  );
  expect(fillPhysics(2, ALL_EASY, [usedTwice, usedOnce, unused])).toMatchObject({
    addedQuestionIds: [unused.id, usedOnce.id],
    reusedCount: 1,
  });
});

test('prefers a question kept for tests to one open for practice', () => {
  const keptForTests = buildCandidates(1);
  const bank = [...buildCandidates(3, { openForPractice: true }), ...keptForTests];
  expect(fillPhysics(1, ALL_EASY, bank).added).toEqual(keptForTests);
});

test('spreads the questions over the chapters', () => {
  const bank = ['a', 'b', 'c'].flatMap(chapterId => buildCandidates(10, { chapterId }));
  const { added } = fillPhysics(6, ALL_EASY, bank);
  expect(added.map(question => question.chapterId).join('')).toBe('aabbcc');
});

test('ignores questions of another subject or type', () => {
  const bank = [
    ...buildCandidates(1, { subjectId: 'chemistry' }),
    ...buildCandidates(1, { type: 'numeric' }),
  ];
  expect(fillPhysics(2, ALL_EASY, bank).added).toEqual([]);
});

test('uses the nearest band for one that runs out, and reports it', () => {
  const bank = [...buildCandidates(20), ...buildCandidates(20, { difficulty: 3 })];
  const { added, shortages } = fillPhysics(10, BALANCED, bank);
  expect(countBands(added)).toEqual([3, 7, 0]);
  expect(shortages).toMatchObject([
    { missingCount: 0, missingByBand: { easy: 0, medium: 0, hard: 2 } },
  ]);
});

const scenarioArbitrary = fc.record({
  count: fc.nat(30),
  bank: fc
    .array(fc.integer({ min: 1, max: 5 }), { maxLength: 40, size: 'max' })
    .map(difficulties => difficulties.flatMap(difficulty => buildCandidates(1, { difficulty }))),
  mix: fc
    .tuple(fc.nat(50), fc.nat(50))
    .map(([easy, hard]) => ({ easy, medium: 100 - easy - hard, hard })),
});

test('is short only of the questions that the bank does not have', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ count, bank, mix }) => {
      const { added, addedQuestionIds, shortages } = fillPhysics(count, mix, bank);
      expect(added).toHaveLength(Math.min(count, bank.length));
      expect(addedQuestionIds).toHaveLength(added.length);
      expect(shortages[0]?.missingCount ?? 0).toBe(count - added.length);
    }),
  );
});

test('has no shortage once the bank gets exactly the questions reported missing', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ count, bank, mix }) => {
      const supplement = fillPhysics(count, mix, bank).shortages.flatMap(({ missingByBand }) => [
        ...buildCandidates(missingByBand.easy, { difficulty: 2 }),
        ...buildCandidates(missingByBand.medium, { difficulty: 3 }),
        ...buildCandidates(missingByBand.hard, { difficulty: 4 }),
      ]);
      expect(fillPhysics(count, mix, [...bank, ...supplement]).shortages).toEqual([]);
    }),
  );
});
