import type { StackScreen } from '../../types/navigation';

export const seriesScreens: StackScreen[] = [];
