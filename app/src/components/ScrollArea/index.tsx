import { createContext, useContext, useImperativeHandle, type ReactElement, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScrollToViewContext, useScrollToView } from './useScrollToView';

/** The height of the page's footer, which stays between the content and the keyboard. */
export const FooterHeightContext = createContext(0);

interface ScrollAreaProps extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** A vertical ScrollView that keeps the focused field clear of the keyboard and the footer. */
export function ScrollArea({ ref, ...props }: ScrollAreaProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  const { scrollRef, scrollToView, onScroll } = useScrollToView();
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, [scrollRef]);
  return (
    <ScrollToViewContext value={scrollToView}>
      <KeyboardAwareScrollView
        {...props}
        ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + spacing.xl}
        onScroll={onScroll}
      />
    </ScrollToViewContext>
  );
}
