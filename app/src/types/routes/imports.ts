import type { ImportKind } from '@ankpath/core/contract/imports';

export type ImportsRoutes = {
  Import: { kind: ImportKind };
};
