import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { useRefreshControl } from './useRefreshControl';

interface PageProps extends PageFrameProps {
  /** Pass false when `children` fill the page and scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Called on a pull, and when the user returns to the screen. */
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Page({
  scroll = true,
  scrollRef,
  onRefresh,
  children,
  ...frameProps
}: PageProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <PageFrame {...frameProps}>
      {contentStyle =>
        scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[contentStyle, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.content, styles.fill]}>{children}</View>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap }, fill: { flex: 1 } });
