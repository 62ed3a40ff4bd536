import type { AppDriver, RoundFields } from '../app-driver';
import { createTapStep, type GalleryStates, getGalleryUrl } from './gallery-state';

const SCOREBOARD_GAME_IDS = [
  'empty',
  'players-3',
  'players-4',
  'players-5',
  'players-6',
  'players-8',
  'players-10',
  'player-states',
  'house-rules',
  'finished',
  'four-digits',
  'five-digits',
  'end-near',
  'end-reached',
];
const FIVE_PLAYERS_URL = getGalleryUrl('players-5');
const WON_ROUND: RoundFields = { taker: 'Inès', partner: 'Margot' };

function createFillRoundStep(fields: RoundFields, ...buttonNames: string[]) {
  return async (app: AppDriver) => {
    await app.fillRound(fields);
    await createTapStep(...buttonNames)(app);
  };
}

function createPlayerButtonStep(labelKey: string, name: string, ...buttonNames: string[]) {
  return (app: AppDriver) => createTapStep(app.t(labelKey, { name }), ...buttonNames)(app);
}

function createOpenRoundStep(roundNumber: number, ...buttonNames: string[]) {
  return (app: AppDriver) =>
    createTapStep(app.t('common.roundNumber', { roundNumber }), ...buttonNames)(app);
}

async function pausePlayerDuringDraft(app: AppDriver, name: string) {
  await createFillRoundStep(WON_ROUND, 'common.close', 'seating.manageTitle')(app);
  await createPlayerButtonStep('seating.pausePlayer', name, 'seating.apply')(app);
}

async function selectPointsMode(app: AppDriver, mode: string) {
  await createFillRoundStep(WON_ROUND, 'roundEntry.modeTitle')(app);
  await app.getControl('radio', app.t(`roundEntry.modes.${mode}.title`)).tap();
}

export const scoreboardStates: GalleryStates = {
  ...Object.fromEntries(
    SCOREBOARD_GAME_IDS.map((gameId) => [gameId, { url: getGalleryUrl(gameId) }]),
  ),
  'long-names': { url: getGalleryUrl('long-names'), allowedTextDefect: 'ellipsis' },
  'several-days': { url: getGalleryUrl('dense-code') },
  saved: { url: FIVE_PLAYERS_URL, arrangeState: createFillRoundStep(WON_ROUND, 'common.save') },
  'draft-waiting': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createFillRoundStep(WON_ROUND, 'common.close'),
  },
  menu: { url: FIVE_PLAYERS_URL, arrangeState: createTapStep('common.moreActions') },
  'running-totals': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createTapStep('common.moreActions', 'scoreboard.showRunningTotals'),
  },
  'change-date': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createTapStep('common.moreActions', 'scoreboard.changeDate'),
  },
  'replace-player': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createTapStep('common.moreActions', 'seating.replace', 'Hugo'),
  },
  'finish-confirmation': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createTapStep('scoreboard.finish'),
  },
  standings: { url: getGalleryUrl('players-5/standings') },
  'standings-long-names': { url: getGalleryUrl('long-names/standings') },
};

export const managePlayersStates: GalleryStates = {
  list: { url: getGalleryUrl('player-states/players') },
  'seat-choice': {
    url: getGalleryUrl('players-5/players'),
    arrangeState: createPlayerButtonStep('players.addPlayer', 'Rose'),
  },
  paused: {
    url: getGalleryUrl('players-5/players'),
    arrangeState: createPlayerButtonStep('seating.pausePlayer', 'Léo'),
  },
  resumed: {
    url: getGalleryUrl('player-states/players'),
    arrangeState: createPlayerButtonStep('seating.resumePlayer', 'Hugo'),
  },
  removed: {
    url: getGalleryUrl('players-5/players'),
    arrangeState: createTapStep('Léo', 'seating.remove'),
  },
  confirmation: {
    url: getGalleryUrl('players-8/players'),
    arrangeState: createPlayerButtonStep(
      'seating.pausePlayer',
      'Léo',
      'Yann',
      'seating.remove',
      'seating.apply',
    ),
  },
  'draft-question': {
    url: FIVE_PLAYERS_URL,
    arrangeState: (app) => pausePlayerDuringDraft(app, 'Léo'),
  },
  'dealer-change': {
    url: getGalleryUrl('players-5/players'),
    arrangeState: createTapStep('Léo', 'seating.makeDealer', 'seating.apply'),
  },
  'too-few': {
    url: getGalleryUrl('players-3/players'),
    arrangeState: createPlayerButtonStep('seating.pausePlayer', 'Hugo'),
  },
  'too-many': {
    url: getGalleryUrl('players-8/players'),
    arrangeState: createPlayerButtonStep('players.addPlayer', 'Alice'),
  },
  discard: {
    url: getGalleryUrl('players-5/players'),
    arrangeState: createPlayerButtonStep('seating.pausePlayer', 'Léo', 'common.close'),
  },
  'long-names': { url: getGalleryUrl('long-names/players') },
};

export const roundEntryStates: GalleryStates = {
  blank: { url: getGalleryUrl('players-4/round') },
  partial: { url: getGalleryUrl('players-8'), arrangeState: createTapStep('Hugo') },
  won: { url: FIVE_PLAYERS_URL, arrangeState: createFillRoundStep(WON_ROUND) },
  lost: {
    url: FIVE_PLAYERS_URL,
    arrangeState: createFillRoundStep({ ...WON_ROUND, points: 40.5 }),
  },
  'invalid-points': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createFillRoundStep({ ...WON_ROUND, points: 95 }),
  },
  hint: { url: FIVE_PLAYERS_URL, arrangeState: createFillRoundStep({ ...WON_ROUND, points: 91 }) },
  solo: {
    url: getGalleryUrl('house-rules'),
    arrangeState: createFillRoundStep({ taker: 'Inès', partner: 'Inès' }),
  },
  resumed: {
    url: FIVE_PLAYERS_URL,
    arrangeState: createFillRoundStep(WON_ROUND, 'common.close', 'scoreboard.continueRound'),
  },
  'table-changed': {
    url: FIVE_PLAYERS_URL,
    arrangeState: async (app) => {
      await pausePlayerDuringDraft(app, 'Margot');
      await app
        .getControl('radio', app.t('seating.changeStarts.thisRound', { roundNumber: 12 }))
        .tap();
      await createTapStep('seating.confirm', 'scoreboard.continueRound')(app);
    },
  },
  'all-passed': {
    url: getGalleryUrl('house-rules/round'),
    arrangeState: ({ t, tapButton }) =>
      tapButton(new RegExp(`${t('tarot.allPassed')}|${t('roundEntry.passShort')}`)),
  },
  'long-names': {
    url: getGalleryUrl('long-names'),
    allowedTextDefect: 'ellipsis',
    arrangeState: createFillRoundStep({
      taker: 'Jean-Baptiste Moreau',
      partner: 'Anne-Sophie Beaumont',
    }),
  },
  bonuses: {
    url: FIVE_PLAYERS_URL,
    arrangeState: async (app) => {
      await createFillRoundStep(WON_ROUND, 'roundEntry.details')(app);
      await app.selectOption(app.t('tarot.petitAuBout'), app.t('tarot.sides.attack'));
      await app.selectOption(app.t('roundEntry.poigneeAttack'), app.t('tarot.poignees.simple'));
    },
  },
  misere: {
    url: getGalleryUrl('house-rules'),
    arrangeState: async (app) => {
      await createFillRoundStep(WON_ROUND, 'roundEntry.details', 'roundEntry.rareBonuses')(app);
      await app.selectOption(app.t('tarot.misere'), 'Hugo', 'checkbox');
    },
  },
  breakdown: {
    url: getGalleryUrl('house-rules'),
    arrangeState: createFillRoundStep({ ...WON_ROUND, points: 38.5 }, 'roundEntry.details'),
  },
  'points-modes': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createFillRoundStep(WON_ROUND, 'roundEntry.modeTitle'),
  },
  margin: { url: FIVE_PLAYERS_URL, arrangeState: (app) => selectPointsMode(app, 'margin') },
  'card-counter': {
    url: FIVE_PLAYERS_URL,
    arrangeState: async (app) => {
      const { t, getControl, tapButton } = app;
      await selectPointsMode(app, 'cards');
      await getControl('checkbox', t('roundEntry.counter.oudler', { name: '21' })).tap();
      await tapButton(
        t('roundEntry.counter.increase', { name: t('tarot.cardRanks.king'), step: 1 }),
      );
      await tapButton(
        t('roundEntry.counter.increase', { name: t('tarot.cardRanks.other'), step: 10 }),
      );
    },
  },
  editing: { url: getGalleryUrl('changed-rules'), arrangeState: createOpenRoundStep(10) },
  'delete-confirmation': {
    url: FIVE_PLAYERS_URL,
    arrangeState: createOpenRoundStep(10, 'common.moreActions', 'roundEntry.deleteRound'),
  },
  'dealer-and-dead': {
    url: getGalleryUrl('players-6/round'),
    arrangeState: createOpenRoundStep(12),
  },
  penalty: { url: getGalleryUrl('house-rules'), arrangeState: createTapStep('tarot.penalty') },
  'pousse-change': {
    url: getGalleryUrl('house-rules'),
    arrangeState: createOpenRoundStep(3, 'roundEntry.passShort'),
  },
  'delete-passed': {
    url: getGalleryUrl('house-rules'),
    arrangeState: createOpenRoundStep(4, 'common.moreActions', 'roundEntry.deleteRound'),
  },
  'save-failure': {
    url: getGalleryUrl('players-5', '&database=full'),
    arrangeState: createFillRoundStep(WON_ROUND, 'common.save'),
  },
};

export const gameRulesStates: GalleryStates = {
  'mid-game-notice': { url: getGalleryUrl('changed-rules/rules') },
  'locked-values': { url: getGalleryUrl('empty/rules', '&tab=values') },
  'invalid-value': {
    url: getGalleryUrl('empty/rules', '&tab=values&store=owned'),
    arrangeState: ({ fillField }) => fillField('Garde', '25'),
  },
  'recompute-preview': {
    url: getGalleryUrl('changed-rules/rules'),
    arrangeState: createTapStep('rules.recompute'),
  },
};
