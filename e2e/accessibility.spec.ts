import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { GALLERY } from './gallery/gallery';
import { openGalleryState } from './gallery/gallery-state';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const state of GALLERY) {
  test(`axe reports no WCAG AA violation on ${state.name}`, async ({ app }) => {
    await openGalleryState(app, state);

    // Legacy mode differs only for cross-origin frames, and saves opening a second page.
    const { violations } = await new AxeBuilder({ page: app.page })
      .setLegacyMode()
      .withTags(WCAG_AA_TAGS)
      .analyze();

    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
}
