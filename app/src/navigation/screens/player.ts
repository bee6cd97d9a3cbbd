import { STUDENTS } from '@ankpath/core/contract/route';
import { TestBriefingScreen } from '../../screens/player/TestBriefingScreen';
import { TestPlayerScreen } from '../../screens/player/TestPlayerScreen';
import type { StackScreen } from '../../types/navigation';

export const playerScreens: StackScreen[] = [
  { name: 'TestBriefing', component: TestBriefingScreen, roles: STUDENTS },
  {
    name: 'TestPlayer',
    component: TestPlayerScreen,
    roles: STUDENTS,
    // iOS's back swipe would compete with the swipe to the previous question.
    options: { gestureEnabled: false },
  },
];
