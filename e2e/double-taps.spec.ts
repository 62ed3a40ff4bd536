import { expect, type Locator } from '@playwright/test';

import { test } from './fixtures';
import { getGalleryUrl } from './gallery/gallery-state';

/** Taps one point twice. Timers are paused, so a slow machine does not lengthen the gap. */
async function doubleTap(control: Locator) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width * 0.9, y + height / 2);
  await page.clock.runFor(120);
  await page.touchscreen.tap(x + width * 0.9, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('the second tap on a column header does not select another taker', async ({ app }) => {
  await app.openUrl(getGalleryUrl('players-4'));

  await doubleTap(app.getControl('button', 'Camille').getByText('C', { exact: true }));

  await expect(app.getControl('radio', 'Taker, Camille')).toBeChecked();
});

test('the second tap on Confirm does not press Undo', async ({ app }) => {
  await app.openUrl(getGalleryUrl('players-5'));
  await app.tapButton('Manage players');
  await app.tapButton('Pause Léo');
  await app.tapButton('Apply');

  await doubleTap(app.getControl('button', 'Confirm'));

  await expect(app.getControl('button', /^Léo, .*, Paused$/)).toBeVisible();
});
