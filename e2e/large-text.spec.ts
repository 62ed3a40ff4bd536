import { expect } from '@playwright/test';

import { SMALL_VIEWPORT } from '../scripts/chromium';
import { test } from './fixtures';
import { GALLERY } from './gallery/gallery';
import { openGalleryState } from './gallery/gallery-state';
import { findTextDefects } from './text-defects';

// French has the longer texts.
test.use({ locale: 'fr-FR', viewport: SMALL_VIEWPORT, fontScale: 2 });

for (const state of GALLERY) {
  test(`every text of ${state.name} is whole at fontScale=2`, async ({ app }) => {
    await openGalleryState(app, state);

    const defects = await findTextDefects(app.page);

    expect(defects.filter(({ kind }) => kind !== state.allowedTextDefect)).toEqual([]);
  });
}
