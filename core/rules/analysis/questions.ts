import type { Answer, Marking } from '../../contract/attempts';
import type { AnswerKey, QuestionType } from '../../contract/questions';
import type { ScoreSummary } from '../../contract/results';
import { isAnswered } from '../marking';
import { multiplyMarks, sumMarks } from '../marks';
import {
  computeAccuracyPercent,
  getMarksLost,
  scorePaper,
  type QuestionOutcome,
  type ScoringQuestion,
} from '../scoring';

/** A question of a paper with one student's answer. It holds the key: never send it as it is. */
export interface AnalysedQuestion extends ScoringQuestion {
  id: string;
  index: number;
  type: QuestionType;
  difficulty: number;
  chapterId: string;
  topicId: string;
  frozenKey: AnswerKey;
  answer: Answer | null;
  outcome: QuestionOutcome;
}

/** Returns the name of a chapter or a topic of the paper. */
export type NameLookup = (id: string) => string;

export function getQuestionIds(questions: readonly { id: string }[]): string[] {
  return questions.map(question => question.id);
}

/** An entry that records no activity counts as no entry. */
export function wasOpened(answer: Answer | null): answer is Answer {
  if (answer === null) {
    return false;
  }
  const { value, timeSec, marked, visits = [], firstChoice } = answer;
  return isAnswered(value) || timeSec > 0 || marked || visits.length > 0 || Boolean(firstChoice);
}

export function sumMarksLost(questions: readonly AnalysedQuestion[], marking: Marking): number {
  return sumMarks(questions.map(question => getMarksLost(question.outcome, marking)));
}

export function summarizeQuestions(
  questions: readonly AnalysedQuestion[],
  { correctMarks, wrongMarks }: Marking,
): ScoreSummary {
  const responses = questions.map(question => question.answer ?? undefined);
  const { subjects, ...totals } = scorePaper({ correctMarks, wrongMarks, questions }, responses);
  return {
    ...totals,
    questionCount: questions.length,
    maxScore: multiplyMarks(correctMarks, questions.length),
    accuracy: computeAccuracyPercent(totals.correctCount, totals.wrongCount),
  };
}
