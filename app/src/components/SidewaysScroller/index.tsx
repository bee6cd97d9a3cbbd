import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';

/** Absorbs rounding in measured widths. */
const EDGE_TOLERANCE = 2;

interface SidewaysScrollerProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls content that is too wide, with an arrow on each side that hides some of it. */
export function SidewaysScroller({
  style,
  contentStyle,
  children,
}: SidewaysScrollerProps): ReactElement {
  const styles = useStyles();
  const metrics = useRef({ viewportWidth: Infinity, contentWidth: 0, offset: 0 });
  const [hasHiddenStart, setHasHiddenStart] = useState(false);
  const [hasHiddenEnd, setHasHiddenEnd] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const { viewportWidth, contentWidth, offset } = Object.assign(metrics.current, changes);
    setHasHiddenStart(offset > EDGE_TOLERANCE);
    setHasHiddenEnd(contentWidth - viewportWidth - offset > EDGE_TOLERANCE);
  }

  return (
    <View style={style}>
      <ScrollView
        horizontal
        tabIndex={hasHiddenStart || hasHiddenEnd ? 0 : undefined}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, contentStyle]}
        onLayout={event => updateMetrics({ viewportWidth: event.nativeEvent.layout.width })}
        onContentSizeChange={contentWidth => updateMetrics({ contentWidth })}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.x })}
      >
        {children}
      </ScrollView>
      {hasHiddenStart && (
        <View style={[styles.cue, styles.startCue]}>
          <Icon icon={ChevronLeft} size={16} />
        </View>
      )}
      {hasHiddenEnd && (
        <View testID="scroll-cue" style={[styles.cue, styles.endCue]}>
          <Icon icon={ChevronRight} size={16} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1 },
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.field,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  startCue: { left: 0 },
  endCue: { right: 0 },
}));
