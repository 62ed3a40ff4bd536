import { describeOnPlatform, setAndroidApiLevel } from '@test/platform-tests';
import { Appearance } from 'react-native';

import { appearanceService } from './appearance-service';

jest.mock('expo-router', () => ({ Color: { android: { dynamic: { primary: '#6750a4' } } } }));

test.each([
  ['system', 'unspecified'],
  ['on', 'dark'],
  ['off', 'light'],
] as const)('applyDarkMode("%s") sets the native colour scheme to %s', (darkMode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearanceService.applyDarkMode(darkMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

describeOnPlatform('android', () => {
  test.each([
    { apiLevel: 30, expected: null },
    { apiLevel: 31, expected: '#6750a4' },
  ])('getDynamicColor returns $expected at API level $apiLevel', ({ apiLevel, expected }) => {
    setAndroidApiLevel(apiLevel);

    expect(appearanceService.getDynamicColor()).toBe(expected);
  });
});

describeOnPlatform('ios', () => {
  test('getDynamicColor returns null', () => {
    expect(appearanceService.getDynamicColor()).toBeNull();
  });
});
