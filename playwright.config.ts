import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_CONTEXT_OPTIONS, SMALL_VIEWPORT } from './scripts/chromium';

const SCREENSHOT_SPEC = 'screenshots.spec.ts';

export default defineConfig<{ fontScale: number }>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'e2e', testIgnore: SCREENSHOT_SPEC },
    { name: 'fr-light', testMatch: SCREENSHOT_SPEC, use: { locale: 'fr-FR' } },
    { name: 'en-dark', testMatch: SCREENSHOT_SPEC, use: { colorScheme: 'dark' } },
    {
      name: 'fr-small',
      testMatch: SCREENSHOT_SPEC,
      use: { locale: 'fr-FR', viewport: SMALL_VIEWPORT },
    },
    {
      name: 'fr-large-text',
      testMatch: SCREENSHOT_SPEC,
      use: { locale: 'fr-FR', viewport: SMALL_VIEWPORT, fontScale: 2 },
    },
  ],
});
