import type { AppDriver } from '../app-driver';
import { createTapStep, type GalleryStates, scrollToText } from './gallery-state';

const SAMPLE_HOME_URL = '/?fixture=sample';
const SAMPLE_PLAYERS_URL = '/players?fixture=sample';
const SAMPLE_NEW_GAME_URL = '/new-game?fixture=sample';

async function openGameDeletion(app: AppDriver) {
  await app
    .getControl('button', /^Actions/)
    .first()
    .tap();
  await app.tapButton(app.t('home.deleteGame'));
}

function createSubmitNameStep(name: string) {
  return async ({ t, tapButton, fillField }: AppDriver) => {
    await tapButton(t('players.newPlayer'));
    await fillField(t('players.name'), name);
    await tapButton(t('common.save'));
  };
}

function createPlayerMenuStep(name: string, ...buttonNames: string[]) {
  return (app: AppDriver) =>
    createTapStep(app.t('players.playerActions', { name }), ...buttonNames)(app);
}

function createSeatingStep(playerCount: number, ...buttonNames: string[]) {
  const names = ['Camille', 'Hugo', 'Inès', 'Léo', 'Margot', 'Noé', 'Rose', 'Yann'].slice(
    0,
    playerCount,
  );
  return (app: AppDriver) =>
    createTapStep(
      ...names.map((name) => app.t('players.addPlayer', { name })),
      ...buttonNames,
    )(app);
}

export const appStates: GalleryStates = {
  'database-corrupt': { url: '/?database=corrupt' },
  'database-newer': { url: '/?database=newer' },
  'migration-failed': { url: '/?database=migration' },
  'render-error': {
    url: '/game/current?database=missingTable',
    expectedConsoleError: /no such table: round_drafts/,
  },
  'damaged-game': {
    url: '/game/current?database=invalidRow',
    expectedConsoleError: /Column takerId must not be NULL/,
  },
  'unknown-route': { url: '/unknown' },
  'deleted-game': { url: '/game/deleted' },
};

export const homeStates: GalleryStates = {
  empty: { url: '/' },
  usual: { url: SAMPLE_HOME_URL },
  'several-in-progress': { url: '/?fixture=gallery' },
  'finished-only': {
    url: '/game/current?fixture=sample',
    arrangeState: createTapStep(
      'scoreboard.finish',
      'scoreboard.finishGame',
      'common.back',
      'common.back',
    ),
  },
  'tied-leaders': {
    url: '/?fixture=gallery',
    arrangeState: (app) => scrollToText(app, 'Camille, Hugo +100'),
  },
  'long-list': {
    url: '/?fixture=usual',
    arrangeState: ({ t, fillField }) => fillField(t('home.search'), 'rose'),
  },
  'no-match': {
    url: '/?fixture=gallery',
    arrangeState: ({ t, fillField }) => fillField(t('home.search'), 'Zoé'),
  },
  'delete-confirmation': { url: SAMPLE_HOME_URL, arrangeState: openGameDeletion },
  undo: {
    url: SAMPLE_HOME_URL,
    arrangeState: async (app) => {
      await openGameDeletion(app);
      await app.tapButton(app.t('common.delete'));
    },
  },
};

export const playersStates: GalleryStates = {
  empty: { url: '/players' },
  list: { url: SAMPLE_PLAYERS_URL },
  archived: {
    url: '/players?fixture=gallery',
    arrangeState: (app) => scrollToText(app, app.t('players.archived')),
  },
  menu: { url: SAMPLE_PLAYERS_URL, arrangeState: createPlayerMenuStep('Hugo') },
  editor: {
    url: SAMPLE_PLAYERS_URL,
    arrangeState: createPlayerMenuStep('Hugo', 'players.editPlayer'),
  },
  'empty-name': { url: SAMPLE_PLAYERS_URL, arrangeState: createSubmitNameStep('') },
  'long-name': {
    url: SAMPLE_PLAYERS_URL,
    arrangeState: createSubmitNameStep('Marie-Charlotte de la Tour'),
  },
  'duplicate-name': { url: SAMPLE_PLAYERS_URL, arrangeState: createSubmitNameStep('LÉO') },
  'archived-name': {
    url: '/players?fixture=gallery',
    arrangeState: createSubmitNameStep('Anne-Sophie Beaumont'),
  },
  'archive-confirmation': {
    url: SAMPLE_PLAYERS_URL,
    arrangeState: createPlayerMenuStep('Hugo', 'players.archive'),
  },
  'delete-confirmation': {
    url: SAMPLE_PLAYERS_URL,
    arrangeState: createPlayerMenuStep('Yann', 'common.delete'),
  },
  'merge-confirmation': {
    url: SAMPLE_PLAYERS_URL,
    arrangeState: createPlayerMenuStep('Yann', 'players.mergeAction', 'Hugo'),
  },
};

export const newGameStates: GalleryStates = {
  'no-profiles': { url: '/new-game' },
  'last-table': { url: SAMPLE_NEW_GAME_URL },
  'too-few': { url: SAMPLE_NEW_GAME_URL, arrangeState: createSeatingStep(2) },
  'random-dealer': {
    url: SAMPLE_NEW_GAME_URL,
    arrangeState: createSeatingStep(5, 'seating.randomDealer'),
  },
  'eight-seated': { url: SAMPLE_NEW_GAME_URL, arrangeState: createSeatingStep(8) },
  'inline-creation': {
    url: SAMPLE_NEW_GAME_URL,
    arrangeState: async (app) => {
      await createSeatingStep(2, 'players.newPlayer')(app);
      await app.fillField(app.t('players.name'), 'Zoé');
    },
  },
  dragging: {
    allowedTextDefect: 'overflow',
    url: SAMPLE_NEW_GAME_URL,
    arrangeState: async (app) => {
      await createSeatingStep(4)(app);
      const { x, y, width, height } = await app.getControl('button', 'Hugo').boundingBox();
      await app.page.mouse.move(x + width + 24, y + height / 2);
      await app.page.mouse.down();
      await app.page.waitForTimeout(300);
      await app.page.mouse.move(x + width + 24, y + height * 1.2, { steps: 10 });
    },
  },
  'seat-menu': { url: SAMPLE_NEW_GAME_URL, arrangeState: createSeatingStep(4, 'Hugo') },
  'changed-rules': {
    url: SAMPLE_NEW_GAME_URL,
    arrangeState: async (app) => {
      await createSeatingStep(3, 'rules.title')(app);
      await app.getControl('switch', app.t('tarot.misere')).tap();
      await app.tapButton(app.t('common.save'));
    },
  },
  'title-and-end': {
    url: SAMPLE_NEW_GAME_URL,
    arrangeState: async ({ t, tapButton, selectOption }) => {
      await tapButton(t('seating.details.title'));
      await selectOption(t('seating.details.endCondition'), t('seating.details.kinds.roundCount'));
    },
  },
};
