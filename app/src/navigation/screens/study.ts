import type { StackScreen } from '../../types/navigation';

export const studyScreens: StackScreen[] = [];
