import type { CalendarDate } from '@ankpath/core/contract/common';
import type { PracticeMode, PracticeOutcome } from '@ankpath/core/contract/practice';
import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { Generated, Selectable } from 'kysely';
import type { JsonColumn } from '../database/columns';

export interface PracticeTables {
  practiceSessions: {
    id: Generated<string>;
    studentId: string;
    mode: PracticeMode;
    chapterId: string | null;
    topicId: string | null;
    questionId: string | null;
    startedAt: Date;
    timeLimitSec: number | null;
    level: number;
    correctStreak: number;
    wrongStreak: number;
    servedQuestionId: string | null;
    servedEditedAt: Date | null;
  };
  practiceAnswers: {
    sessionId: string;
    questionId: string;
    fingerprint: string;
    historyId: number;
    value: JsonColumn<AnswerValue>;
    timeSec: number;
    hasClearedTopic: boolean;
    outcome: PracticeOutcome;
  };
  mistakes: {
    studentId: string;
    questionId: string;
    dueDate: CalendarDate;
    wrongCount: number;
  };
}

export type PracticeSessionRow = Selectable<PracticeTables['practiceSessions']>;
