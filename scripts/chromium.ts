import { compact } from 'es-toolkit/array';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
};

export const SMALL_VIEWPORT = { width: 360, height: 640 };

export function findChromium(): string {
  const [executablePath] = compact([
    process.env.CHROMIUM_PATH,
    ...EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })),
  ]);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
