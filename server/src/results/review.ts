import type { Timestamp } from '@ankpath/core/contract/common';
import type { Review, ReviewFeedback, ReviewQuestion } from '@ankpath/core/contract/results';
import type { Actor } from '@ankpath/core/rules/access';
import { listCorrectionEffects } from '@ankpath/core/rules/analysis/corrections';
import { classifyQuestions } from '@ankpath/core/rules/analysis/losses';
import type { AnalysedQuestion } from '@ankpath/core/rules/analysis/questions';
import { getReplacedChoice } from '@ankpath/core/rules/analysis/timeline';
import { getMarks, markQuestion } from '@ankpath/core/rules/scoring';
import { getActiveQuestionIds } from '../attempts/activeAttempt';
import { getMarkedAttempt } from '../attempts/markedAttempt';
import type { ServerContext } from '../context';
import { getCachedContents } from '../tests/cachedContents';
import { getBriefing } from '../tests/listTests';
import { getPaperHeader } from '../tests/paperContent';
import { getPaperKey, type PaperKey } from '../tests/paperKey';
import { attachGlyphs } from '../typesetting/glyphs';
import { loadNameLookup } from './names';
import { getReleasedData } from './releasedData';

interface ReviewInput {
  key: PaperKey;
  questions: AnalysedQuestion[];
  solutionsAt: Timestamp;
  areSolutionsOut: boolean;
}

interface PaperFeedback {
  comparedCount: number;
  /** In paper order. */
  questions: Omit<ReviewFeedback, 'solution'>[];
}

async function getPaperFeedback(
  context: ServerContext,
  { key, questions }: ReviewInput,
): Promise<PaperFeedback> {
  const [released, getName] = await Promise.all([
    getReleasedData(context, key.id),
    loadNameLookup(context.db, key),
  ]);
  const questionFeedback = classifyQuestions(questions, key.durationMin, released.stats).map(
    question => {
      const corrections = listCorrectionEffects(question, released.corrections, key);
      const mayCountOldKey = released.isRecounting && corrections.length > 0;
      const isCounted = released.stats !== null && !question.dropped && !mayCountOldKey;
      return {
        accepted: question.accepted,
        dropped: question.dropped,
        outcome: question.outcome,
        marks: getMarks(question.outcome, key),
        lossClass: question.lossClass,
        firstChoice: getReplacedChoice(question.answer),
        topicName: getName(question.topicId),
        parTimeSec: question.baseline.parTimeSec,
        correctCount: isCounted ? question.baseline.correctCount : null,
        corrections,
      };
    },
  );
  return { comparedCount: released.stats?.attemptCount ?? 0, questions: questionFeedback };
}

function buildEmptyReview({ key, solutionsAt, areSolutionsOut }: ReviewInput): Review {
  const header = getPaperHeader(key);
  return { ...header, solutionsAt, areSolutionsOut, comparedCount: 0, questions: [], glyphs: {} };
}

async function buildReview(
  context: ServerContext,
  student: Actor,
  input: ReviewInput,
): Promise<Review> {
  const [activeQuestionIds, contents, paperFeedback] = await Promise.all([
    getActiveQuestionIds(context.db, student.id, context.clock.now()),
    getCachedContents(context.db, input.key.id),
    input.areSolutionsOut ? getPaperFeedback(context, input) : null,
  ]);
  const questions = contents.map((content, index): ReviewQuestion => {
    const { id, type, subjectId, stem, options, solution } = content;
    const { value = null, timeSec = 0, marked = false } = input.questions[index]?.answer ?? {};
    const questionFeedback = activeQuestionIds.has(id) ? null : paperFeedback?.questions[index];
    const feedback = questionFeedback ? { ...questionFeedback, solution } : null;
    return { id, type, subjectId, stem, options, value, timeSec, marked, feedback };
  });
  const comparedCount = paperFeedback?.comparedCount ?? 0;
  return attachGlyphs(context.db, { ...buildEmptyReview(input), comparedCount, questions });
}

export async function getReview(
  context: ServerContext,
  student: Actor,
  attemptId: string,
): Promise<Review> {
  const markedAttempt = await getMarkedAttempt(context, student, attemptId);
  return buildReview(context, student, {
    ...markedAttempt,
    solutionsAt: markedAttempt.attempt.solutionsAt,
  });
}

/** The review of a blank paper. A student who has not sat it gets no question before release. */
export async function getTestSolutions(
  context: ServerContext,
  student: Actor,
  testId: string,
): Promise<Review> {
  const { solutionsAt } = await getBriefing(context, student, testId);
  const key = await getPaperKey(context.db, testId);
  const questions = key.questions.map(question => ({
    ...question,
    answer: null,
    outcome: markQuestion(null, question),
  }));
  const areSolutionsOut = context.clock.now() >= new Date(solutionsAt);
  const input = { key, questions, solutionsAt, areSolutionsOut };
  return areSolutionsOut ? buildReview(context, student, input) : buildEmptyReview(input);
}
