import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { createStylesHook, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';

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
  const { hasHiddenStart, hasHiddenEnd, scrollViewProps } = useScrollOverflow('x');
  return (
    <View style={style}>
      <ScrollView
        {...scrollViewProps}
        horizontal
        tabIndex={hasHiddenStart || hasHiddenEnd ? 0 : undefined}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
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
