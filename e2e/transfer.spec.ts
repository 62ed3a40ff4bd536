import { writeFile } from 'node:fs/promises';

import { chromium, expect, type Page } from '@playwright/test';

import { findChromium, PHONE_CONTEXT_OPTIONS } from '../scripts/chromium';
import { type AppDriver, createAppDriver } from './app-driver';
import { test } from './fixtures';
import { getGalleryUrl } from './gallery/gallery-state';

const VIDEO_SIZE = 720;
const PNG_WIDTH_OFFSET = 16;

/** Encodes `png` as one greyscale frame in YUV4MPEG2, the format of Chromium's fake camera. */
async function convertPngToVideo(page: Page, png: Buffer) {
  const luminance = await page.evaluate(
    async ([bytes, size]) => {
      const context = new OffscreenCanvas(size, size).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([bytes])), 0, 0, size, size);
      return context.getImageData(0, 0, size, size).data.filter((_, index) => index % 4 === 0);
    },
    [new Uint8Array(png), VIDEO_SIZE],
  );
  const header = `YUV4MPEG2 W${VIDEO_SIZE} H${VIDEO_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const neutralChroma = Buffer.alloc(VIDEO_SIZE ** 2 / 2, 128);
  return Buffer.concat([Buffer.from(header), Buffer.from(luminance), neutralChroma]);
}

/** The labels of the column headers and of the rows. */
async function readScoreboard(app: AppDriver) {
  await app.getControl('button', 'Round 1').waitFor();
  return app.getLabels(/^Round \d+, |^[^,]+, ([+−]\d+|0)(,|$)/);
}

async function openGameCode(app: AppDriver) {
  await app.tapButton('More actions');
  await app.tapButton('Summary and sharing');
  await app.tapButton('Share QR');
}

test('acceptance 09: the rendered QR code, scanned by an empty profile, gives an identical scoreboard', async ({
  app,
  page,
  previewUrl,
}, testInfo) => {
  await app.openUrl(getGalleryUrl('player-states'));
  await app.tapButton('Finish');
  await app.tapButton('Finish the game');
  await app.tapButton('Back');
  const expectedScoreboard = await readScoreboard(app);
  await openGameCode(app);
  const videoPath = testInfo.outputPath('code.y4m');
  await writeFile(
    videoPath,
    await convertPngToVideo(page, await app.getControl('img', 'QR code of this game').screenshot()),
  );
  await using secondBrowser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
  });
  const secondPage = await secondBrowser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    permissions: ['camera'],
  });
  const secondApp = createAppDriver(secondPage, previewUrl, 'en-GB');

  await secondApp.openUrl('/');
  await secondApp.tapButton('Import by QR');
  await secondApp.tapButton('Import the game');

  expect(await readScoreboard(secondApp)).toEqual(expectedScoreboard);
});

test('a sent picture of the code imports as an identical scoreboard', async ({ app }) => {
  await app.openUrl(getGalleryUrl('house-rules'));
  const expectedScoreboard = await readScoreboard(app);
  await openGameCode(app);
  const picture = await app.downloadFile('Send the code');

  await app.openUrl('/import');
  await app.pickFile('From a picture', picture, 'image/png');
  await app.tapButton('Import the game');

  expect(await readScoreboard(app)).toEqual(expectedScoreboard);
});

test('the shared image is 1080 pixels wide', async ({ app }) => {
  await app.openUrl(getGalleryUrl('players-10/image'));

  const png = await app.downloadFile('Share image');

  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});
