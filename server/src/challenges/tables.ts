import type { ChallengeStatus } from '@ankpath/core/contract/challenges';
import type { Generated, Selectable } from 'kysely';

export interface ChallengeTables {
  challengeGroups: {
    id: Generated<string>;
    questionId: string;
    testId: string | null;
    openedAt: Date;
    status: Generated<ChallengeStatus>;
    decisionReason: string | null;
    decidedBy: string | null;
    decidedAt: Date | null;
  };
  challenges: {
    id: Generated<string>;
    groupId: string;
    studentId: string;
    reason: string;
    createdAt: Date;
  };
}

export type ChallengeGroupRow = Selectable<ChallengeTables['challengeGroups']>;
