import type { AppDriver } from '../app-driver';
import { createTapStep, type GalleryStates, getGalleryUrl, scrollToText } from './gallery-state';

const BACKUP_URL = '/backup?fixture=sample&seed=1';

/** Creates a backup, then previews it on a phone that holds `fixtureName` with another seed. */
async function openRestorePreview(
  { t, downloadFile, openUrl, pickFile }: AppDriver,
  fixtureName: string,
) {
  const backup = await downloadFile(t('transfer.backup.create'));
  await openUrl(`/backup?fixture=${fixtureName}&seed=2`);
  await pickFile(t('transfer.backup.restore'), backup);
}

export const settingsStates: GalleryStates = {
  free: { url: '/settings' },
  premium: {
    url: '/settings?store=owned',
    arrangeState: ({ t, getControl }) => getControl('radio', t('settings.accents.burgundy')).tap(),
  },
  'dynamic-color': {
    url: '/settings?dynamicColor=%236750A4',
    arrangeState: ({ t, getControl }) => getControl('switch', t('settings.dynamicColor')).tap(),
  },
  help: { url: '/settings', arrangeState: (app) => scrollToText(app, app.t('settings.help')) },
  language: { url: '/settings', arrangeState: createTapStep('settings.language') },
  'score-values': { url: '/default-rules?tab=values&store=owned' },
  'reset-confirmation': {
    url: getGalleryUrl('house-rules/rules'),
    arrangeState: createTapStep('rules.reset'),
  },
  backup: { url: '/backup' },
  'backup-damaged-game': {
    url: '/backup?database=invalidRow',
    arrangeState: createTapStep('transfer.backup.create'),
  },
  'restore-preview': { url: BACKUP_URL, arrangeState: (app) => openRestorePreview(app, 'empty') },
  'restore-conflicts': {
    url: BACKUP_URL,
    arrangeState: (app) => openRestorePreview(app, 'sample'),
  },
  'restore-choice': {
    url: BACKUP_URL,
    arrangeState: async (app) => {
      await openRestorePreview(app, 'sample');
      await app.page.getByText(app.t('transfer.preview.resolutions.keepLocal')).first().tap();
    },
  },
  'rules-reference': { url: getGalleryUrl('house-rules/reference') },
  about: { url: '/about' },
  licenses: { url: '/licenses', allowedTextDefect: 'wordBreak' },
};

export const premiumStates: GalleryStates = {
  'loading-price': { url: '/premium?store=slow' },
  ready: { url: '/premium' },
  purchasing: { url: '/premium?store=paying', arrangeState: ({ tapButton }) => tapButton(/€/) },
  pending: { url: '/premium?store=pending', arrangeState: ({ tapButton }) => tapButton(/€/) },
  owned: { url: '/premium?store=owned' },
  'store-unavailable': { url: '/premium?store=unavailable' },
  'nothing-to-restore': { url: '/premium', arrangeState: createTapStep('premium.restore') },
};
