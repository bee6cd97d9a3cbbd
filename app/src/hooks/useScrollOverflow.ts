import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Absorbs rounding in measured sizes. */
const EDGE_TOLERANCE = 2;

interface ScrollOverflow {
  hasHiddenStart: boolean;
  hasHiddenEnd: boolean;
  /** Spread these on the ScrollView. */
  scrollViewProps: ScrollViewProps;
}

/** Reports the edges at which a ScrollView hides content, apart from its `endPadding`. */
export function useScrollOverflow(axis: 'x' | 'y', endPadding: number = 0): ScrollOverflow {
  const dimension = axis === 'x' ? 'width' : 'height';
  const metrics = useRef({ viewportSize: Infinity, contentSize: 0, offset: 0 });
  const [hasHiddenStart, setHasHiddenStart] = useState(false);
  const [hasHiddenEnd, setHasHiddenEnd] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const { viewportSize, contentSize, offset } = Object.assign(metrics.current, changes);
    setHasHiddenStart(offset > EDGE_TOLERANCE);
    setHasHiddenEnd(contentSize - endPadding - viewportSize - offset > EDGE_TOLERANCE);
  }

  return {
    hasHiddenStart,
    hasHiddenEnd,
    scrollViewProps: {
      scrollEventThrottle: 16,
      onLayout: event => updateMetrics({ viewportSize: event.nativeEvent.layout[dimension] }),
      onContentSizeChange: (width, height) =>
        updateMetrics({ contentSize: { width, height }[dimension] }),
      onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset[axis] }),
    },
  };
}
