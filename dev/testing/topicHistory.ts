import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { Test } from '@ankpath/core/contract/tests';
import type { TestCollege } from './accounts';
import {
  createPracticeTopic,
  publishTopicTest,
  runPracticeSession,
  type PracticeTopic,
} from './practice';
import { completeTestAttempt, type TestPaperOptions } from './tests';
import type { TestServer } from './testServer';

const VALUES_BY_LETTER: Record<string, AnswerValue> = { C: 0, W: 1, B: null };

/**
 * `college.student` sits a test on a new topic. `outcomes` has one letter per question: C for
 * correct, W for wrong and B for blank.
 */
export async function completeNewTopicTest(
  server: TestServer,
  college: TestCollege,
  outcomes: string,
  options: TestPaperOptions = {},
): Promise<{ topic: PracticeTopic; paper: Test }> {
  const topic = await createPracticeTopic(server, college.teacher, outcomes.length);
  const paper = await publishTopicTest(server, college, topic, options);
  const values = [...outcomes].map(letter => VALUES_BY_LETTER[letter]);
  await completeTestAttempt(server, college.student, paper, values);
  return { topic, paper };
}

/** `college.student` answers every question of a new topic in practice. */
export async function practiseNewTopic(
  server: TestServer,
  college: TestCollege,
  results: boolean[],
): Promise<PracticeTopic> {
  const topic = await createPracticeTopic(server, college.teacher, results.length);
  await runPracticeSession(server, college.student, topic, results);
  return topic;
}
