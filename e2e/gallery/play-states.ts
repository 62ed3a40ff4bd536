import type { AppDriver, RoundFields } from '../app-driver';
import { type GalleryStates, getGalleryUrl, tapButtons } from './gallery-state';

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
  'long-names',
  'end-near',
  'end-reached',
];
const FIVE_PLAYERS = getGalleryUrl('players-5');
const WON_ROUND: RoundFields = { taker: 'Inès', partner: 'Margot' };

function fillRoundThenTap(fields: RoundFields, ...buttonNames: string[]) {
  return async (app: AppDriver) => {
    await app.fillRound(fields);
    await tapButtons(...buttonNames)(app);
  };
}

function tapPlayerButton(labelKey: string, name: string, ...buttonNames: string[]) {
  return (app: AppDriver) => tapButtons(app.t(labelKey, { name }), ...buttonNames)(app);
}

function openRound(roundNumber: number, ...buttonNames: string[]) {
  return (app: AppDriver) =>
    tapButtons(app.t('common.roundNumber', { roundNumber }), ...buttonNames)(app);
}

async function selectPointsMode(app: AppDriver, mode: string) {
  await fillRoundThenTap(WON_ROUND, 'roundEntry.modeTitle')(app);
  await app.getControl('radio', app.t(`roundEntry.modes.${mode}.title`)).tap();
}

export const scoreboardStates: GalleryStates = {
  ...Object.fromEntries(
    SCOREBOARD_GAME_IDS.map((gameId) => [gameId, { url: getGalleryUrl(gameId) }]),
  ),
  'several-days': { url: getGalleryUrl('dense-code') },
  saved: { url: FIVE_PLAYERS, arrangeState: fillRoundThenTap(WON_ROUND, 'common.save') },
  'draft-waiting': { url: FIVE_PLAYERS, arrangeState: fillRoundThenTap(WON_ROUND, 'common.close') },
  menu: { url: FIVE_PLAYERS, arrangeState: tapButtons('common.moreActions') },
  'running-totals': {
    url: FIVE_PLAYERS,
    arrangeState: tapButtons('common.moreActions', 'scoreboard.showRunningTotals'),
  },
  'change-date': {
    url: FIVE_PLAYERS,
    arrangeState: tapButtons('common.moreActions', 'scoreboard.changeDate'),
  },
  'replace-player': {
    url: FIVE_PLAYERS,
    arrangeState: tapButtons('common.moreActions', 'seating.replace', 'Hugo'),
  },
  'finish-confirmation': { url: FIVE_PLAYERS, arrangeState: tapButtons('scoreboard.finish') },
  standings: { url: getGalleryUrl('players-5/standings') },
  'standings-long-names': { url: getGalleryUrl('long-names/standings') },
};

export const managePlayersStates: GalleryStates = {
  list: { url: getGalleryUrl('player-states/players') },
  'seat-choice': {
    url: getGalleryUrl('players-5/players'),
    arrangeState: tapPlayerButton('players.addPlayer', 'Rose'),
  },
  paused: {
    url: getGalleryUrl('players-5/players'),
    arrangeState: tapPlayerButton('seating.pausePlayer', 'Léo'),
  },
  resumed: {
    url: getGalleryUrl('player-states/players'),
    arrangeState: tapPlayerButton('seating.resumePlayer', 'Hugo'),
  },
  removed: {
    url: getGalleryUrl('players-5/players'),
    arrangeState: tapButtons('Léo', 'seating.remove'),
  },
  confirmation: {
    url: getGalleryUrl('players-8/players'),
    arrangeState: tapPlayerButton(
      'seating.pausePlayer',
      'Léo',
      'Yann',
      'seating.remove',
      'seating.apply',
    ),
  },
  'too-few': {
    url: getGalleryUrl('players-3/players'),
    arrangeState: tapPlayerButton('seating.pausePlayer', 'Hugo'),
  },
  'too-many': {
    url: getGalleryUrl('players-8/players'),
    arrangeState: tapPlayerButton('players.addPlayer', 'Alice'),
  },
  discard: {
    url: getGalleryUrl('players-5/players'),
    arrangeState: tapPlayerButton('seating.pausePlayer', 'Léo', 'common.close'),
  },
  'long-names': { url: getGalleryUrl('long-names/players') },
};

export const roundEntryStates: GalleryStates = {
  blank: { url: getGalleryUrl('players-4/round') },
  partial: { url: getGalleryUrl('players-8'), arrangeState: tapButtons('Hugo') },
  won: { url: FIVE_PLAYERS, arrangeState: fillRoundThenTap(WON_ROUND) },
  lost: { url: FIVE_PLAYERS, arrangeState: fillRoundThenTap({ ...WON_ROUND, points: 40.5 }) },
  'invalid-points': {
    url: FIVE_PLAYERS,
    arrangeState: fillRoundThenTap({ ...WON_ROUND, points: 95 }),
  },
  hint: { url: FIVE_PLAYERS, arrangeState: fillRoundThenTap({ ...WON_ROUND, points: 91 }) },
  solo: {
    url: getGalleryUrl('house-rules'),
    arrangeState: fillRoundThenTap({ taker: 'Inès', partner: 'Inès' }),
  },
  resumed: {
    url: FIVE_PLAYERS,
    arrangeState: fillRoundThenTap(WON_ROUND, 'common.close', 'scoreboard.continueRound'),
  },
  'all-passed': {
    url: getGalleryUrl('house-rules/round'),
    arrangeState: tapButtons('tarot.allPassed'),
  },
  'long-names': {
    url: getGalleryUrl('long-names'),
    arrangeState: fillRoundThenTap({
      taker: 'Jean-Baptiste Moreau',
      partner: 'Anne-Sophie Beaumont',
    }),
  },
  bonuses: {
    url: FIVE_PLAYERS,
    arrangeState: async (app) => {
      await fillRoundThenTap(WON_ROUND, 'roundEntry.details')(app);
      await app.selectOption(app.t('tarot.petitAuBout'), app.t('tarot.sides.attack'));
      await app.selectOption(app.t('roundEntry.poigneeAttack'), app.t('tarot.poignees.simple'));
    },
  },
  misere: {
    url: getGalleryUrl('house-rules'),
    arrangeState: async (app) => {
      await fillRoundThenTap(WON_ROUND, 'roundEntry.details', 'roundEntry.rareBonuses')(app);
      await app.selectOption(app.t('tarot.misere'), 'Hugo', 'checkbox');
    },
  },
  breakdown: {
    url: getGalleryUrl('house-rules'),
    arrangeState: fillRoundThenTap({ ...WON_ROUND, points: 38.5 }, 'roundEntry.details'),
  },
  'points-modes': {
    url: FIVE_PLAYERS,
    arrangeState: fillRoundThenTap(WON_ROUND, 'roundEntry.modeTitle'),
  },
  margin: { url: FIVE_PLAYERS, arrangeState: (app) => selectPointsMode(app, 'margin') },
  'card-counter': {
    url: FIVE_PLAYERS,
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
  editing: { url: getGalleryUrl('changed-rules'), arrangeState: openRound(10) },
  'delete-confirmation': {
    url: FIVE_PLAYERS,
    arrangeState: openRound(10, 'common.moreActions', 'roundEntry.deleteRound'),
  },
  'dealer-and-dead': { url: getGalleryUrl('players-6/round'), arrangeState: openRound(12) },
  penalty: { url: getGalleryUrl('house-rules'), arrangeState: openRound(6) },
  'save-failure': {
    url: getGalleryUrl('players-5', '&database=full'),
    arrangeState: fillRoundThenTap(WON_ROUND, 'common.save'),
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
    arrangeState: tapButtons('rules.recompute'),
  },
};
