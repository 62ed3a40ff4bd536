import { Color } from 'expo-router';
import { Appearance, Platform } from 'react-native';

import type { AppearanceService } from '@/services/appearance-service';

const ANDROID_12_API_LEVEL = 31;
const NATIVE_COLOR_SCHEMES = { system: 'unspecified', on: 'dark', off: 'light' } as const;

export const appearanceService: AppearanceService = {
  applyDarkMode: (darkMode) => Appearance.setColorScheme(NATIVE_COLOR_SCHEMES[darkMode]),

  getDynamicColor: () => {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) {
      return null;
    }
    const color = Color.android.dynamic.primary;
    return typeof color === 'string' ? color : null;
  },
};
