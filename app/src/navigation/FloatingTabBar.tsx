import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook, radii, shadows, spacing } from '../theme';
import { TABS, type TabName } from './tabs';

const DISC_SIZE = 54;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.frame, { paddingBottom: insets.bottom + spacing.gap }]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as TabName];
          const label = t(`common.tabs.${labelKey}`);
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              {isSelected ? (
                <View style={styles.disc}>
                  <Icon icon={icon} size={24} color="onPrimary" />
                </View>
              ) : (
                <>
                  <Icon icon={icon} size={22} />
                  <Text
                    weight="semibold"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={styles.label}
                  >
                    {label}
                  </Text>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, height: DISC_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  label: { fontSize: 10.5, lineHeight: 16 },
}));
