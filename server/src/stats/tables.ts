import type { TopicSummary } from '@ankpath/core/rules/topicSummary';
import type { ColumnType } from 'kysely';

export interface StatTables {
  topicSummaries: {
    studentId: string;
    topicId: string;
    computedAt: Date;
    expiresAt: Date | null;
    summary: ColumnType<TopicSummary | null, string | null, string | null>;
  };
}
