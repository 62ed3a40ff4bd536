import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';

function formatInputDate(timestamp: number): string {
  return formatISO(timestamp, { representation: 'date' });
}

/** An invisible date input over the app's own button face. */
export function BrowserDatePicker({
  label,
  value,
  minimumValue,
  maximumValue,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={formatInputDate(value)}
        min={formatInputDate(minimumValue)}
        max={formatInputDate(maximumValue)}
        required
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) =>
          target.validity.valid && onChange(parseISO(target.value).getTime())
        }
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      />
    </View>
  );
}
