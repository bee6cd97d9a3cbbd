import { STUDENTS } from '@ankpath/core/contract/route';
import { ResultScreen } from '../../screens/results/ResultScreen';
import { MissedTestSolutionsScreen } from '../../screens/results/review/MissedTestSolutionsScreen';
import { ReviewScreen } from '../../screens/results/review/ReviewScreen';
import type { StackScreen } from '../../types/navigation';

export const resultsScreens: StackScreen[] = [
  { name: 'Result', component: ResultScreen, roles: STUDENTS },
  { name: 'Review', component: ReviewScreen, roles: STUDENTS },
  { name: 'MissedTestSolutions', component: MissedTestSolutionsScreen, roles: STUDENTS },
];
