import type { StackScreen } from '../../types/navigation';

export const practiceScreens: StackScreen[] = [];
