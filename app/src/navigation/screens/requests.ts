import type { StackScreen } from '../../types/navigation';

export const requestsScreens: StackScreen[] = [];
