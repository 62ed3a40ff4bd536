import { useFonts } from 'expo-font';
import { Provider, useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BackButtonContext } from '@/components/use-back-handler';
import { ScreenReaderContext } from '@/components/use-screen-reader';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Services } from '@/services/services';
import { effectiveThemeAtom } from '@/state/entitlement';
import { settingsAtom } from '@/state/settings';
import { startApp, type StartupResult } from '@/state/startup';
import { FONT_SOURCES } from '@/theme/fonts';

import { AppearanceProvider } from './appearance-provider';
import { FailureScreen } from './failure-screen';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

function StartedApp({ services, children }: AppProvidersProps): ReactElement {
  const settings = useAtomValue(settingsAtom);
  const theme = useAtomValue(effectiveThemeAtom);
  return (
    <AppearanceProvider settings={{ ...settings, theme }} appearance={services.appearance}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <BackButtonContext value={services.backButton}>{children}</BackButtonContext>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppearanceProvider>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the database are ready. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<StartupResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void startApp(services).then(setStartup);
  }, [services, attemptCount]);

  if (!startup || (!areFontsLoaded && !fontError)) {
    return null;
  }
  return (
    <ScreenReaderContext value={services.screenReader}>
      {startup.ok ? (
        <Provider store={startup.value}>
          <StartedApp services={services}>{children}</StartedApp>
        </Provider>
      ) : (
        <AppearanceProvider settings={DEFAULT_SETTINGS} appearance={services.appearance}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <FailureScreen
              {...startup.error}
              services={services}
              onRetry={() => setAttemptCount(attemptCount + 1)}
            />
          </SafeAreaProvider>
        </AppearanceProvider>
      )}
    </ScreenReaderContext>
  );
}
