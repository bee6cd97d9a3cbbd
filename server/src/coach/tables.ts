import type { CalendarDate } from '@ankpath/core/contract/common';
import type { Generated } from 'kysely';

export interface CoachTables {
  plans: {
    id: Generated<string>;
    studentId: string;
    kind: 'revision' | 'backlog';
    targetDate: CalendarDate | null;
    createdAt: Date;
    replacedAt: Date | null;
  };
  planTasks: {
    id: Generated<string>;
    planId: string;
    position: number;
    day: number;
    dueDate: CalendarDate;
    chapterId: string;
    text: string;
    doneAt: Date | null;
  };
}
