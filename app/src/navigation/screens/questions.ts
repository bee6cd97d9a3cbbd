import { STAFF } from '@ankpath/core/contract/route';
import { QuestionEditorScreen } from '../../screens/questions/editor/QuestionEditorScreen';
import { ChapterScreen } from '../../screens/questions/syllabus/ChapterScreen';
import { RemedyEditorScreen } from '../../screens/questions/syllabus/RemedyEditorScreen';
import { SyllabusScreen } from '../../screens/questions/syllabus/SyllabusScreen';
import type { StackScreen } from '../../types/navigation';

export const questionsScreens: StackScreen[] = [
  { name: 'QuestionEditor', component: QuestionEditorScreen, roles: STAFF },
  { name: 'Syllabus', component: SyllabusScreen, roles: STAFF },
  { name: 'SyllabusChapter', component: ChapterScreen, roles: STAFF },
  { name: 'RemedyEditor', component: RemedyEditorScreen, roles: STAFF },
];
