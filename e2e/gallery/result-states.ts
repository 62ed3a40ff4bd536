import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { AppDriver } from '../app-driver';
import { createTapStep, type GalleryStates, getGalleryUrl, scrollToText } from './gallery-state';

const SAMPLE_IMPORT_URL = '/import?fixture=sample';
const PREMIUM_STATS_URL = '/stats?fixture=sample&store=owned';
const PLAIN_SHEET = 'Camille;Hugo;Inès;Zoé\n150;-50;-50;-50\n31;-93;31;31\n181;-143;-19;-19';

function createImportStep(content: string | Buffer, ...buttonNames: string[]) {
  return async (app: AppDriver) => {
    await app.pickFile(app.t('transfer.import.file'), content);
    await createTapStep(...buttonNames)(app);
  };
}

/** Exports the sample game as CSV, then imports the result of `editCsv`. */
function createReimportStep(editCsv: (csv: string) => string) {
  return async (app: AppDriver) => {
    const csv = await app.downloadFile(app.t('summary.exportCsv'));
    await createTapStep('common.back', 'home.importByQr')(app);
    await createImportStep(editCsv(csv.toString()))(app);
  };
}

function createPlayerStatsStep(scrollTargetKey?: string) {
  return async (app: AppDriver) => {
    await app.getControl('radio', 'Camille').tap();
    await scrollToText(app, app.t(scrollTargetKey ?? 'common.tabs.stats'));
  };
}

export const summaryStates: GalleryStates = {
  winner: { url: getGalleryUrl('finished/summary') },
  'chart-touched': {
    url: getGalleryUrl('finished/summary'),
    arrangeState: ({ page }) => page.getByRole('img').tap(),
  },
  highlights: {
    url: getGalleryUrl('finished/summary'),
    arrangeState: (app) => scrollToText(app, app.t('summary.pdf')),
  },
  tie: { url: getGalleryUrl('tie/summary') },
  'eight-players': { url: getGalleryUrl('players-8/summary') },
  'no-rounds': { url: getGalleryUrl('empty/summary') },
  'image-preview': { url: getGalleryUrl('finished/image') },
  'image-ten-players': { url: getGalleryUrl('players-10/image') },
  'image-saved': {
    url: getGalleryUrl('tie/image'),
    arrangeState: ({ t, downloadFile }) => downloadFile(t('summary.saveImage')),
  },
  'photos-denied': {
    url: getGalleryUrl('long-names/image', '&photos=denied'),
    arrangeState: createTapStep('summary.saveImage'),
  },
  qr: { url: getGalleryUrl('players-5/code') },
  'qr-dense': { url: getGalleryUrl('dense-code/code') },
  'qr-too-large': { url: getGalleryUrl('oversized-code/code') },
};

export const importStates: GalleryStates = {
  'permission-prompt': { url: SAMPLE_IMPORT_URL },
  'permission-denied': { url: '/import?camera=denied' },
  scanning: {
    url: '/',
    arrangeState: async (app) => {
      await app.page.context().grantPermissions(['camera']);
      await app.tapButton(app.t('home.importByQr'));
      await app.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    },
  },
  'invalid-code': {
    url: '/import?camera=invalidCode',
    arrangeState: createTapStep('transfer.import.picture'),
  },
  preview: { url: SAMPLE_IMPORT_URL, arrangeState: createImportStep(PLAIN_SHEET) },
  'player-matching': { url: SAMPLE_IMPORT_URL, arrangeState: createImportStep(PLAIN_SHEET, 'Zoé') },
  'imported-round': {
    url: SAMPLE_IMPORT_URL,
    arrangeState: (app) =>
      createImportStep(
        PLAIN_SHEET,
        'transfer.preview.actions.insert',
        app.t('common.roundNumber', { roundNumber: 1 }),
      )(app),
  },
  'already-imported': {
    url: '/game/current/summary?fixture=sample&store=owned',
    arrangeState: createReimportStep((csv) => csv),
  },
  'other-version': {
    url: '/game/current/summary?fixture=sample&store=owned',
    arrangeState: createReimportStep((csv) => csv.slice(0, csv.indexOf('\n9,'))),
  },
  'unbalanced-row': {
    url: SAMPLE_IMPORT_URL,
    arrangeState: createImportStep('A,B,C\n100,-50,-50\n60,-30,-20'),
  },
  'invalid-score': { url: SAMPLE_IMPORT_URL, arrangeState: createImportStep('A,B,C\n100,-50,-5O') },
  'no-table': { url: SAMPLE_IMPORT_URL, arrangeState: createImportStep('Shopping list') },
  'empty-file': { url: SAMPLE_IMPORT_URL, arrangeState: createImportStep('\n') },
  'not-utf-8': {
    url: SAMPLE_IMPORT_URL,
    arrangeState: createImportStep(Buffer.from(PLAIN_SHEET, 'latin1')),
  },
  'file-too-large': {
    url: SAMPLE_IMPORT_URL,
    arrangeState: createImportStep('0'.repeat(3 * BYTES_PER_MEGABYTE)),
  },
  'damaged-file': {
    url: SAMPLE_IMPORT_URL,
    arrangeState: createImportStep('{"format":"tarot-game"'),
  },
  'unknown-file': { url: SAMPLE_IMPORT_URL, arrangeState: createImportStep('{}') },
  'newer-file': {
    url: SAMPLE_IMPORT_URL,
    arrangeState: createImportStep('{"format":"tarot-game","v":2}'),
  },
};

export const statsStates: GalleryStates = {
  empty: { url: '/stats' },
  loading: {
    url: '/?fixture=sample',
    arrangeState: async ({ page, t, getControl }) => {
      // Each query waits for a timer of 0 ms, so dropping those holds the loading state.
      await page.evaluate(() => {
        const setRealTimeout = window.setTimeout;
        window.setTimeout = (callback, delayMs) =>
          setRealTimeout(callback, delayMs === 0 ? 60_000 : delayMs);
        setRealTimeout(() => (window.setTimeout = setRealTimeout), 2000);
      });
      await getControl('tab', t('common.tabs.stats')).tap();
      await page.waitForTimeout(2000);
    },
  },
  'empty-range': {
    url: '/stats?fixture=gallery',
    arrangeState: async ({ t, tapButton, getControl, page }) => {
      await tapButton(t('stats.period'));
      await getControl('radio', t('stats.periods.custom')).tap();
      await page.getByLabel(t('stats.startDate'), { exact: true }).fill('2020-01-01');
      await page.getByLabel(t('stats.endDate'), { exact: true }).fill('2020-03-31');
      await tapButton(t('seating.apply'));
    },
  },
  'free-all': { url: '/stats?fixture=sample' },
  'free-player': { url: '/stats?fixture=sample', arrangeState: createPlayerStatsStep() },
  records: {
    url: PREMIUM_STATS_URL,
    arrangeState: (app) => scrollToText(app, app.t('stats.bestGame')),
  },
  player: { url: PREMIUM_STATS_URL, arrangeState: createPlayerStatsStep() },
  'player-roles': { url: PREMIUM_STATS_URL, arrangeState: createPlayerStatsStep('stats.asTaker') },
  'player-partners': {
    url: PREMIUM_STATS_URL,
    arrangeState: createPlayerStatsStep('stats.partners'),
  },
  periods: { url: PREMIUM_STATS_URL, arrangeState: createTapStep('stats.period') },
  'custom-range': {
    url: PREMIUM_STATS_URL,
    arrangeState: async ({ t, tapButton, getControl }) => {
      await tapButton(t('stats.period'));
      await getControl('radio', t('stats.periods.custom')).tap();
    },
  },
  'table-filter': { url: PREMIUM_STATS_URL, arrangeState: createTapStep('stats.tableFilter') },
};
