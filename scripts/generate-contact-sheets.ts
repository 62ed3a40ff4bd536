import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { chunk } from 'es-toolkit/array';

import { findChromium } from './chromium';

const SCREENSHOT_DIRECTORY = 'screenshots';
const COLUMN_COUNT = 6;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

const README_STRIP_PATH = 'docs/screenshots.png';
const README_STRIP_STATES = [
  { variantName: 'fr-light', stateName: 'home-usual' },
  { variantName: 'fr-light', stateName: 'scoreboard-players-5' },
  { variantName: 'fr-light', stateName: 'round-entry-won' },
  { variantName: 'en-dark', stateName: 'scoreboard-standings' },
  { variantName: 'en-dark', stateName: 'summary-winner' },
  { variantName: 'en-dark', stateName: 'stats-player' },
];

const STYLE_SHEET = `
  body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 12px; margin: 12px; background: #9A968C; }
  figure { margin: 0; font: 16px sans-serif; }
  img { width: 100%; border-radius: 16px; }
`;

function renderFigure(filePath: string): string {
  const imageUrl = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<figure><figcaption>${path.parse(filePath).name}</figcaption><img src="${imageUrl}"></figure>`;
}

function listScreenshots(variantName: string): string[] {
  const variantDirectory = path.join(SCREENSHOT_DIRECTORY, variantName);
  return readdirSync(variantDirectory).map((fileName) => path.join(variantDirectory, fileName));
}

async function showScreenshots(page: Page, filePaths: string[]): Promise<void> {
  await page.setContent(`<style>${STYLE_SHEET}</style>${filePaths.map(renderFigure).join('')}`);
}

async function writeReadmeStrip(page: Page): Promise<void> {
  const filePaths = README_STRIP_STATES.flatMap(({ variantName, stateName }) =>
    listScreenshots(variantName).filter((filePath) => filePath.endsWith(`-${stateName}.png`)),
  );
  await showScreenshots(page, filePaths);
  await page.addStyleTag({ content: 'body { background: #DBD4C6 } figcaption { display: none }' });
  await page.screenshot({ path: README_STRIP_PATH, fullPage: true });
}

async function generateContactSheets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 2000, height: 400 } });
  const variants = readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  for (const { name } of variants) {
    for (const [sheetIndex, filePaths] of chunk(
      listScreenshots(name),
      SCREENSHOTS_PER_SHEET,
    ).entries()) {
      await showScreenshots(page, filePaths);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}-sheet-${sheetIndex + 1}.png`),
        fullPage: true,
      });
    }
  }
  await writeReadmeStrip(page);
  await browser.close();
}

void generateContactSheets();
