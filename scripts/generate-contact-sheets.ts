import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { chunk } from 'es-toolkit/array';

import { findChromium } from './chromium';

const SCREENSHOT_DIRECTORY = 'screenshots';
const COLUMN_COUNT = 6;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

const STYLE_SHEET = `
  body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 12px; margin: 12px; background: #9A968C; }
  figure { margin: 0; font: 16px sans-serif; }
  img { width: 100%; border-radius: 16px; }
`;

function renderFigure(filePath: string): string {
  const imageUrl = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<figure><figcaption>${path.parse(filePath).name}</figcaption><img src="${imageUrl}"></figure>`;
}

async function generateContactSheets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 2000, height: 400 } });
  const variants = readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  for (const variant of variants) {
    const variantDirectory = path.join(SCREENSHOT_DIRECTORY, variant.name);
    const filePaths = readdirSync(variantDirectory).map((fileName) =>
      path.join(variantDirectory, fileName),
    );
    for (const [sheetIndex, sheetPaths] of chunk(filePaths, SCREENSHOTS_PER_SHEET).entries()) {
      await page.setContent(
        `<style>${STYLE_SHEET}</style>${sheetPaths.map(renderFigure).join('')}`,
      );
      await page.screenshot({
        path: `${variantDirectory}-sheet-${sheetIndex + 1}.png`,
        fullPage: true,
      });
    }
  }
  await browser.close();
}

void generateContactSheets();
