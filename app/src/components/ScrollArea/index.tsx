import { createContext, useContext, type ReactElement, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

/** The height of the page's footer, which stays between the content and the keyboard. */
export const FooterHeightContext = createContext(0);

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A vertical ScrollView that keeps the focused field clear of the keyboard and the footer. */
export function ScrollArea({ ref, ...props }: ScrollAreaProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      bottomOffset={footerHeight + spacing.xl}
    />
  );
}
