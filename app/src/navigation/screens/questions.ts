import type { StackScreen } from '../../types/navigation';

export const questionsScreens: StackScreen[] = [];
