import { atom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';

import { selectPreference, writePreference } from '@/database/preference-queries';
import { runTransaction } from '@/database/transaction';
import { isFeatureLocked } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Ownership } from '@/services/purchase-service';

import { databaseAtom } from './dependencies';
import { settingsAtom } from './settings';

export const entitlementAtom = atomWithDefault((get) =>
  selectPreference(get(databaseAtom), 'entitlement'),
);

/**
 * The stored entitlement is a cache of the store's answer, so a failed write does not withhold a
 * purchase. It bypasses `commitAtom` because a background refresh must not clear Undo.
 */
export const applyOwnershipAtom = atom(null, (get, set, { productId, owned }: Ownership): void => {
  const database = get(databaseAtom);
  const entitlement = { premium: owned, productId, verifiedAt: Date.now() };
  runTransaction(database, () => writePreference(database, 'entitlement', entitlement));
  set(entitlementAtom, entitlement);
});

/** The chosen theme, or the default one while the chosen one is locked. */
export const effectiveThemeAtom = atom((get) => {
  const { theme } = get(settingsAtom);
  return isFeatureLocked(`theme.${theme}`, get(entitlementAtom)) ? DEFAULT_SETTINGS.theme : theme;
});
