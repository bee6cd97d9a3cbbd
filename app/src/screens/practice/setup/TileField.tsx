import type { ReactElement } from 'react';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing } from '../../../theme';
import type { Option } from '../../../types/option';

interface TileFieldProps<Value> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few options, each with its description in view. */
export function TileField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: TileFieldProps<Value>): ReactElement {
  const styles = useStyles();
  // Four options in three columns would leave one alone on its row.
  const widthStyle = options.length === 4 ? styles.half : styles.third;
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} align="stretch" wrap>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tile, widthStyle, isSelected && styles.selected]}
            >
              <Text variant="label" align="center" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
              <Text variant="caption" align="center" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {option.description}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  // Minimums, so that a tile widens for a long word instead of breaking it.
  half: { minWidth: '48%' },
  third: { minWidth: '31%' },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
