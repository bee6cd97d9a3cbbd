import { STAFF } from '@ankpath/core/contract/route';
import { TestBuilderScreen } from '../../screens/builder/TestBuilderScreen';
import { TestPreviewScreen } from '../../screens/builder/TestPreviewScreen';
import type { StackScreen } from '../../types/navigation';

export const builderScreens: StackScreen[] = [
  { name: 'TestBuilder', component: TestBuilderScreen, roles: STAFF },
  { name: 'TestPreview', component: TestPreviewScreen, roles: STAFF },
];
