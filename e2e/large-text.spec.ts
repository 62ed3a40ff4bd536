import { expect } from '@playwright/test';

import { SMALL_VIEWPORT } from '../scripts/chromium';
import { test } from './fixtures';
import { GALLERY } from './gallery/gallery';
import { openGalleryState } from './gallery/gallery-state';
import { findTextDefects } from './text-defects';

// French has the longer texts.
test.use({ locale: 'fr-FR', viewport: SMALL_VIEWPORT, fontScale: 2 });

test('the preview doubles the size of a 15 pt paragraph', async ({ app, page }) => {
  await app.openUrl('/');

  await expect(page.getByText(app.t('home.emptyMessage'))).toHaveCSS('font-size', '30px');
});

for (const state of GALLERY) {
  test(`${state.name} has no unexpected text defect at fontScale=2`, async ({ app }) => {
    await openGalleryState(app, state);

    const defects = await findTextDefects(app.page);

    expect(defects.filter(({ kind }) => kind !== state.allowedTextDefect)).toEqual([]);
  });
}
