import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getNextLineup } from '@/domain/game';
import { calculateTotals, type PlayerTotal } from '@/domain/ranking';
import { scoreRounds } from '@/domain/round-scoring';
import { getDraftAtom } from '@/state/drafts';
import { entitlementAtom } from '@/state/entitlement';
import { gameListAtom } from '@/state/game-list';
import { getGameAtom } from '@/state/games';
import { playersAtom } from '@/state/players';
import { saveRoundAtom } from '@/state/round-actions';
import { settingsAtom } from '@/state/settings';

import { type AppSession, launchApp, relaunchSession } from '../app-session';
import { buildRound } from '../builders';
import { openTestDatabase } from '../test-database';

const SQL_DUMP = readFileSync(path.join(__dirname, '../fixtures/v1/database.sql'), 'utf8');

const EXPECTED_TOTALS = {
  'official-rules': { camille: -231, hugo: 2489, ines: -2023, leo: -235 },
  'csv-import': { camille: 126, hugo: -108, rose: -18 },
  'house-rules': { camille: 213, hugo: 93, ines: -80, leo: -267, margot: -87, noe: 128 },
};

let app: AppSession;

const getGame = (gameId: string) => app.store.get(getGameAtom(gameId));
const keyTotalsByPlayerId = (totals: PlayerTotal[]) =>
  Object.fromEntries(totals.map(({ playerId, total }) => [playerId, total]));

beforeEach(async () => {
  const database = await openTestDatabase();
  database.getSqlite().exec(SQL_DUMP);
  app = await launchApp(database);
});

describe.each(Object.entries(EXPECTED_TOTALS))('game %s', (gameId, expectedTotals) => {
  test('has its totals on the scoreboard', () => {
    expect(keyTotalsByPlayerId(calculateTotals(getGame(gameId)))).toEqual(expectedTotals);
  });

  test('has its totals on Home', () => {
    const { seats } = app.store.get(gameListAtom).games.find(({ id }) => id === gameId);

    expect(keyTotalsByPlayerId(seats)).toEqual(expectedTotals);
  });

  test('has inputs and rule set revisions that reproduce its deltas', () => {
    expect(scoreRounds(getGame(gameId))).toEqual(getGame(gameId).rounds);
  });
});

test('a finished game keeps its title, date and end condition', () => {
  expect(getGame('official-rules')).toMatchObject({
    status: 'finished',
    title: 'Réveillon d’été',
    createdAt: new Date(2027, 0, 7, 20).getTime(),
    endCondition: { kind: 'roundCount', value: 6 },
  });
});

test('a game in progress keeps its source id, dealer and seat states', () => {
  expect(getGame('house-rules')).toMatchObject({
    status: 'inProgress',
    sourceGameId: 'original-game',
    endCondition: { kind: 'targetScore', value: 1000 },
    dealerPlayerId: 'margot',
    seats: [
      { playerId: 'camille', state: 'paused' },
      { playerId: 'hugo', state: 'removed' },
      { playerId: 'ines', state: 'active' },
      { playerId: 'leo', state: 'active' },
      { playerId: 'margot', state: 'active' },
      { playerId: 'noe', state: 'active' },
    ],
  });
});

test('an archived profile stays archived', () => {
  expect(app.store.get(playersAtom).filter(({ archived }) => archived)).toMatchObject([
    { name: 'Rose' },
  ]);
});

test('the draft keeps every answer', () => {
  expect(app.store.get(getDraftAtom('house-rules'))).toEqual({
    lineupCorrection: null,
    isPassed: false,
    takerId: 'leo',
    contract: 'gardeSans',
    call: null,
    oudlers: 2,
    points: {
      mode: 'points',
      side: 'attack',
      value: { digits: '47', hasHalf: true, isPrefilled: true },
    },
    bonuses: {
      petitAuBout: 'defense',
      poigneeAttack: 'none',
      poigneeDefense: 'none',
      secondPoignee: 'none',
      chelem: 'none',
      miseres: [],
    },
  });
});

test('the settings keep every value', () => {
  expect(app.store.get(settingsAtom)).toMatchObject({
    language: 'fr',
    theme: 'violet',
    darkMode: 'on',
    dealDirection: 'counterclockwise',
    pointsMode: 'margin',
    scoreboardMode: 'runningTotals',
    defaultRules: {
      base: 20,
      multipliers: { petite: 1, pousse: 1.5, garde: 2, gardeSans: 4, gardeContre: 6 },
      thresholds: { '0': 56, '1': 51, '2': 41, '3': 36 },
      petitBonus: 10,
      poignee: { simple: 20, double: 30, triple: 40 },
      chelem: { announcedMade: 400, unannouncedMade: 200, announcedFailed: -200, defense: -200 },
      pousseEnabled: false,
      pousseFactor: 2,
      miseryEnabled: true,
      miseryValue: 10,
      maxDealtPlayerCount: 5,
      pousseContractEnabled: false,
      marginRoundingStep: 1,
      scoringMethod: 'multiplier',
      contractValues: { petite: 10, pousse: 20, garde: 40, gardeSans: 80, gardeContre: 160 },
    },
  });
});

test('Premium stays unlocked', () => {
  expect(app.store.get(entitlementAtom)).toMatchObject({
    premium: true,
    productId: 'premium_unlock',
  });
});

test('the game in progress accepts a new round', async () => {
  const game = getGame('house-rules');

  app.store.set(saveRoundAtom, game, { mode: 'append' }, buildRound({}, getNextLineup(game)));

  app = await relaunchSession(app);
  expect(getGame('house-rules').rounds[4].deltas).toEqual({
    ines: 120,
    leo: -40,
    margot: -40,
    noe: -40,
  });
});
