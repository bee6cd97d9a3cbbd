import type { StackScreen } from '../../types/navigation';

export const testsScreens: StackScreen[] = [];
