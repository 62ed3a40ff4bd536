import { Linking } from 'react-native';

import { deviceServices } from './device-services';

// These modules need their native counterpart at import.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

test("openSystemSettings opens the app's page in the system settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  deviceServices.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
