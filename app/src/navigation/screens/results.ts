import type { StackScreen } from '../../types/navigation';

export const resultsScreens: StackScreen[] = [];
