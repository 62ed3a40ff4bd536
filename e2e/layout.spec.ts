import { expect, type Locator } from '@playwright/test';

import { SMALL_VIEWPORT } from '../scripts/chromium';
import { test } from './fixtures';
import { getGalleryUrl } from './gallery/gallery-state';

const FULLY_VISIBLE = { ratio: 1 };

/** The texts of `locator` that wrap, or that extend past the control that contains them. */
function findClippedTexts(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const [firstLine, ...otherLines] = range.getClientRects();
        const container = element.closest('[role=button]').getBoundingClientRect();
        return (
          otherLines.length > 0 ||
          firstLine.left < container.left ||
          firstLine.right > Math.min(container.right, innerWidth)
        );
      })
      .map((element) => element.textContent),
  );
}

test('a 5-player round with every variant needs no scrolling at 390×844', async ({ app }) => {
  await app.openUrl(getGalleryUrl('house-rules'));

  await app.fillRound({ taker: 'Inès', partner: 'Léo' });

  await expect(app.getControl('heading', 'Taker')).toBeInViewport(FULLY_VISIBLE);
  await expect(app.getControl('button', 'Bonuses, Misère')).toBeInViewport(FULLY_VISIBLE);
});

test('the row of round 21 is on screen after Save, even if the list was scrolled up', async ({
  app,
}) => {
  await app.openUrl('/game/rounds-20?fixture=usual');
  await app.getControl('button', 'Round 1').scrollIntoViewIfNeeded();

  await app.fillRound({ taker: 'Inès', partner: 'Léo' });
  await app.tapButton('Save');

  await expect(app.getControl('button', 'Round 21, Garde won by 6')).toBeInViewport(FULLY_VISIBLE);
});

test('the best round in Stats opens its game with that row on screen', async ({ app }) => {
  await app.openUrl('/stats?fixture=gallery&store=owned');
  await app.getControl('radio', 'Camille').tap();
  const bestRound = app.getControl('button', /^Best round, \+\d+, Garde/);
  const [, delta] = (await bestRound.getAttribute('aria-label')).split(', ');

  await bestRound.tap();

  await expect(app.page.getByLabel(`Camille ${delta}`)).toBeInViewport(FULLY_VISIBLE);
});

test('dragging a seat changes the dealing order', async ({ app, page }) => {
  await app.openUrl(getGalleryUrl('players-3/players'));
  const pauseButton = app.getControl('button', 'Pause Camille');
  await pauseButton.hover();
  const { x, y, width, height } = await pauseButton.boundingBox();

  await page.mouse.move(x + width * 1.5, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + width * 1.5, y + height * 1.8, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => app.getLabels(/^Pause /))
    .toEqual(['Pause Hugo', 'Pause Camille', 'Pause Inès']);
});

test('dragging the title of a sheet down closes it', async ({ app, page }) => {
  await app.openUrl(getGalleryUrl('players-5'));
  await app.tapButton('Finish');
  const title = app.getControl('heading', 'Finish the game?');
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 100, y + 150, { steps: 10 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test.describe('at 360×640', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  for (const [gameId, longestTotal] of [
    ['four-digits', '−1248'],
    ['five-digits', /^[+−]\d{5}$/],
  ]) {
    test(`every digit of the ${gameId} game with 8 players is visible`, async ({ app, page }) => {
      await app.openUrl(getGalleryUrl(gameId));
      await page.getByText(longestTotal).first().waitFor();

      expect(await findClippedTexts(page.getByRole('button').getByText(/^[+−]\d+$/))).toEqual([]);
    });
  }

  test('Save and the preview stay on screen with the bonuses open', async ({ app }) => {
    await app.openUrl(getGalleryUrl('players-5'));
    await app.fillRound({ taker: 'Inès', partner: 'Léo' });

    await app.tapButton('Bonuses, Chelem');

    await expect(app.getControl('group', 'Inès +124')).toBeInViewport(FULLY_VISIBLE);
    await expect(app.getControl('button', 'Save')).toBeInViewport(FULLY_VISIBLE);
  });

  test('the keypad scrolls into view once only the points are missing', async ({ app }) => {
    await app.openUrl(getGalleryUrl('players-5'));
    await app.tapButton('Inès');
    await app.selectOption('Contract', 'Garde');
    await app.selectOption('Partner', 'Léo');

    await app.selectOption('Attack’s oudlers', 2);

    await expect(app.getControl('button', 'Half point')).toBeInViewport(FULLY_VISIBLE);
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 1366 } });

  test('content is centred in a column of 640 points', async ({ app }) => {
    await app.openUrl('/?fixture=sample');

    expect(await app.getControl('button', 'New game').boundingBox()).toMatchObject({
      x: 208,
      width: 608,
    });
  });
});
