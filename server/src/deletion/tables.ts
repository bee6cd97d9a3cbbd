import type { DeletionStatus } from '@ankpath/core/contract/deletion';
import type { Generated, GeneratedAlways } from 'kysely';

export interface DeletionTables {
  deletionRequests: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    status: Generated<DeletionStatus>;
    requestedAt: Date;
    decidedBy: string | null;
    decidedAt: Date | null;
    denialReason: string | null;
    repeatErasureAt: Date | null;
  };
}
