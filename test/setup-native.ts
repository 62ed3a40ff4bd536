import './setup-unit';
import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library installs this mock, which lacks APIs of the reorderable list.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The native module mock of jest-expo lacks performHapticsAsync.
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));
