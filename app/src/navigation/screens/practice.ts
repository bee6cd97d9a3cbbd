import { STUDENTS } from '@ankpath/core/contract/route';
import { DangerAreasScreen } from '../../screens/practice/danger/DangerAreasScreen';
import { MasteryMapScreen } from '../../screens/practice/mastery/MasteryMapScreen';
import { MistakesScreen } from '../../screens/practice/MistakesScreen';
import { PracticeSessionScreen } from '../../screens/practice/session/PracticeSessionScreen';
import { PracticeSetupScreen } from '../../screens/practice/setup/PracticeSetupScreen';
import type { StackScreen } from '../../types/navigation';

export const practiceScreens: StackScreen[] = [
  { name: 'DangerAreas', component: DangerAreasScreen, roles: STUDENTS, tab: 'PracticeTab' },
  { name: 'PracticeSetup', component: PracticeSetupScreen, roles: STUDENTS },
  { name: 'PracticeSession', component: PracticeSessionScreen, roles: STUDENTS },
  { name: 'Mistakes', component: MistakesScreen, roles: STUDENTS },
  { name: 'MasteryMap', component: MasteryMapScreen, roles: STUDENTS },
];
