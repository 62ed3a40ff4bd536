import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { describeOnPlatform } from '@test/platform-tests';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DatePicker } from './date-picker';

// The Android entry needs its native module at import. The iOS one renders a host component.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

const MINIMUM_DATE = new Date(2020, 0, 1);
const CURRENT_DATE = new Date(2027, 0, 9);
const MAXIMUM_DATE = new Date(2027, 0, 31);
const PICKED_DATE = new Date(2026, 11, 24);

function renderDatePicker() {
  const onChange = jest.fn();
  render(
    <DatePicker
      label="Date"
      value={CURRENT_DATE.getTime()}
      minimumValue={MINIMUM_DATE.getTime()}
      maximumValue={MAXIMUM_DATE.getTime()}
      accentColor="#0F4634"
      locale="fr"
      onChange={onChange}
    >
      <Text>9 janv. 2027</Text>
    </DatePicker>,
  );
  return { onChange };
}

describeOnPlatform('ios', () => {
  test('gives the date and its bounds to a compact native picker', () => {
    renderDatePicker();

    expect(screen.getByLabelText('Date').props).toMatchObject({
      displayIOS: 'compact',
      mode: 'date',
      locale: 'fr',
      date: CURRENT_DATE.getTime(),
      minimumDate: MINIMUM_DATE.getTime(),
      maximumDate: MAXIMUM_DATE.getTime(),
    });
  });

  test('passes the picked timestamp to onChange', () => {
    const { onChange } = renderDatePicker();

    fireEvent(screen.getByLabelText('Date'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
  });
});

describeOnPlatform('android', () => {
  function openDialog() {
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  test('opens the native dialog with the date and its bounds', () => {
    renderDatePicker();

    expect(openDialog()).toMatchObject({
      mode: 'date',
      value: CURRENT_DATE,
      minimumDate: MINIMUM_DATE,
      maximumDate: MAXIMUM_DATE,
    });
  });

  test('passes the picked timestamp to onChange', () => {
    const { onChange } = renderDatePicker();

    openDialog().onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
  });

  test('exposes the date to a screen reader', () => {
    renderDatePicker();

    expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue({
      text: '09/01/2027',
    });
  });
});
