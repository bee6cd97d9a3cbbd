import type { AnswerCount } from '@ankpath/core/rules/analysis/suspectKeys';
import type { AnswerOutcome } from '@ankpath/core/rules/marking';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { JsonColumn } from '../database/columns';

/** Sums over a group's attempts at one question. */
export interface QuestionTally {
  correctCount: number;
  wrongCount: number;
  /** Attempts that opened the question. */
  seenCount: number;
  timeSec: number;
  correctTimeSec: number;
  /** By option index. Empty for a numeric question. */
  optionCounts: number[];
}

/** The top 10% of a test by total score. */
export interface TopScorers {
  attemptCount: number;
  /** Per question in paper order, their most common answers, most common first. No blanks. */
  commonAnswers: AnswerCount[][];
}

export interface ScoringTables {
  scoreRevisions: {
    testId: string;
    revision: Generated<number>;
    statsRevision: Generated<number>;
    statsNotBefore: Date | null;
  };
  scoreCounts: {
    testId: string;
    groupId: string;
    score: number;
    attemptCount: number;
    correctCount: number;
    wrongCount: number;
    timeSec: number;
  };
  questionStats: {
    testId: string;
    groupId: string;
    attemptCount: number;
    tallies: JsonColumn<QuestionTally[]>;
    topScorers: ColumnType<TopScorers | null, string | null, never>;
  };
  answerCounts: {
    testId: string;
    questionIndex: number;
    counts: JsonColumn<AnswerCount[]>;
  };
  answerHistory: {
    id: GeneratedAlways<number>;
    studentId: string;
    topicId: string;
    questionId: string;
    attemptId: string | null;
    answeredAt: Date;
    visibleAt: Date | null;
    solutionsAt: Date;
    timeSec: number;
    difficulty: number;
    outcome: AnswerOutcome;
    marksLost: Generated<number>;
  };
}
