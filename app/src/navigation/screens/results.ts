import { STUDENTS } from '@ankpath/core/contract/route';
import { ResultScreen } from '../../screens/results/ResultScreen';
import { MissedTestSolutionsScreen } from '../../screens/results/review/MissedTestSolutionsScreen';
import { ReviewScreen } from '../../screens/results/review/ReviewScreen';
import type { StackScreen } from '../../types/navigation';

/** iOS 26 goes back on a swipe anywhere, which would replace the swipe to the previous question. */
const PAGER_OPTIONS = { fullScreenGestureEnabled: false };

export const resultsScreens: StackScreen[] = [
  { name: 'Result', component: ResultScreen, roles: STUDENTS },
  { name: 'Review', component: ReviewScreen, roles: STUDENTS, options: PAGER_OPTIONS },
  {
    name: 'MissedTestSolutions',
    component: MissedTestSolutionsScreen,
    roles: STUDENTS,
    options: PAGER_OPTIONS,
  },
];
