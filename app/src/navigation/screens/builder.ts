import type { StackScreen } from '../../types/navigation';

export const builderScreens: StackScreen[] = [];
