import { Platform } from 'react-native';

/** Declares tests on one preset only. The other preset does not report them as skipped. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
}

export function setAndroidApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
