import type { StackScreen } from '../../types/navigation';

export const importsScreens: StackScreen[] = [];
