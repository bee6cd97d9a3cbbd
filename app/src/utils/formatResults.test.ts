import { formatPercentile, formatQuestionLabel } from './formatResults';

const SECTIONS = [
  { subjectId: 'physics', name: 'Physics', questionCount: 25 },
  { subjectId: 'chemistry', name: 'Chemistry', questionCount: 25 },
];

test.each([
  [99.9973855, '99.99'],
  [100, '100'],
  [58.29, '58.29'],
])('the percentile %d is shown as %s', (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(expected);
});

test.each([
  [24, 'Physics Q25'],
  [25, 'Chemistry Q1'],
])('the question at index %d is labelled %s', (paperIndex, expected) => {
  expect(formatQuestionLabel(SECTIONS, paperIndex)).toBe(expected);
});
