import type { ConfigContext } from 'expo/config';

import englishStrings from './assets/locales/en.json';

/** Adds to app.json what depends on the build variant or on another file. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  // Android's barcode scanner, ML Kit, sends usage metrics and has no opt-out. Only a development
  // build keeps INTERNET, to reach Metro.
  const networkPermissions =
    process.env.APP_VARIANT === 'development' ? [] : ['android.permission.INTERNET'];
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...englishStrings.ios } },
    android: {
      ...config.android,
      blockedPermissions: [...(config.android?.blockedPermissions ?? []), ...networkPermissions],
    },
  };
}
