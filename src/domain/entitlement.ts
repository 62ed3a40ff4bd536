import type { Settings } from './settings';

export const PREMIUM_PRODUCT_ID = 'premium_unlock';

export interface Entitlement {
  premium: boolean;
  productId: string;
  /** When the store last confirmed `premium`; `null` before its first answer. */
  verifiedAt: number | null;
}

export const DEFAULT_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: PREMIUM_PRODUCT_ID,
  verifiedAt: null,
};

export type Feature =
  'detailedStats' | 'csvExport' | 'customScoreValues' | `theme.${Settings['theme']}`;

/** The only definition of the free and Premium split. */
const PREMIUM_FEATURES: readonly Feature[] = [
  'detailedStats',
  'csvExport',
  'customScoreValues',
  'theme.burgundy',
  'theme.violet',
  'theme.copper',
  'theme.slate',
];

export function isFeatureLocked(feature: Feature, entitlement: Entitlement): boolean {
  return !entitlement.premium && PREMIUM_FEATURES.includes(feature);
}
