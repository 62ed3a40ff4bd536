import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { servicesAtom } from '@/state/dependencies';
import { flushDraftsAtom } from '@/state/drafts';
import { applyOwnershipAtom } from '@/state/entitlement';
import { refreshCurrentDayAtom } from '@/state/statistics';

/** Refreshes the entitlement at launch and on foreground, and stores drafts on background. */
export function useAppLifecycle(): void {
  const purchaseService = useAtomValue(servicesAtom).purchase;
  const applyOwnership = useSetAtom(applyOwnershipAtom);
  const refreshCurrentDay = useSetAtom(refreshCurrentDayAtom);
  const flushDrafts = useSetAtom(flushDraftsAtom);

  useEffect(() => purchaseService.subscribe(applyOwnership), [purchaseService, applyOwnership]);

  useEffect(() => {
    void purchaseService.refreshOwnership();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        refreshCurrentDay();
        void purchaseService.refreshOwnership();
      } else {
        // The system can kill a background process before the debounce timer fires.
        flushDrafts();
      }
    });
    return () => subscription.remove();
  }, [purchaseService, flushDrafts, refreshCurrentDay]);
}
