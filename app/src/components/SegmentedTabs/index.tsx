import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  createStylesHook,
  MAX_DENSE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import type { Option } from '../../types/option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_LARGE_TABS_PER_ROW = 3;

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** The tabs share the width, and wrap when they do not fit, so that none is ever out of view. */
export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasTwoColumns = isLargeText && options.length > MAX_LARGE_TABS_PER_ROW;
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, hasTwoColumns && styles.halfWidth, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
  },
  halfWidth: { minWidth: '50%' },
  selected: { backgroundColor: colors.primary },
}));
