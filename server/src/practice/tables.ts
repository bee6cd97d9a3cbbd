import type { CalendarDate } from '@ankpath/core/contract/common';
import type { PracticeMode, PracticeOutcome } from '@ankpath/core/contract/practice';
import type { Generated, Selectable } from 'kysely';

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
