import type { PlanKind } from '@ankpath/core/contract/plans';

export type StudyRoutes = {
  FormulaSheet: undefined;
  ChapterFormulas: { chapterId: string };
  /** Adds a formula unless `formulaId` is given. */
  FormulaEditor: { chapterId: string; formulaId?: string };
  StudyMaterial: undefined;
  ChapterMaterial: { chapterId: string };
  MaterialViewer: { chapterId: string; materialId: string };
  /** Adds a note unless `materialId` is given. */
  NoteEditor: { chapterId: string; materialId?: string };
  PdfUpload: { chapterId: string };
  Plan: { kind: PlanKind };
  NewPlan: { kind: PlanKind };
  Mentor: undefined;
};
