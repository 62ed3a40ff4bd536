import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { memoize } from 'es-toolkit/function';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  // Never requested. App Store Connect requires the key (ITMS-90683) because expo-media-library
  // and expo-image-picker link the APIs that read the photo library.
  'NSPhotoLibraryUsageDescription',
];

/** The config after every plugin has run. */
const introspectConfig = memoize((appVariant: string | undefined) => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
});

const getReleaseConfig = () => introspectConfig(undefined);
const getInfoPlist = () => getReleaseConfig()._internal.modResults.ios.infoPlist;
const readIosStrings = (language: string) =>
  jest.requireActual(path.join(PROJECT_DIRECTORY, getReleaseConfig().locales[language])).ios;

/** `removed` permissions are stripped from the libraries' manifests too. */
function getAndroidPermissions(config) {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = { requested: [], removed: [] };
  // The XML parser stores the attributes of an element under the key `$`.
  for (const { $: attributes } of manifest['uses-permission']) {
    const group = attributes['tools:node'] === 'remove' ? 'removed' : 'requested';
    permissions[group].push(attributes['android:name'].replace('android.permission.', ''));
  }
  return permissions;
}

describe('Android', () => {
  test('a release build requests the camera, haptics, image saving and billing only', () => {
    expect(getAndroidPermissions(getReleaseConfig()).requested.sort()).toEqual([
      'CAMERA',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test.each([
    'INTERNET',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'SYSTEM_ALERT_WINDOW',
  ])('a release build removes %s', (permission) => {
    expect(getAndroidPermissions(getReleaseConfig()).removed).toContain(permission);
  });

  test('APP_VARIANT=development requests INTERNET', () => {
    expect(getAndroidPermissions(introspectConfig('development')).requested).toContain('INTERNET');
  });
});

describe('iOS', () => {
  test('Info.plist has no usage description for the microphone or any other resource', () => {
    const usageKeys = Object.keys(getInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-launcher adds the local network key, and a build phase that strips it from a release.
    expect(usageKeys.sort()).toEqual([...IOS_USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  test.each(IOS_USAGE_KEYS)('%s is the English text in Info.plist, not a plugin default', (key) => {
    expect(getInfoPlist()[key]).toBe(readIosStrings('en')[key]);
  });

  test.each(IOS_USAGE_KEYS)('%s has a French translation', (key) => {
    expect(readIosStrings('fr')[key]).toMatch(/\w/);
    expect(readIosStrings('fr')[key]).not.toBe(readIosStrings('en')[key]);
  });
});
