import { ThemeProvider } from '@shopify/restyle';
import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, useColorScheme } from 'react-native';

import type { Settings } from '@/domain/settings';
import { createI18n, resolveLocale } from '@/i18n/create-i18n';
import type { AppearanceService } from '@/services/appearance-service';
import { ACCENT_COLORS } from '@/theme/accent-palette';
import { createAppTheme } from '@/theme/theme';

interface AppearanceProviderProps {
  settings: Pick<Settings, 'language' | 'theme' | 'darkMode'>;
  appearance: AppearanceService;
  children: ReactNode;
}

/** The dynamic colour has no change event, and can only change while the app is in the background. */
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Provides the theme and the translations, then hides the splash screen. */
export function AppearanceProvider({
  settings,
  appearance,
  children,
}: AppearanceProviderProps): ReactElement {
  const locale = resolveLocale(settings.language, useLocales());
  const i18n = useMemo(() => createI18n(locale), [locale]);

  const systemColorScheme = useColorScheme();
  const isDark =
    settings.darkMode === 'system' ? systemColorScheme === 'dark' : settings.darkMode === 'on';
  const dynamicColor = useSyncExternalStore(subscribeToAppState, appearance.getDynamicColor);
  const accentColor =
    settings.theme === 'dynamic'
      ? (dynamicColor ?? ACCENT_COLORS.green)
      : ACCENT_COLORS[settings.theme];
  const theme = useMemo(
    () => createAppTheme(accentColor, isDark ? 'dark' : 'light'),
    [accentColor, isDark],
  );

  useLayoutEffect(
    () => appearance.applyDarkMode(settings.darkMode),
    [appearance, settings.darkMode],
  );
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
    hideSplashScreen();
  }, [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
