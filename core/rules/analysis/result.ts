import type { Timestamp } from '../../contract/common';
import { QUESTION_TYPES } from '../../contract/questions';
import type {
  Analysis,
  ChapterResult,
  RankGroup,
  Ranking,
  ResultFigures,
  ResultTest,
  SubjectResult,
} from '../../contract/results';
import { groupBy } from '../collections';
import { multiplyMarks } from '../marks';
import { findStanding } from '../ranks';
import { getMarksLost } from '../scoring';
import { findPercentileTargets } from '../series';
import { listCorrectionEffects, type KeyCorrection } from './corrections';
import { buildDistribution, type CohortScores } from './distribution';
import { listFindings } from './findings';
import { classifyQuestions, findCostliestTopics, listLosses, type CohortStats } from './losses';
import { poolSmallGroups } from './pooling';
import {
  getQuestionIds,
  summarizeQuestions,
  type AnalysedQuestion,
  type NameLookup,
} from './questions';
import { listAnswerChanges, listWorkedQuestions } from './timeline';

/** What a student may learn only once solutions are out. */
export interface ReleasedData {
  stats: CohortStats | null;
  isRecounting: boolean;
  corrections: readonly KeyCorrection[];
}

export interface ResultInput {
  test: ResultTest;
  startedAt: Timestamp;
  questions: readonly AnalysedQuestion[];
  getName: NameLookup;
  /** The scores that ranks use, which leave out pending held answers. */
  ranked: { score: number; subjects: readonly { subjectId: string; score: number }[] };
  rankGroups: readonly RankGroup[];
  /** By the ID of the test, a rank group or a subject. Empty while ranks are pending. */
  cohorts: ReadonlyMap<string, CohortScores>;
  released: ReleasedData | null;
}

function buildRanking(input: ResultInput, maxScore: number): Ranking | null {
  const { test, ranked, rankGroups, cohorts } = input;
  const cohort = cohorts.get(test.id);
  const standing = cohort && findStanding(cohort.scoreCounts, ranked.score);
  if (!cohort || !standing) {
    return null;
  }
  return {
    ...standing,
    rankedScore: ranked.score,
    groups: rankGroups.flatMap(group => {
      const groupStanding = findStanding(cohorts.get(group.id)?.scoreCounts ?? [], ranked.score);
      return groupStanding ? [{ ...group, ...groupStanding }] : [];
    }),
    distribution: buildDistribution(cohort, maxScore),
    percentileTargets: findPercentileTargets(cohort.scoreCounts, ranked.score),
  };
}

function compareSubject(input: ResultInput, subjectId: string): SubjectResult['comparison'] {
  const cohort = input.cohorts.get(subjectId);
  const ranked = input.ranked.subjects.find(subject => subject.subjectId === subjectId);
  const standing = cohort && ranked && findStanding(cohort.scoreCounts, ranked.score);
  return standing ? { ...standing, average: cohort.average, top: cohort.top } : null;
}

/** Splits `questions` by `field`. Until solutions are out, the small parts are pooled. */
function splitQuestions(
  input: ResultInput,
  questions: readonly AnalysedQuestion[],
  field: 'subjectId' | 'chapterId',
): AnalysedQuestion[][] {
  const parts = [...groupBy(questions, question => question[field]).values()];
  return input.released ? parts : poolSmallGroups(parts);
}

function buildSubjects(input: ResultInput, subjectParts: AnalysedQuestion[][]): SubjectResult[] {
  return input.test.sections.map(({ subjectId, name }) => {
    const isInSubject = (question: AnalysedQuestion): boolean => question.subjectId === subjectId;
    const summary = summarizeQuestions(input.questions.filter(isInSubject), input.test);
    const isPooled = !subjectParts.some(part => part.every(isInSubject));
    return {
      subjectId,
      name,
      timeSec: summary.timeSec,
      summary: isPooled ? null : summary,
      comparison: isPooled ? null : compareSubject(input, subjectId),
    };
  });
}

/** Chapters are pooled within `subjectParts`, so no subject's figures split a chapter pool. */
function buildChapters(input: ResultInput, subjectParts: AnalysedQuestion[][]): ChapterResult[] {
  return subjectParts
    .flatMap(subjectPart => splitQuestions(input, subjectPart, 'chapterId'))
    .map(part => ({
      ...summarizeQuestions(part, input.test),
      chapterNames: [...new Set(part.map(question => question.chapterId))].map(input.getName),
      subjectNames: input.test.sections
        .filter(section => part.some(question => question.subjectId === section.subjectId))
        .map(section => section.name),
      questionIds: getQuestionIds(part),
    }));
}

function buildAnalysis(input: ResultInput, released: ReleasedData, score: number): Analysis {
  const { test, getName } = input;
  const questions = classifyQuestions(input.questions, test.durationMin, released.stats);
  const cohort = score === input.ranked.score ? input.cohorts.get(test.id) : undefined;
  const scoreCounts = cohort?.scoreCounts ?? [];
  return {
    isRecounting: released.isRecounting,
    losses: listLosses(questions, test),
    findings: listFindings({ questions, marking: test, getName, scoreCounts }),
    costliestTopics: findCostliestTopics(
      questions.map(question => ({ ...question, marksLost: getMarksLost(question.outcome, test) })),
      getName,
    ),
    difficulties: [...groupBy(questions, question => question.difficulty)]
      .sort(([left], [right]) => left - right)
      .map(([difficulty, members]) => ({ difficulty, ...summarizeQuestions(members, test) })),
    questionTypes: [...groupBy(questions, question => question.type)]
      .sort(([left], [right]) => QUESTION_TYPES.indexOf(left) - QUESTION_TYPES.indexOf(right))
      .map(([type, members]) => ({ type, ...summarizeQuestions(members, test) })),
    answerChanges: listAnswerChanges(questions, test),
    corrections: questions.flatMap(question =>
      listCorrectionEffects(question, released.corrections, test),
    ),
  };
}

/** Every figure of a student's Result. */
export function buildResultFigures(input: ResultInput): ResultFigures {
  const { test, questions, released } = input;
  const summary = summarizeQuestions(questions, test);
  const subjectParts = splitQuestions(input, questions, 'subjectId');
  return {
    summary,
    negativeMarks: multiplyMarks(Math.max(0, -test.wrongMarks), summary.wrongCount),
    ranking: buildRanking(input, summary.maxScore),
    subjects: buildSubjects(input, subjectParts),
    chapters: buildChapters(input, subjectParts),
    workedQuestions: listWorkedQuestions(questions, input.startedAt, released !== null),
    analysis: released && buildAnalysis(input, released, summary.score),
  };
}
