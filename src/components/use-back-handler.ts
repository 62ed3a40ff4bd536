import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { BackHandler } from 'react-native';

export const BackButtonContext =
  createContext<Pick<typeof BackHandler, 'addEventListener'>>(BackHandler);

/** While the caller is mounted on the current screen, Android's back button calls `onBack`. */
export function useBackHandler(onBack: () => void): void {
  const backButton = use(BackButtonContext);
  useFocusEffect(
    useCallback(() => {
      const subscription = backButton.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [backButton, onBack]),
  );
}
