import { INDIA_UTC_OFFSET_MINUTES, MINUTE_MS } from '@ankpath/core/rules/time';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../src/components/Text';
import { MIN_TOUCH_SIZE, spacing, typography, useTheme } from '../src/theme';
import type { DatePickerProps } from '../src/types/adapters';
import { formatDay } from '../src/utils/formatTime';

const INDIA_OFFSET_MS = INDIA_UTC_OFFSET_MINUTES * MINUTE_MS;

// A four-digit maximum stops the year from accepting six digits.
const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
};

export function DatePicker({
  mode,
  label,
  value,
  minimum,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { type, max } = INPUTS[mode];
  const toInputValue = (time: Date): string =>
    new Date(time.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, max.length);
  const style: CSSProperties = {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingInline: spacing.gap,
    border: 0,
    background: 'none',
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: typography.reading.fontFamily,
    fontSize: typography.reading.fontSize,
  };
  return (
    <>
      {' '}
      <input
        type={type}
        aria-label={label}
        value={value ? toInputValue(value) : ''}
        min={minimum && toInputValue(minimum)}
        max={max}
        style={style}
        // valueAsNumber reads the entered time as UTC.
        onChange={({ target }) =>
          onChange(target.value ? new Date(target.valueAsNumber - INDIA_OFFSET_MS) : null)
        }
      />
      {/* The browser's locale decides whether 01/10 is January or October, so the day is named. */}
      {value && (
        <Text variant="caption" color="textMuted" style={styles.day}>
          {formatDay(value)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingRight: spacing.gap } });
