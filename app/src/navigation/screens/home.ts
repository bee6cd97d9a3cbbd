import type { StackScreen } from '../../types/navigation';

export const homeScreens: StackScreen[] = [];
