import type { AppDriver } from '../app-driver';

/** Outlasts the entitlement refresh at launch, a pressed style, and a list's render batches. */
const SETTLE_DELAY_MS = 250;

export interface GalleryState {
  url: string;
  /** React logs the error that an error boundary catches. */
  expectedConsoleError?: RegExp;
  /** A long name is truncated, a URL wraps anywhere, and a list stops scrolling during a drag. */
  allowedTextDefect?: 'ellipsis' | 'wordBreak' | 'overflow';
  arrangeState?: (app: AppDriver) => Promise<unknown>;
}

/** Keyed by the state's file name. */
export type GalleryStates = Record<string, GalleryState>;

/** `gamePath` starts with a game id of dev/fixtures/gallery-fixture.ts. */
export function getGalleryUrl(gamePath: string, query = '') {
  return `/game/${gamePath}?fixture=gallery${query}`;
}

/** The step taps buttons in order. A name that is a translation key is translated. */
export function createTapStep(...names: string[]) {
  return async ({ t, tapButton }: AppDriver) => {
    for (const name of names) {
      await tapButton(t(name, { defaultValue: name }));
    }
  };
}

export async function scrollToText({ page }: AppDriver, text: string) {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export async function openGalleryState(
  app: AppDriver,
  { url, expectedConsoleError, arrangeState }: GalleryState,
) {
  app.expectedConsoleError = expectedConsoleError;
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openUrl(url);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  await arrangeState?.(app);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
}
