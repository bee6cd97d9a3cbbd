import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../Text';
import { findPointIndex } from './plot';

/** A drag must move this far sideways to be taken from the page's vertical scroll. */
const DRAG_THRESHOLD = 8;

export interface PointDescription {
  title: string;
  lines: string[];
}

interface TouchReadoutProps {
  points: PointDescription[];
  plotWidth: number;
  plotHeight: number;
}

/** Covers the plot, and describes the point that was last tapped or dragged over. */
export function TouchReadout({ points, plotWidth, plotHeight }: TouchReadoutProps): ReactElement {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const tap = useTapGesture({
    runOnJS: true,
    onActivate({ x }) {
      const index = findPointIndex(x, plotWidth, points.length);
      setSelectedIndex(index === selectedIndex ? -1 : index);
    },
  });
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => setSelectedIndex(findPointIndex(x, plotWidth, points.length)),
  });
  const gesture = useCompetingGestures(drag, tap);

  const point = points[selectedIndex];
  const cursorX = ((selectedIndex + 0.5) / points.length) * plotWidth;
  const tooltipPosition =
    cursorX < plotWidth / 2 ? { left: cursorX } : { right: plotWidth - cursorX };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ height: plotHeight }}>
        {point && (
          <>
            <View style={[styles.cursor, { left: cursorX }]} />
            <View style={[styles.tooltip, tooltipPosition]}>
              <Text variant="caption" color="onInkMuted" numberOfLines={2}>
                {point.title}
              </Text>
              <Text variant="caption" weight="bold" color="onInk">
                {point.lines.join('\n')}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.textMuted },
  tooltip: {
    position: 'absolute',
    maxWidth: '54%',
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
