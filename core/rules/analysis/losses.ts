import type { Marking } from '../../contract/attempts';
import { LOSS_CLASSES, type Loss, type LossClass, type TopicLoss } from '../../contract/results';
import { groupBy } from '../collections';
import { sumMarks } from '../marks';
import {
  getQuestionIds,
  sumMarksLost,
  wasOpened,
  type AnalysedQuestion,
  type NameLookup,
} from './questions';

const EASY_CORRECT_PERCENT = 60;
const MIN_ATTEMPTS_FOR_EASY = 10;
const MIN_CORRECT_FOR_PAR = 5;
const RUSHED_PAR_FACTOR = 0.25;
const STRUGGLED_PAR_FACTOR = 2;
const MAX_COSTLIEST_TOPIC_COUNT = 5;

/** What all finished attempts of a test did. */
export interface CohortStats {
  attemptCount: number;
  /** In paper order. */
  questions: readonly { correctCount: number; meanCorrectTimeSec: number | null }[];
}

export interface QuestionBaseline {
  attemptCount: number;
  correctCount: number;
  parTimeSec: number;
}

export interface ClassifiedQuestion extends AnalysedQuestion {
  baseline: QuestionBaseline;
  lossClass: LossClass | null;
}

function getBaseline(
  stats: CohortStats | null,
  questionIndex: number,
  defaultParTimeSec: number,
): QuestionBaseline {
  const { correctCount = 0, meanCorrectTimeSec = null } = stats?.questions[questionIndex] ?? {};
  const hasMeasuredPar = correctCount >= MIN_CORRECT_FOR_PAR && meanCorrectTimeSec !== null;
  return {
    attemptCount: stats?.attemptCount ?? 0,
    correctCount,
    parTimeSec: hasMeasuredPar ? meanCorrectTimeSec : defaultParTimeSec,
  };
}

/** Returns null for a question that lost no marks. */
export function classifyLoss(
  { outcome, answer }: Pick<AnalysedQuestion, 'outcome' | 'answer'>,
  { attemptCount, correctCount, parTimeSec }: QuestionBaseline,
): LossClass | null {
  if (outcome === 'correct' || outcome === 'dropped') {
    return null;
  }
  if (!wasOpened(answer)) {
    return 'neverReached';
  }
  if (
    attemptCount >= MIN_ATTEMPTS_FOR_EASY &&
    100 * correctCount >= EASY_CORRECT_PERCENT * attemptCount
  ) {
    return 'easyMiss';
  }
  if (outcome === 'blank') {
    return 'skipped';
  }
  if (answer.timeSec < RUSHED_PAR_FACTOR * parTimeSec) {
    return 'rushed';
  }
  return answer.timeSec > STRUGGLED_PAR_FACTOR * parTimeSec ? 'struggled' : 'otherWrong';
}

/** `questions` is the whole paper. `stats` is null until the attempts have been counted. */
export function classifyQuestions(
  questions: readonly AnalysedQuestion[],
  durationMin: number,
  stats: CohortStats | null,
): ClassifiedQuestion[] {
  const defaultParTimeSec = (durationMin * 60) / questions.length;
  return questions.map(question => {
    const baseline = getBaseline(stats, question.index, defaultParTimeSec);
    return { ...question, baseline, lossClass: classifyLoss(question, baseline) };
  });
}

export function listLosses(questions: readonly ClassifiedQuestion[], marking: Marking): Loss[] {
  return LOSS_CLASSES.map(lossClass => {
    const members = questions.filter(question => question.lossClass === lossClass);
    return {
      lossClass,
      marksLost: sumMarksLost(members, marking),
      questionIds: getQuestionIds(members),
    };
  }).filter(loss => loss.marksLost > 0);
}

/** Most marks lost first, and in paper order on a tie. */
export function findCostliestTopics(
  questions: readonly { id: string; topicId: string; chapterId: string; marksLost: number }[],
  getName: NameLookup,
): TopicLoss[] {
  const costlyQuestions = questions.filter(question => question.marksLost > 0);
  const topicGroups = groupBy(costlyQuestions, question => question.topicId);
  return Array.from(topicGroups, ([topicId, members]) => ({
    topicId,
    topicName: getName(topicId),
    chapterId: members[0].chapterId,
    chapterName: getName(members[0].chapterId),
    marksLost: sumMarks(members.map(question => question.marksLost)),
    questionIds: getQuestionIds(members),
  }))
    .sort((left, right) => right.marksLost - left.marksLost)
    .slice(0, MAX_COSTLIEST_TOPIC_COUNT);
}
