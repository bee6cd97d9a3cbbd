import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const BUTTON_HEIGHT = 24;
const BUTTON_HIT_SLOP = { top: MIN_TOUCH_SIZE - BUTTON_HEIGHT };

interface QuestionScrollerProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Offers a scroll button while part of the question is out of view, so that no option is missed. */
export function QuestionScroller({ contentStyle, children }: QuestionScrollerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { hasHiddenEnd, scrollViewProps } = useScrollOverflow('y', spacing.sm);
  return (
    <>
      <ScrollView
        {...scrollViewProps}
        ref={scrollRef}
        tabIndex={0}
        persistentScrollbar
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {hasHiddenEnd && (
        <Touchable
          aria-label={t('player.scrollToEnd')}
          hitSlop={BUTTON_HIT_SLOP}
          onPress={() => scrollRef.current?.scrollToEnd()}
          style={styles.button}
        >
          <Icon icon={ChevronDown} size={16} color="onPrimary" />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: MIN_TOUCH_SIZE,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
