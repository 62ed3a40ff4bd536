import { BackHandler } from 'react-native';

/** Makes the Escape key act as Android's back button, which react-native-web does not implement. */
export function installBrowserBackButton(): void {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keyup', ({ key, timeStamp }) => {
    if (key === 'Escape') {
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
    }
  });
}
