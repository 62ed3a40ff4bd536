import { describeOnPlatform, setAndroidApiLevel } from '@test/platform-tests';
import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';

import { playSuccessHaptic } from './haptics';

beforeEach(() => jest.clearAllMocks());

describeOnPlatform('ios', () => {
  test('playSuccessHaptic plays the success notification', () => {
    playSuccessHaptic();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describeOnPlatform('android', () => {
  test('playSuccessHaptic plays the confirm feedback on API level 30', () => {
    setAndroidApiLevel(30);

    playSuccessHaptic();

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith('confirm');
  });

  test('playSuccessHaptic plays the success notification on API level 29', () => {
    setAndroidApiLevel(29);

    playSuccessHaptic();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});
