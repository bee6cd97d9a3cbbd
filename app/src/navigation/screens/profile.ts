import { ALL_ROLES } from '@ankpath/core/contract/route';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import type { StackScreen } from '../../types/navigation';

export const profileScreens: StackScreen[] = [
  { name: 'Profile', component: ProfileScreen, roles: ALL_ROLES },
  { name: 'ChangePassword', component: ChangePasswordScreen, roles: ALL_ROLES },
];
