import { randomUUID } from 'node:crypto';
import type { Attempt, Paper } from '@ankpath/core/contract/attempts';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { TestSummary } from '@ankpath/core/contract/tests';
import { HOUR_MS } from '@ankpath/core/rules/time';
import { createReply, mockServer } from './mockServer';

const QUESTIONS = [
  { stem: 'What is the SI unit of force?', options: ['pascal', 'newton'] },
  { stem: 'What is the SI unit of work?', options: ['joule', 'watt'] },
];

function createDocument(text: string): RichDocument {
  return [{ kind: 'paragraph', content: [{ kind: 'text', text }] }];
}

/** Serves an open one-hour test with the questions `question-1` and `question-2`. */
export function mockOpenTest() {
  const getStamp = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();
  const paper: Paper = {
    testId: randomUUID(),
    title: 'Weekly test',
    durationMin: 60,
    correctMarks: 4,
    wrongMarks: -1,
    sections: [{ subjectId: 'physics', name: 'Physics', questionCount: 2 }],
    glyphs: {},
    questions: QUESTIONS.map(({ stem, options }, index) => ({
      id: `question-${index + 1}`,
      subjectId: 'physics',
      type: 'single',
      stem: createDocument(stem),
      options: options.map(createDocument),
    })),
  };
  const { testId, glyphs, questions, ...settings } = paper;
  const summary: TestSummary = {
    ...settings,
    id: testId,
    scope: 'college',
    status: 'published',
    startAt: getStamp(-HOUR_MS),
    endAt: getStamp(2 * HOUR_MS),
    solutions: 'afterClose',
    solutionsAt: getStamp(3 * HOUR_MS),
    questionCount: questions.length,
    maxScore: 8,
    series: null,
    batchNames: [],
    attempt: null,
  };
  const attempt: Partial<Attempt> = {
    id: randomUUID(),
    status: 'inProgress',
    startedAt: getStamp(0),
    deadline: getStamp(HOUR_MS),
    answers: {},
  };
  mockServer.onGet('/tests').reply(() => createReply({ items: [summary], next: null }));
  mockServer.onGet(`/tests/${testId}/briefing`).reply(() => createReply(summary));
  mockServer.onPost('/attempts').reply(() => createReply(attempt));
  mockServer.onGet(`/attempts/${attempt.id}/paper`).reply(() => createReply(paper));
  mockServer
    .onPut(`/attempts/${attempt.id}/answers`)
    .reply(() => createReply({ ignoredQuestionIds: [] }));
  return summary;
}
