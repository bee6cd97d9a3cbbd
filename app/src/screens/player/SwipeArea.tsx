import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { spacing } from '../../theme';

/** Beyond a scroll view's own threshold, so that a wide formula or table scrolls instead. */
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DRIFT = 16;
const MIN_SWIPE_DISTANCE = 64;

interface SwipeAreaProps {
  /** `step` is 1 for a swipe to the left. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.area}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, gap: spacing.gap } });
