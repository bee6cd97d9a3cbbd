import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '../../theme';
import { ScrollArea } from '../ScrollArea';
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
          <ScrollArea
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={[contentStyle, styles.content]}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={[contentStyle, styles.content, styles.fill]}>{children}</View>
        )
      }
    </PageFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap }, fill: { flex: 1 } });
