import { chromium } from '@playwright/test';

import { findChromium } from './chromium';
import { startPreviewServer } from './preview-server';

const ICON_SIZE = 1024;
const FELT_BACKGROUND = 'radial-gradient(circle at 50% 15%, #24684F, #0C3B2C 85%)';

// Android tints the monochrome icon by its alpha channel: light pixels become opaque.
const MONOCHROME_FILTER = `<svg width="0" height="0" style="position: absolute">
  <filter id="monochrome"><feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 6 4 -7.5" /></filter>
</svg>`;

/** Android masks an adaptive icon and the splash image to a circle, so their fans are smaller. */
const ICONS = [
  { name: 'icon', fanWidth: '90%', background: FELT_BACKGROUND },
  { name: 'adaptive-icon', fanWidth: '56%' },
  { name: 'monochrome-icon', fanWidth: '56%', filter: 'url(#monochrome)' },
  { name: 'splash', fanWidth: '90%' },
];

/** Takes the oudler fan from the preview's empty Home, so the icons match the app's drawing. */
async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  await page.goto(await startPreviewServer());
  const fanMarkup = await page.locator('svg', { hasText: '21' }).evaluate((svg) => svg.outerHTML);
  await page.addStyleTag({
    content: 'html, body { background: none !important } figure svg { width: 100%; height: auto }',
  });

  for (const { name, fanWidth, background = 'none', filter = 'none' } of ICONS) {
    const markup = `${MONOCHROME_FILTER}
      <main style="display: grid; place-items: center; height: 100vh; background: ${background}">
        <figure style="margin: 0; width: ${fanWidth}; filter: ${filter}">${fanMarkup}</figure>
      </main>`;
    await page.locator('body').evaluate((body, html) => body.setHTMLUnsafe(html), markup);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void generateIcons();
