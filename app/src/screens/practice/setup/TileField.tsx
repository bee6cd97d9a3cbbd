import type { ReactElement } from 'react';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing } from '../../../theme';
import type { Option } from '../../../types/option';
import { useGridCellStyle } from '../useGridCellStyle';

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
  const cellStyle = useGridCellStyle(options.length === 4 ? 2 : 3);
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
              style={[styles.tile, cellStyle, isSelected && styles.selected]}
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
  tile: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
