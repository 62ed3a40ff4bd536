import {
  createTapStep,
  type GalleryState,
  type GalleryStates,
  getGalleryUrl,
  scrollToText,
} from './gallery-state';

/** Previews a backup of the sample games on a phone that holds `fixtureName` with another seed. */
function createRestoreState(fixtureName: string): GalleryState {
  return {
    url: '/backup?fixture=sample&seed=1',
    arrangeState: async ({ t, downloadFile, openUrl, pickFile }) => {
      const backup = await downloadFile(t('transfer.backup.create'));
      await openUrl(`/backup?fixture=${fixtureName}&seed=2`);
      await pickFile(t('transfer.backup.restore'), backup);
    },
  };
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
  'restore-preview': createRestoreState('empty'),
  'restore-conflicts': createRestoreState('sample'),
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
