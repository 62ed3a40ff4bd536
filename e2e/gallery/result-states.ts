import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { AppDriver } from '../app-driver';
import { type GalleryStates, getGalleryUrl, scrollToText, tapButtons } from './gallery-state';

const SAMPLE_IMPORT = '/import?fixture=sample';
const PREMIUM_STATS = '/stats?fixture=sample&store=owned';
const PLAIN_SHEET = 'Camille;Hugo;Inès;Zoé\n150;-50;-50;-50\n31;-93;31;31\n181;-143;-19;-19';

function importFile(content: string | Buffer, ...buttonNames: string[]) {
  return async (app: AppDriver) => {
    await app.pickFile(app.t('transfer.import.file'), content);
    await tapButtons(...buttonNames)(app);
  };
}

/** Exports the sample game as CSV, then imports the result of `editCsv`. */
function reimportCsv(editCsv: (csv: string) => string) {
  return async (app: AppDriver) => {
    const csv = await app.downloadFile(app.t('summary.exportCsv'));
    await tapButtons('common.back', 'home.importByQr')(app);
    await importFile(editCsv(csv.toString()))(app);
  };
}

function showPlayerStats(scrollTargetKey?: string) {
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
    arrangeState: tapButtons('summary.saveImage'),
  },
  qr: { url: getGalleryUrl('players-5/code') },
  'qr-dense': { url: getGalleryUrl('dense-code/code') },
  'qr-too-large': { url: getGalleryUrl('oversized-code/code') },
};

export const importStates: GalleryStates = {
  'permission-prompt': { url: SAMPLE_IMPORT },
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
    arrangeState: tapButtons('transfer.import.picture'),
  },
  preview: { url: SAMPLE_IMPORT, arrangeState: importFile(PLAIN_SHEET) },
  'player-matching': { url: SAMPLE_IMPORT, arrangeState: importFile(PLAIN_SHEET, 'Zoé') },
  'imported-round': {
    url: SAMPLE_IMPORT,
    arrangeState: (app) =>
      importFile(
        PLAIN_SHEET,
        'transfer.preview.actions.insert',
        app.t('common.roundNumber', { roundNumber: 1 }),
      )(app),
  },
  'already-imported': {
    url: '/game/current/summary?fixture=sample&store=owned',
    arrangeState: reimportCsv((csv) => csv),
  },
  'other-version': {
    url: '/game/current/summary?fixture=sample&store=owned',
    arrangeState: reimportCsv((csv) => csv.slice(0, csv.indexOf('\n9,'))),
  },
  'unbalanced-row': {
    url: SAMPLE_IMPORT,
    arrangeState: importFile('A,B,C\n100,-50,-50\n60,-30,-20'),
  },
  'invalid-score': { url: SAMPLE_IMPORT, arrangeState: importFile('A,B,C\n100,-50,-5O') },
  'no-table': { url: SAMPLE_IMPORT, arrangeState: importFile('Shopping list') },
  'empty-file': { url: SAMPLE_IMPORT, arrangeState: importFile('\n') },
  'not-utf-8': { url: SAMPLE_IMPORT, arrangeState: importFile(Buffer.from(PLAIN_SHEET, 'latin1')) },
  'file-too-large': {
    url: SAMPLE_IMPORT,
    arrangeState: importFile('0'.repeat(3 * BYTES_PER_MEGABYTE)),
  },
  'damaged-file': { url: SAMPLE_IMPORT, arrangeState: importFile('{"format":"tarot-game"') },
  'unknown-file': { url: SAMPLE_IMPORT, arrangeState: importFile('{}') },
  'newer-file': { url: SAMPLE_IMPORT, arrangeState: importFile('{"format":"tarot-game","v":2}') },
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
  'free-player': { url: '/stats?fixture=sample', arrangeState: showPlayerStats() },
  records: { url: PREMIUM_STATS, arrangeState: (app) => scrollToText(app, app.t('stats.records')) },
  player: { url: PREMIUM_STATS, arrangeState: showPlayerStats() },
  'player-roles': { url: PREMIUM_STATS, arrangeState: showPlayerStats('stats.asTaker') },
  'player-partners': { url: PREMIUM_STATS, arrangeState: showPlayerStats('stats.partners') },
  periods: { url: PREMIUM_STATS, arrangeState: tapButtons('stats.period') },
  'custom-range': {
    url: PREMIUM_STATS,
    arrangeState: async ({ t, tapButton, getControl }) => {
      await tapButton(t('stats.period'));
      await getControl('radio', t('stats.periods.custom')).tap();
    },
  },
  'table-filter': { url: PREMIUM_STATS, arrangeState: tapButtons('stats.tableFilter') },
};
