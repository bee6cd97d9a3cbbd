import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** Whether the system's text size is too large for two texts to share a row of a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
