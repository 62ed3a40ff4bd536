import { type Href, router, useNavigation } from 'expo-router';

interface ScreenNavigation {
  navigateToRoute: (href: Href) => void;
  replaceRoute: (href: Href) => void;
  /** Returns to Home, then opens `href` above it if one is given. */
  resetToHome: (href?: Href) => void;
  goBack: () => void;
  /** Calls `action` only while this screen is the current one. */
  runIfFocused: (action: () => void) => void;
}

/** Navigation that ignores the second tap of a double tap, which finds the screen unfocused. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  const runIfFocused = (action: () => void): void => {
    if (navigation.isFocused()) {
      action();
    }
  };
  return {
    runIfFocused,
    navigateToRoute: (href) => runIfFocused(() => router.navigate(href)),
    replaceRoute: (href) => runIfFocused(() => router.replace(href)),
    resetToHome: (href) =>
      runIfFocused(() => {
        router.dismissTo('/');
        if (href) {
          router.push(href);
        }
      }),
    // navigation.goBack is synchronous, so it renders together with the state change before it.
    goBack: () =>
      runIfFocused(() => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'))),
  };
}
