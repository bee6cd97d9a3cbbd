import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '../../theme';

type ScrollToView = (view: View) => void;

/** Scrolls a view to the top of the nearest scrolling area. Null outside of one. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

interface Scroller extends Pick<ScrollViewProps, 'onScroll'> {
  scrollRef: RefObject<ScrollView | null>;
  scrollToView: ScrollToView;
}

/** Pass `scrollRef` and `onScroll` to the ScrollView, and `scrollToView` to the context. */
export function useScrollToView(): Scroller {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const scrollToView = useCallback((view: View) => {
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_areaX, areaY) => {
      view.measureInWindow((_viewX, viewY) => {
        scrollRef.current?.scrollTo({ y: scrollOffset.current + viewY - areaY - spacing.md });
      });
    });
  }, []);
  return {
    scrollRef,
    scrollToView,
    onScroll(event) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
