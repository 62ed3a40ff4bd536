import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { flushDraftsAtom } from '@/state/drafts';

export function useAppLifecycle(): void {
  const flushDrafts = useSetAtom(flushDraftsAtom);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // The system can kill a background process before the debounce timer fires.
      if (appState !== 'active') {
        flushDrafts();
      }
    });
    return () => subscription.remove();
  }, [flushDrafts]);
}
