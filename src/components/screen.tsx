import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/theme/theme';

import { Box } from './primitives';

interface ScreenProps {
  children: ReactNode;
  /** `felt` starts with a `FeltHeader`. `modal` is for a route with modal presentation. */
  variant?: 'plain' | 'felt' | 'modal';
}

export function Screen({ variant = 'plain', children }: ScreenProps): ReactElement {
  const { colorScheme } = useAppTheme();
  const insets = useSafeAreaInsets();
  // iOS presents a modal as a sheet that starts below the status bar.
  const isIosSheet = variant === 'modal' && Platform.OS === 'ios';
  const coversStatusBar = variant !== 'felt' && !isIosSheet;
  const statusBarStyle = coversStatusBar && colorScheme === 'light' ? 'dark' : 'light';
  useFocusEffect(useCallback(() => StatusBar.setStyle(statusBarStyle), [statusBarStyle]));
  return (
    <Box
      role={variant === 'modal' ? 'dialog' : undefined}
      flex={1}
      backgroundColor="background"
      style={{
        paddingTop: coversStatusBar ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </Box>
  );
}
