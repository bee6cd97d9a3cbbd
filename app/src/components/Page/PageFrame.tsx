import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_MAX_WIDTH, createStylesHook, spacing, useTheme, WIDE_MAX_WIDTH } from '../../theme';
import { Gradient } from '../Gradient';
import { Column } from '../Layout';
import { FooterHeightContext } from '../ScrollArea';
import { PageHeader, type PageHeaderProps } from './PageHeader';

const WASH_LOCATIONS = [0, 0.3, 1];

export interface PageFrameProps extends Partial<PageHeaderProps> {
  /** `plain` is for answering and reading. */
  background?: 'wash' | 'plain';
  /** `wide` is for staff lists and editors. */
  width?: 'column' | 'wide';
  /** Stays above the scrolling content. Without a `title` it is the whole header. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

interface FrameProps extends PageFrameProps {
  /** `contentStyle` centres the content and keeps it clear of the tab bar and the home bar. */
  children: (contentStyle: StyleProp<ViewStyle>) => ReactNode;
}

export function PageFrame({
  background = 'wash',
  width = 'column',
  title,
  navigationButton,
  toolbar,
  footer,
  children,
  ...headerProps
}: FrameProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultButton = tabBarHeight === undefined ? 'back' : 'menu';
  const bounds = [styles.centred, styles[width]];
  const bottomClearance = { paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.md };
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      {background === 'wash' && !isDark && (
        <Gradient
          colors={[colors.washTop, colors.washMiddle, colors.page]}
          locations={WASH_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column style={[bounds, styles.header]}>
          {title !== undefined && (
            <PageHeader
              {...headerProps}
              title={title}
              navigationButton={navigationButton ?? defaultButton}
            />
          )}
          {toolbar}
        </Column>
        <FooterHeightContext value={footerHeight}>
          {children([bounds, styles.content, !footer && bottomClearance])}
        </FooterHeightContext>
        {footer ? (
          <Column
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[bounds, styles.footer, bottomClearance]}
          >
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  centred: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.md },
  column: { maxWidth: COLUMN_MAX_WIDTH },
  wide: { maxWidth: WIDE_MAX_WIDTH },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
}));
