import type { User } from '@ankpath/core/contract/users';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { getNextQuestion } from '@ankpath/server/practice/nextQuestion';
import { createPracticeSession } from '@ankpath/server/practice/sessions';
import { submitPracticeAnswer } from '@ankpath/server/practice/submitAnswer';
import { getTopicStats } from '@ankpath/server/stats/topicStats';
import { readAnswerKey } from '../testing/practice';
import { drawAnswerValue } from './answerModel';
import type { DemoContext } from './demoContext';
import { drawUniform } from './random';

const MAX_QUESTION_COUNT = 16;
const ACCURACY = 0.85;

/** One session on the student's costliest danger topic, if they have one. */
export async function simulatePractice(context: DemoContext, student: User): Promise<void> {
  const [topic] = (await getTopicStats(context, student.id)).danger;
  if (!topic) {
    return;
  }
  const { chapterId, topicId } = topic;
  const session = await createPracticeSession(context, student, {
    mode: 'mixed',
    chapterId,
    topicId,
  });
  for (let count = 0; count < MAX_QUESTION_COUNT; count++) {
    const { question } = await getNextQuestion(context, student, session.id);
    if (!question) {
      return;
    }
    const timeSec = 25 + Math.round(60 * drawUniform());
    context.clock.advanceTime(timeSec * SECOND_MS);
    const value = drawAnswerValue(
      await readAnswerKey({ context }, question.id),
      drawUniform() < ACCURACY,
    );
    await submitPracticeAnswer(context, student, {
      sessionId: session.id,
      questionId: question.id,
      value,
      timeSec,
    });
  }
}
