import type { Role, Stream } from '@ankpath/core/contract/common';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AccountTables {
  campuses: { id: Generated<string>; name: string };
  batches: { id: Generated<string>; campusId: string; name: string; stream: Stream; year: number };
  users: {
    id: Generated<string>;
    collegeId: string;
    name: string;
    role: Role;
    stream: Stream | null;
    campusId: string | null;
    headOffice: Generated<boolean>;
    active: Generated<boolean>;
    passwordHash: string;
    hasIssuedPassword: Generated<boolean>;
    showNameOnLeaderboard: Generated<boolean>;
    createdAt: Date;
    erasedAt: Date | null;
    searchText: GeneratedAlways<string>;
  };
  batchMembers: { userId: string; batchId: string };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  knownDevices: { userId: string; deviceHash: string };
  loginFailures: {
    collegeIdHash: string;
    deviceHash: string;
    failureCount: number;
    lastFailedAt: Date;
  };
}
