import type { Role } from '@ankpath/core/contract/common';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Sigma from 'lucide-react-native/icons/sigma';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { NationwideTestsScreen } from '../screens/builder/NationwideTestsScreen';
import { StaffTestsScreen } from '../screens/builder/StaffTestsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PracticeHubScreen } from '../screens/practice/PracticeHubScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { QuestionBankScreen } from '../screens/questions/QuestionBankScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { FormulaSheetScreen } from '../screens/study/formulas/FormulaSheetScreen';
import { StudyMaterialScreen } from '../screens/study/material/StudyMaterialScreen';
import { StudyHubScreen } from '../screens/study/StudyHubScreen';
import { TestListScreen } from '../screens/tests/TestListScreen';
import type { TabRoutes } from '../types/navigation';

export type TabName = keyof TabRoutes;

export const TABS = {
  HomeTab: { component: HomeScreen, icon: House, labelKey: 'home' },
  TestsTab: { component: TestListScreen, icon: ClipboardList, labelKey: 'tests' },
  PracticeTab: { component: PracticeHubScreen, icon: Target, labelKey: 'practice' },
  StudyTab: { component: StudyHubScreen, icon: BookOpen, labelKey: 'study' },
  ProgressTab: { component: ProgressScreen, icon: ChartLine, labelKey: 'progress' },
  StaffTestsTab: { component: StaffTestsScreen, icon: ClipboardList, labelKey: 'tests' },
  QuestionsTab: { component: QuestionBankScreen, icon: FileQuestionMark, labelKey: 'questions' },
  FormulasTab: { component: FormulaSheetScreen, icon: Sigma, labelKey: 'formulas' },
  PeopleTab: { component: PeopleScreen, icon: Users, labelKey: 'people' },
  NationwideTab: { component: NationwideTestsScreen, icon: Trophy, labelKey: 'nationwide' },
  MaterialTab: { component: StudyMaterialScreen, icon: BookOpen, labelKey: 'material' },
  RequestsTab: { component: RequestsScreen, icon: Inbox, labelKey: 'requests' },
} as const;

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  student: ['HomeTab', 'TestsTab', 'PracticeTab', 'StudyTab', 'ProgressTab'],
  teacher: ['StaffTestsTab', 'QuestionsTab', 'FormulasTab'],
  admin: ['PeopleTab', 'NationwideTab', 'QuestionsTab', 'MaterialTab', 'RequestsTab'],
};
