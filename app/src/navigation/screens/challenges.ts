import { STAFF, STUDENTS } from '@ankpath/core/contract/route';
import { ChallengeGroupScreen } from '../../screens/challenges/ChallengeGroupScreen';
import { ChallengesScreen } from '../../screens/challenges/ChallengesScreen';
import { MyChallengesScreen } from '../../screens/challenges/MyChallengesScreen';
import type { StackScreen } from '../../types/navigation';

export const challengesScreens: StackScreen[] = [
  { name: 'Challenges', component: ChallengesScreen, roles: STAFF },
  { name: 'ChallengeGroup', component: ChallengeGroupScreen, roles: STAFF },
  { name: 'MyChallenges', component: MyChallengesScreen, roles: STUDENTS },
];
