import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { createStylesHook, radii, shadows, spacing } from '../theme';
import { TABS, TABS_BY_ROLE, type TabName } from './tabs';

const DISC_SIZE = 54;

interface FloatingTabBarProps {
  selectedTab: TabName;
  onSelect: (name: TabName) => void;
  onHeightChange: ((height: number) => void) | undefined;
}

export function FloatingTabBar({
  selectedTab,
  onSelect,
  onHeightChange,
}: FloatingTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { role } = useCurrentUser();
  return (
    <View
      role="navigation"
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.frame, { paddingBottom: insets.bottom + spacing.gap }]}
    >
      <View role="tablist" style={styles.bar}>
        {TABS_BY_ROLE[role].map(name => {
          const { icon, labelKey } = TABS[name];
          const label = t(`common.tabs.${labelKey}`);
          const isSelected = name === selectedTab;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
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
                    maxFontSizeMultiplier={1}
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
