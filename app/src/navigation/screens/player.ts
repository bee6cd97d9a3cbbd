import type { StackScreen } from '../../types/navigation';

export const playerScreens: StackScreen[] = [];
