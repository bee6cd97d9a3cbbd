import type { CalendarDate } from '@ankpath/core/contract/common';
import type { PlanKind, TaskActivity } from '@ankpath/core/contract/plans';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface CoachTables {
  plans: {
    id: Generated<string>;
    studentId: string;
    kind: PlanKind;
    dailyHours: number;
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
    topicId: string | null;
    activity: TaskActivity;
    minutes: number;
    text: string;
    doneAt: Date | null;
  };
  mentorExchanges: {
    id: Generated<string>;
    studentId: string;
    messageId: string;
    sequenceNumber: GeneratedAlways<number>;
    sentAt: Date;
    pendingUntil: Date;
    repliedAt: Date | null;
    text: string;
    replyText: Generated<string>;
    replyDocument: ColumnType<RichDocument, undefined, string>;
  };
}
