import type { TestScope } from '@ankpath/core/contract/tests';

export type BuilderRoutes = {
  /** `scope` and `seriesId` are the initial values of a new test. */
  TestBuilder: { testId?: string; scope: TestScope; seriesId?: string };
  TestPreview: { testId: string };
};
