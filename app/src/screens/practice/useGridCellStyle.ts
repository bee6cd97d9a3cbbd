import { useWindowDimensions, type ViewStyle } from 'react-native';

/** The rest of a row's width is left for the gaps. */
const CELLS_WIDTH_PERCENT = 88;

/** Equal columns in a wrapping Row. Large system text gets fewer of them. */
export function useGridCellStyle(columnCount: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  const scaledCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  return { flexGrow: 1, flexBasis: `${CELLS_WIDTH_PERCENT / scaledCount}%` };
}
