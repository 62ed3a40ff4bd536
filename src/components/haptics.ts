import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, selectionAsync and notificationAsync run the vibrator and ignore the touch feedback setting.

const ANDROID_11_API_LEVEL = 30;

/** `Confirm` and `Reject` exist from Android 11. */
function hasAndroidResultHaptics(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL;
}

export function playSelectionHaptic(): void {
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : selectionAsync());
}

export function playSuccessHaptic(): void {
  void (hasAndroidResultHaptics()
    ? performAndroidHapticsAsync(AndroidHaptics.Confirm)
    : notificationAsync(NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  void (hasAndroidResultHaptics()
    ? performAndroidHapticsAsync(AndroidHaptics.Reject)
    : notificationAsync(NotificationFeedbackType.Error));
}
