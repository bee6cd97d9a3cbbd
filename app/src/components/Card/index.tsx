import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radii, shadows, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CardProps {
  /** `ink` is a screen's one headline card. `highlight` is the panel of a solution or remedy. */
  variant?: 'plain' | 'ink' | 'highlight';
  title?: string;
  /** Less vertical padding, for ListRows, which have their own. */
  compact?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  variant = 'plain',
  title,
  compact,
  onPress,
  accessibilityLabel,
  testID,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const props = {
    'aria-label': accessibilityLabel,
    testID,
    style: [styles.card, styles[variant], compact && styles.compact, style],
  };
  const content = (
    <>
      {title !== undefined && (
        <Text
          role="heading"
          variant={variant === 'highlight' ? 'label' : 'subheading'}
          color={variant === 'ink' ? 'onInk' : 'text'}
        >
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...props} role={accessibilityLabel === undefined ? undefined : 'group'}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.card },
  compact: { gap: 0, paddingVertical: spacing.xs },
  plain: { backgroundColor: colors.card, boxShadow: shadows.card },
  ink: { backgroundColor: colors.ink, boxShadow: shadows.card },
  highlight: {
    backgroundColor: colors.highlight,
    padding: spacing.gap,
    gap: spacing.xs,
    borderRadius: radii.tile,
  },
}));
