import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../../theme';
import { Text } from '../Text';

/**
 * Overlays the page's top padding, so that a flickering connection never moves an option under a
 * finger. Its text does not scale, because a taller banner would cover the exam timer.
 */
export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.banner, { top }]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onFill"
        align="center"
        allowFontScaling={false}
        style={styles.text}
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: colors.tones.caution.fill,
  },
  text: { lineHeight: spacing.md },
}));
