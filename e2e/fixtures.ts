import { expect, test as baseTest } from '@playwright/test';

import { startPreviewServer } from '../scripts/preview-server';
import { type AppDriver, createAppDriver } from './app-driver';

/** Every test that uses `app` fails on a console error, a warning or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver; fontScale?: number }, { previewUrl: string }>(
  {
    fontScale: [undefined, { option: true }],

    previewUrl: [
      // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
      async ({}, provideFixture) => provideFixture(await startPreviewServer()),
      { scope: 'worker' },
    ],

    app: async ({ page, previewUrl, locale, fontScale }, provideFixture) => {
      const consoleProblems: string[] = [];
      const requestedOrigins = new Set<string>();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
          consoleProblems.push(message.text());
        }
      });
      page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

      const app: AppDriver = createAppDriver(page, previewUrl, locale, fontScale);
      await provideFixture(app);

      expect(consoleProblems.filter((text) => !app.expectedConsoleError?.test(text))).toEqual([]);
      expect([...requestedOrigins]).toEqual([previewUrl]);
    },
  },
);
