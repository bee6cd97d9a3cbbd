import type { PracticeSessionInput, SetupMode } from '@ankpath/core/contract/practice';

export type PracticeRoutes = {
  DangerAreas: undefined;
  PracticeSetup: { mode?: SetupMode } | undefined;
  PracticeSession: PracticeSessionInput;
  Mistakes: undefined;
  MasteryMap: undefined;
};
