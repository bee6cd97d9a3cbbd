import type { StackScreen } from '../../types/navigation';

export const testResultsScreens: StackScreen[] = [];
