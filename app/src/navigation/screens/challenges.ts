import type { StackScreen } from '../../types/navigation';

export const challengesScreens: StackScreen[] = [];
