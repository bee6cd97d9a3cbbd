import { createContext } from 'react';

/**
 * True until a screen has been painted once. Query results wait for that, so a screen with cached
 * data opens as quickly as an empty one, and its content is then rendered at low priority.
 */
export const IsFirstFrameContext = createContext(false);
