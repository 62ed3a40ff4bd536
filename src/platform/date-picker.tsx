import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, TouchableOpacity } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';

export function DatePicker({
  label,
  value,
  minimumValue,
  maximumValue,
  accentColor,
  locale,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  const pickerProps = {
    mode: 'date',
    value: new Date(value),
    minimumDate: new Date(minimumValue),
    maximumDate: new Date(maximumValue),
    onValueChange: (_event: unknown, date: Date): void => onChange(date.getTime()),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={accentColor}
        locale={locale}
      />
    );
  }
  return (
    <TouchableOpacity
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: pickerProps.value.toLocaleDateString(locale) }}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      {children}
    </TouchableOpacity>
  );
}
