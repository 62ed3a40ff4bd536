import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
const backListeners = new Set<() => boolean>();

function captureListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function installDeviceEventMocks() {
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
}

export async function changeAppState(appState: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

/** Like Android, calls the listeners from newest to oldest until one returns true. */
export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
