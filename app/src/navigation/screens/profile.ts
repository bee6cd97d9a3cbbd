import { ALL_ROLES } from '@ankpath/core/contract/route';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import type { StackScreen } from '../../types/navigation';

export const profileScreens: StackScreen[] = [
  { name: 'ChangePassword', component: ChangePasswordScreen, roles: ALL_ROLES },
];
