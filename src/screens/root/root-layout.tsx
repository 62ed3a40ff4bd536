import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
  useIsFocused,
} from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SheetHost } from '@/components/sheet-host';
import { Toast } from '@/components/toast';
import { useAppTheme } from '@/theme/theme';

import { useAppLifecycle } from './use-app-lifecycle';

// iOS 26 enables a back swipe from anywhere by default, which would interrupt a drag on a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** These open other screens, so they stay in the stack: iOS would stack modal upon modal. */
const BOTTOM_SLIDE_ROUTES = ['new-game/index', 'game/[gameId]/players', 'premium', 'import'];

// Under a `modal`, Android detaches the scoreboard and has to lay it out again after Save.
const ROUND_ENTRY_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? { presentation: 'modal' }
    : { presentation: 'transparentModal', animation: 'fade' };

function FocusedToast(): ReactElement | null {
  return useIsFocused() ? <Toast /> : null;
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <>
      <SheetHost>{children}</SheetHost>
      <FocusedToast />
    </>
  );
}

export function RootLayout(): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.surface,
    primary: colors.accent,
  };
  useAppLifecycle();
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="game/[gameId]/round" options={ROUND_ENTRY_OPTIONS} />
        {BOTTOM_SLIDE_ROUTES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ animation: 'slide_from_bottom', animationDuration: 250 }}
          />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
