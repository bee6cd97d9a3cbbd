import { STAFF } from '@ankpath/core/contract/route';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { StackScreen } from '../../types/navigation';

export const importsScreens: StackScreen[] = [
  { name: 'Import', component: ImportScreen, roles: STAFF },
];
