import { ADMINS, ALL_ROLES, STAFF, STUDENTS } from '@ankpath/core/contract/route';
import { ChapterFormulasScreen } from '../../screens/study/formulas/ChapterFormulasScreen';
import { FormulaEditorScreen } from '../../screens/study/formulas/FormulaEditorScreen';
import { FormulaSheetScreen } from '../../screens/study/formulas/FormulaSheetScreen';
import { ChapterMaterialScreen } from '../../screens/study/material/ChapterMaterialScreen';
import { MaterialViewerScreen } from '../../screens/study/material/MaterialViewerScreen';
import { NoteEditorScreen } from '../../screens/study/material/NoteEditorScreen';
import { PdfUploadScreen } from '../../screens/study/material/PdfUploadScreen';
import { StudyMaterialScreen } from '../../screens/study/material/StudyMaterialScreen';
import { MentorScreen } from '../../screens/study/mentor/MentorScreen';
import { NewPlanScreen } from '../../screens/study/plans/NewPlanScreen';
import { PlanScreen } from '../../screens/study/plans/PlanScreen';
import type { StackScreen } from '../../types/navigation';

export const studyScreens: StackScreen[] = [
  { name: 'FormulaSheet', component: FormulaSheetScreen, roles: ALL_ROLES },
  { name: 'ChapterFormulas', component: ChapterFormulasScreen, roles: ALL_ROLES },
  { name: 'FormulaEditor', component: FormulaEditorScreen, roles: STAFF },
  { name: 'StudyMaterial', component: StudyMaterialScreen, roles: STUDENTS },
  { name: 'ChapterMaterial', component: ChapterMaterialScreen, roles: ALL_ROLES },
  { name: 'MaterialViewer', component: MaterialViewerScreen, roles: ALL_ROLES },
  { name: 'NoteEditor', component: NoteEditorScreen, roles: ADMINS },
  { name: 'PdfUpload', component: PdfUploadScreen, roles: ADMINS },
  { name: 'Plan', component: PlanScreen, roles: STUDENTS },
  { name: 'NewPlan', component: NewPlanScreen, roles: STUDENTS },
  { name: 'Mentor', component: MentorScreen, roles: STUDENTS },
];
