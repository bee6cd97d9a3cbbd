import type { Answer, AttemptStatus, HeldStatus } from '@ankpath/core/contract/attempts';
import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { SubjectScore } from '@ankpath/core/rules/scoring';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';
import type { JsonColumn } from '../database/columns';

type AnswerValueColumn = ColumnType<AnswerValue, string | null, string | null>;

export interface AttemptTables {
  attempts: {
    id: Generated<string>;
    testId: string;
    studentId: string;
    campusId: string;
    batchIds: string[];
    startedAt: Date;
    deadline: Date;
    solutionsAt: Date;
    status: Generated<AttemptStatus>;
    submittedAt: Date | null;
    submitReceivedAt: Date | null;
    keyRevision: Generated<number>;
    score: number | null;
    subjectScores: ColumnType<SubjectScore[], string | undefined, string>;
    heldStatus: HeldStatus | null;
    heldCount: Generated<number>;
    heldReceivedAt: Date | null;
    scoreWithHeld: number | null;
    isLate: GeneratedAlways<boolean>;
    isHistoryStale: Generated<boolean>;
    areMistakesStale: Generated<boolean>;
    areTopicsStale: Generated<boolean>;
  };
  attemptAnswers: {
    attemptId: string;
    questionIndex: number;
    value: AnswerValueColumn;
    changedAt: Date;
    changedBefore: Date | null;
    timeSec: number;
    marked: Generated<boolean>;
    markedAt: Date | null;
    firstValue: AnswerValueColumn;
    firstChosenAt: Date | null;
    visits: number[] | null;
  };
  heldAnswers: {
    attemptId: string;
    questionIndex: number;
    answer: JsonColumn<Answer>;
    isDeclined: Generated<boolean>;
  };
}

export type AttemptRow = Selectable<AttemptTables['attempts']>;
