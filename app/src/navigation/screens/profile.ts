import type { StackScreen } from '../../types/navigation';

export const profileScreens: StackScreen[] = [];
