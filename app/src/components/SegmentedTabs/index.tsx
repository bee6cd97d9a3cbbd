import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { Option } from '../../types/option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** The tabs share the width, and scroll sideways when they do not fit. */
export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      <View role="tablist" style={styles.tabs}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primary },
}));
