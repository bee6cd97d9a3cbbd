import type { StackScreen } from '../../types/navigation';

export const peopleScreens: StackScreen[] = [];
