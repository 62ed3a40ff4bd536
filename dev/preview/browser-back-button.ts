import type { Services } from '@/services/services';

type BackButton = Services['backButton'];

/** The Escape key stands in for Android's back button. */
export function createBrowserBackButton(): BackButton {
  const listeners = new Set<Parameters<BackButton['addEventListener']>[1]>();
  window.addEventListener('keyup', ({ key, timeStamp }) => {
    if (key === 'Escape') {
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
    }
  });
  return {
    addEventListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
