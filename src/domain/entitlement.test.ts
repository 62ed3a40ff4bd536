import { DEFAULT_ENTITLEMENT, isFeatureLocked } from './entitlement';

const FREE_FEATURES = ['theme.green', 'theme.blue', 'theme.dynamic'];
const PREMIUM_FEATURES = [
  'detailedStats',
  'csvExport',
  'customScoreValues',
  'theme.burgundy',
  'theme.violet',
  'theme.copper',
  'theme.slate',
];

describe('isFeatureLocked', () => {
  test.each(FREE_FEATURES)('returns false for %s without Premium', (feature) => {
    expect(isFeatureLocked(feature, DEFAULT_ENTITLEMENT)).toBe(false);
  });

  test.each(PREMIUM_FEATURES)('returns true for %s without Premium', (feature) => {
    expect(isFeatureLocked(feature, DEFAULT_ENTITLEMENT)).toBe(true);
  });

  test.each(PREMIUM_FEATURES)('returns false for %s with Premium', (feature) => {
    expect(isFeatureLocked(feature, { ...DEFAULT_ENTITLEMENT, premium: true })).toBe(false);
  });
});
