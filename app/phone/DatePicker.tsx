import { MINUTE_MS } from '@ankpath/core/rules/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../src/components/Button';
import { FieldButton } from '../src/components/FieldButton';
import { Column } from '../src/components/Layout';
import { Sheet } from '../src/components/Sheet';
import { serverClock } from '../src/services/serverClock';
import { useTheme } from '../src/theme';
import type { DatePickerProps } from '../src/types/adapters';
import { formatDateTime, formatDay } from '../src/utils/formatTime';

const FORMATTERS = { date: formatDay, datetime: formatDateTime };

export function DatePicker({
  mode,
  label,
  value,
  minimum,
  onChange,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [sheetValue, setSheetValue] = useState<Date | null>(null);
  const pickerProps = { timeZoneName: 'Asia/Kolkata', minimumDate: minimum };

  function commitValue(time: Date): void {
    setSheetValue(null);
    onChange(new Date(Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS));
  }

  /** Android has no combined dialog, so the time dialog follows the date dialog. */
  function openAndroidDialog(dialogMode: 'date' | 'time', initialValue: Date): void {
    const needsTime = mode === 'datetime' && dialogMode === 'date';
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode: dialogMode,
      value: initialValue,
      onValueChange: (_event, time) =>
        needsTime ? openAndroidDialog('time', time) : commitValue(time),
    });
  }

  function openPicker(): void {
    const initialValue =
      value ?? new Date(Math.max(serverClock.getTimeMs(), minimum?.getTime() ?? 0));
    if (Platform.OS === 'android') {
      openAndroidDialog('date', initialValue);
    } else {
      setSheetValue(initialValue);
    }
  }

  return (
    <>
      <FieldButton
        label={label}
        text={value ? FORMATTERS[mode](value) : ''}
        placeholder={t('common.choose')}
        icon={Calendar}
        onPress={openPicker}
      />
      {sheetValue && (
        <Sheet
          visible
          title={label}
          onClose={() => setSheetValue(null)}
          footer={<Button label={t('common.done')} onPress={() => commitValue(sheetValue)} />}
        >
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              mode={mode}
              display="inline"
              themeVariant={isDark ? 'dark' : 'light'}
              value={sheetValue}
              onValueChange={(_event, time) => setSheetValue(time)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
