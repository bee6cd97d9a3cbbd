import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  MAX_DENSE_FONT_SCALE,
  radii,
  spacing,
  useIsWideScreen,
} from '../../theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ScrollToViewContext, useScrollToView } from '../ScrollArea/useScrollToView';
import { Text } from '../Text';

export const SHEET_MAX_WIDTH = 560;

const SLIDE_IN: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  }),
  animationDuration: 140,
  animationTimingFunction: 'ease-out',
};

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Pass false when `children` hold a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

const SheetHeader = memo(function SheetHeaderContent({
  title,
  onClose,
}: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} grow>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );
});

/** Fills its parent. A press outside the panel closes it. */
export function SheetPanel({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideScreen();
  const isMotionReduced = useReducedMotion();
  const { scrollRef, scrollToView, onScroll } = useScrollToView();
  const safeArea = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <View style={[styles.frame, isWide && styles.wideFrame]}>
      <Animated.View
        style={[
          styles.panel,
          isWide && styles.widePanel,
          safeArea,
          visible && !isMotionReduced && SLIDE_IN,
        ]}
      >
        <SheetHeader title={title} onClose={onClose} />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onScroll={onScroll}
          >
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrink]}>{children}</View>
        )}
        {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      </Animated.View>
      {/* After the panel, so that focus starts inside the panel. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  wideFrame: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  widePanel: { borderRadius: radii.sheet, marginBottom: spacing.xl },
  header: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingTop: spacing.gap },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, gap: spacing.gap },
  shrink: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.gap },
}));
