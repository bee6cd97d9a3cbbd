import { ADMINS } from '@ankpath/core/contract/route';
import { CampusesScreen } from '../../screens/people/CampusesScreen';
import { NewPersonScreen } from '../../screens/people/NewPersonScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';
import type { StackScreen } from '../../types/navigation';

export const peopleScreens: StackScreen[] = [
  { name: 'NewPerson', component: NewPersonScreen, roles: ADMINS },
  { name: 'Person', component: PersonScreen, roles: ADMINS },
  { name: 'Campuses', component: CampusesScreen, roles: ADMINS },
];
