import type { StackScreen } from '../../types/navigation';

export const progressScreens: StackScreen[] = [];
