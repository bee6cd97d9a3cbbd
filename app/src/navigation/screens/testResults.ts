import { STAFF } from '@ankpath/core/contract/route';
import { LateSubmitsScreen } from '../../screens/testResults/LateSubmitsScreen';
import { TestResultsScreen } from '../../screens/testResults/TestResultsScreen';
import type { StackScreen } from '../../types/navigation';

export const testResultsScreens: StackScreen[] = [
  { name: 'TestResults', component: TestResultsScreen, roles: STAFF },
  { name: 'LateSubmits', component: LateSubmitsScreen, roles: STAFF },
];
