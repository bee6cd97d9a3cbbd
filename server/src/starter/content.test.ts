import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DIFFICULTIES } from '@ankpath/core/contract/questions';
import { parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';
import { CONTENT_DIRECTORY } from '../paths';
import { computeFingerprint } from '../questions/prepareQuestion';
import { typesetWithProblems } from '../typesetting/typesetText';
import { loadStarter } from './loadStarter';
import { readStarterChapters, SUBJECT_NAMES } from './readContent';
import { FIGURE_REFERENCE } from './starterFigures';

const FULL_LOAD_TIMEOUT_MS = 300_000;
const MIN_CHAPTER_COUNTS_BY_DIFFICULTY = { 1: 1, 2: 3, 3: 2, 4: 1, 5: 1 };

const chapters = await readStarterChapters();
const questions = chapters.flatMap(({ subjectName, ...chapter }) =>
  chapter.questions.map(question => ({ ...question, subjectName })),
);
const topics = chapters.flatMap(chapter =>
  chapter.topics.map(topic => ({
    ...topic,
    subjectName: chapter.subjectName,
    questions: chapter.questions.filter(question => question.topic === topic.key),
  })),
);

const filterByFields = (items, fields) =>
  items.filter(item => Object.entries(fields).every(([name, value]) => item[name] === value));
const countByFields = (items, fields) => filterByFields(items, fields).length;
const getNames = items => items.map(item => item.name);

test(
  'all of it validates, typesets and loads',
  { timeout: FULL_LOAD_TIMEOUT_MS },
  async ({ server }) => {
    const summary = await loadStarter(server.context);
    expect(summary).toEqual({
      addedQuestionCount: questions.length,
      addedFormulaCount: chapters.flatMap(chapter => chapter.formulas).length,
      addedNoteCount: chapters.length,
    });
  },
);

test('every formula and note typesets', { timeout: FULL_LOAD_TIMEOUT_MS }, async ({ server }) => {
  const sources = chapters.flatMap(({ note, formulas }) => [
    note,
    ...formulas.flatMap(formula => [formula.expression, formula.note]),
  ]);
  const problems = [];
  for (const source of sources) {
    problems.push(...(await typesetWithProblems(server.context, source)).problems);
  }
  expect(problems).toEqual([]);
});

describe('the syllabus', () => {
  test.for([
    ['Physics', 14, 15],
    ['Chemistry', 9, 12],
    ['Mathematics', 14, 13],
    ['Biology', 19, 13],
  ])('%s has %i chapters of class 11 and %i of class 12', ([subjectName, ...expected]) => {
    const counts = [11, 12].map(level => countByFields(chapters, { subjectName, class: level }));
    expect(counts).toEqual(expected);
  });

  test.for(SUBJECT_NAMES)('%s has Foundation chapters', subjectName => {
    const streams = filterByFields(chapters, { subjectName }).flatMap(chapter => chapter.streams);
    expect(streams).toContain('Foundation');
  });

  test('every chapter has 2 to 4 topics', () => {
    expect(
      getNames(chapters.filter(chapter => ![2, 3, 4].includes(chapter.topics.length))),
    ).toEqual([]);
  });

  test('every remedy note has at least two sentences', () => {
    expect(getNames(topics.filter(topic => !/[.?]\s+\S/.test(topic.remedy)))).toEqual([]);
  });

  test('every chapter has at least 6 formulas', () => {
    expect(getNames(chapters.filter(chapter => chapter.formulas.length < 6))).toEqual([]);
  });

  test('there are at least 600 formulas', () => {
    expect(chapters.flatMap(chapter => chapter.formulas).length).toBeGreaterThanOrEqual(600);
  });
});

describe('question coverage', () => {
  test('there are at least 1,200 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(1200);
  });

  test('no question is repeated', () => {
    expect(new Set(questions.map(computeFingerprint)).size).toBe(questions.length);
  });

  test.for(DIFFICULTIES)('every class 11 and 12 chapter covers difficulty %i', difficulty => {
    const incomplete = chapters.filter(
      chapter =>
        chapter.class >= 11 &&
        countByFields(chapter.questions, { mode: 'standard', difficulty }) <
          MIN_CHAPTER_COUNTS_BY_DIFFICULTY[difficulty],
    );
    expect(getNames(incomplete)).toEqual([]);
  });

  test('every topic has at least two questions', () => {
    expect(getNames(topics.filter(topic => topic.questions.length < 2))).toEqual([]);
  });

  test.for(SUBJECT_NAMES)(
    '%s has three topics with five questions at each difficulty',
    subjectName => {
      const highWeightTopics = filterByFields(topics, { subjectName }).filter(topic =>
        DIFFICULTIES.every(
          difficulty => countByFields(topic.questions, { mode: 'standard', difficulty }) >= 5,
        ),
      );
      expect(highWeightTopics.length).toBeGreaterThanOrEqual(3);
    },
  );

  test.for([
    [{ mode: 'ncert' }, 30],
    [{ mode: 'mhtcet' }, 30],
    [{ mode: 'foundation' }, 30],
    [{ type: 'multi' }, 10],
    [{ mode: 'standard', subjectName: 'Physics', type: 'single' }, 45],
    [{ mode: 'standard', subjectName: 'Physics', type: 'numeric' }, 5],
    [{ mode: 'standard', subjectName: 'Chemistry', type: 'single' }, 45],
    [{ mode: 'standard', subjectName: 'Chemistry', type: 'numeric' }, 5],
    [{ mode: 'standard', subjectName: 'Mathematics', type: 'single' }, 20],
    [{ mode: 'standard', subjectName: 'Mathematics', type: 'numeric' }, 5],
    [{ mode: 'standard', subjectName: 'Biology', type: 'single' }, 90],
  ])('%j has at least %i questions', ([fields, minCount]) => {
    expect(countByFields(questions, fields)).toBeGreaterThanOrEqual(minCount);
  });

  test.for([
    ['an assertion and a reason', /Assertion/, 10],
    ['a matching table', /^\|/m, 10],
    ['a figure', FIGURE_REFERENCE, 20],
  ])('enough questions have %s', ([, pattern, minCount]) => {
    expect(
      questions.filter(question => question.stem.match(pattern)).length,
    ).toBeGreaterThanOrEqual(minCount);
  });

  test('every figure file is used', async () => {
    const content = JSON.stringify(chapters);
    const fileNames = await readdir(join(CONTENT_DIRECTORY, 'figures'));
    expect(fileNames.filter(fileName => !content.includes(fileName))).toEqual([]);
  });
});

describe.for(SUBJECT_NAMES)('the single-answer keys of %s', subjectName => {
  const singles = filterByFields(questions, { subjectName, type: 'single' });

  test.for(['A', 'B', 'C', 'D'])('are %s about a quarter of the time', answer => {
    expect(countByFields(singles, { answer }) / singles.length).toBeCloseTo(0.25, 1);
  });

  test('are not usually the longest option', () => {
    const longestKeys = singles.filter(({ answer, options }) => {
      const key = parseAnswerKey(answer, 'single');
      return options.every((option, index) => index === key || option.length < options[key].length);
    });
    expect(longestKeys.length / singles.length).toBeLessThan(0.3);
  });
});
