import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useScreenNavigation } from '@/components/use-screen-navigation';
import { type Feature, isFeatureLocked } from '@/domain/entitlement';
import { entitlementAtom } from '@/state/entitlement';

interface FeatureLock {
  isLocked: boolean;
  openPremium: () => void;
  /** Calls `action`, or opens Premium while the feature is locked. */
  runIfUnlocked: (action: () => void) => void;
  /** Adds the lock to an accessibility label. */
  getControlLabel: (label: string) => string;
}

export function useFeatureLock(feature: Feature): FeatureLock {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const isLocked = isFeatureLocked(feature, useAtomValue(entitlementAtom));
  const openPremium = (): void => navigateToRoute('/premium');
  return {
    isLocked,
    openPremium,
    runIfUnlocked: (action) => (isLocked ? openPremium() : action()),
    getControlLabel: (label) => (isLocked ? t('premium.lockedLabel', { label }) : label),
  };
}
