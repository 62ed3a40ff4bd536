import { appendRounds, buildGame, type RoundOverrides } from '@test/builders';
import { createTestDatabase } from '@test/test-database';
import { keyBy, sortBy } from 'es-toolkit/array';

import { initializeDatabase } from '@/database/initialize-database';
import { type Period, resolveDateRange } from '@/domain/date-range';
import type { Game } from '@/domain/game';
import { addPlayer, pausePlayer } from '@/domain/game-seats';
import { unwrapResult } from '@/domain/result';

import { loadStatistics, type Statistics } from './statistics-loader';

// Deltas of the fixture. A blank cell means that the player was not dealt in.
//
// game        round                          camille   hugo   ines    leo  margot
// tied        tied-1                            +100   +100   -200
// evening     evening-1                         +270    -90    -90    -90
//             evening-2 (all passed)               0      0      0      0
//             evening-3 (Margot has joined)     -102    -51    +51    +51     +51
//             evening-4 (penalty)                +10    -40    +10    +10     +10
//             evening-5 (Léo is paused)          -80    -80    -80           +240
// imported    imported-1                        +210    -70    -70    -70
//             imported-2 (deltas only)          -900  +1000   -100
//             imported-3 (no points)             -25    +75    -25    -25
// unfinished  unfinished-1                      +400   +800   -400   -400    -400
//             unfinished-2                      +200    -50    -50    -50     -50

const TIED_GAME = buildGame({
  id: 'tied',
  status: 'finished',
  createdAt: Date.parse('2026-12-05T20:00'),
  playerCount: 3,
  rounds: [{ id: 'tied-1', takerId: 'ines', takerPoints: 16 }],
});

function buildEveningGame(): Game {
  const initialGame = buildGame({
    id: 'evening',
    status: 'finished',
    createdAt: Date.parse('2026-12-12T20:00'),
    rounds: [
      { id: 'evening-1', takerId: 'camille', oudlers: 1, takerPoints: 61, petitAuBout: 'attack' },
      { id: 'evening-2', kind: 'passed' },
    ],
  });
  const fivePlayerGame = appendRounds(unwrapResult(addPlayer(initialGame, 'margot', 4)), [
    {
      id: 'evening-3',
      takerId: 'camille',
      partnerId: 'hugo',
      contract: 'petite',
      takerPoints: 35,
      poigneeDefense: 'simple',
    },
    { id: 'evening-4', kind: 'penalty', penalizedPlayerId: 'hugo' },
  ]);
  return appendRounds(unwrapResult(pausePlayer(fivePlayerGame, 'leo')), [
    {
      id: 'evening-5',
      takerId: 'margot',
      contract: 'gardeSans',
      oudlers: 3,
      petitAuBout: 'defense',
    },
  ]);
}

const IMPORTED_GAME = buildGame({
  id: 'imported',
  status: 'finished',
  createdAt: Date.parse('2026-12-19T20:00'),
  rounds: [
    {
      id: 'imported-1',
      kind: 'imported',
      takerId: 'camille',
      contract: 'garde',
      oudlers: 2,
      takerPoints: 51,
      deltas: { camille: 210, hugo: -70, ines: -70, leo: -70 },
    },
    {
      id: 'imported-2',
      kind: 'imported',
      dealtPlayerIds: ['camille', 'hugo', 'ines'],
      deltas: { camille: -900, hugo: 1000, ines: -100 },
    },
    {
      id: 'imported-3',
      kind: 'imported',
      takerId: 'hugo',
      contract: 'petite',
      deltas: { camille: -25, hugo: 75, ines: -25, leo: -25 },
    },
  ],
});

const UNFINISHED_GAME = buildGame({
  id: 'unfinished',
  createdAt: Date.parse('2027-01-02T20:00'),
  playerCount: 5,
  rounds: [
    {
      id: 'unfinished-1',
      takerId: 'hugo',
      partnerId: 'camille',
      oudlers: 3,
      takerPoints: 91,
      poigneeAttack: 'simple',
      secondPoignee: 'simple',
      chelem: 'unannouncedMade',
    },
    { id: 'unfinished-2', takerId: 'camille' },
  ],
});

/** Not in date order, so that no figure can depend on insertion order. */
const GAMES = [UNFINISHED_GAME, TIED_GAME, buildEveningGame(), IMPORTED_GAME];

async function queryStatistics({
  games = GAMES,
  period = { kind: 'allTime' } as Period,
  presentPlayerIds = [],
  playerId = null,
  includesDetails = true,
} = {}) {
  const { service } = await createTestDatabase({ games });
  const database = unwrapResult(await initializeDatabase(await service.openDatabase()));
  const filter = { ...resolveDateRange(period, 0), presentPlayerIds };
  return loadStatistics(database, { filter, playerId, includesDetails });
}

function buildPeriod(firstDay: string, lastDay = firstDay): Period {
  return {
    kind: 'custom',
    startTime: Date.parse(`${firstDay}T12:00`),
    endTime: Date.parse(`${lastDay}T12:00`),
  };
}

function getMetricByPlayerId({ players }: Statistics, metricName: string) {
  return Object.fromEntries(players.map((player) => [player.playerId, player[metricName]]));
}

describe('overview', () => {
  test('activity counts every game, and every round except penalties', async () => {
    expect((await queryStatistics()).activity).toEqual({ gameCount: 4, roundCount: 10 });
  });

  test.each([
    ['gameCount', { camille: 4, hugo: 4, ines: 4, leo: 3, margot: 2 }],
    ['roundCount', { camille: 10, hugo: 10, ines: 10, leo: 7, margot: 4 }],
    ['total', { camille: 83, hugo: 1594, ines: -954, leo: -574, margot: -149 }],
    ['averageDelta', { camille: 8.3, hugo: 159.4, ines: -95.4, leo: -82, margot: -37.25 }],
    ['finishedGameCount', { camille: 3, hugo: 3, ines: 3, leo: 2, margot: 1 }],
    ['winCount', { camille: 1, hugo: 2, ines: 0, leo: 0, margot: 1 }],
    ['averageFinalScore', { camille: -517 / 3, hugo: 844 / 3, ines: -168, leo: -62, margot: 301 }],
    ['bestFinalScore', { camille: 100, hugo: 1005, ines: -109, leo: -29, margot: 301 }],
    [
      'bestGameId',
      { camille: 'tied', hugo: 'imported', ines: 'evening', leo: 'evening', margot: 'evening' },
    ],
  ])('%s of each player', async (metricName, expectedValues) => {
    expect(getMetricByPlayerId(await queryStatistics(), metricName)).toEqual(expectedValues);
  });

  test('the leader of an unfinished game has no win or final score', async () => {
    const { players } = await queryStatistics({ games: [UNFINISHED_GAME] });

    expect(players.find(({ playerId }) => playerId === 'hugo')).toMatchObject({
      winCount: 0,
      averageFinalScore: null,
      bestFinalScore: null,
    });
  });

  test('roundCount excludes the rounds in which a player was dead', async () => {
    const game = buildGame({ playerCount: 6, rounds: [{ takerId: 'leo' }, { takerId: 'leo' }] });

    const statistics = await queryStatistics({ games: [game] });

    expect(getMetricByPlayerId(statistics, 'roundCount')).toMatchObject({
      camille: 1,
      hugo: 1,
      ines: 2,
    });
  });

  test('an empty database has no figure', async () => {
    expect(await queryStatistics({ games: [] })).toEqual({
      activity: { gameCount: 0, roundCount: 0 },
      players: [],
      playerDetails: null,
      overallDetails: {
        contractGroups: [],
        longestStreak: null,
        bestRound: null,
        worstRound: null,
        longestGame: null,
      },
    });
  });

  test.each([null, 'camille'])(
    'includesDetails=false loads no details for playerId=%s',
    async (playerId) => {
      const statistics = await queryStatistics({ playerId, includesDetails: false });

      expect(statistics).toMatchObject({ playerDetails: null, overallDetails: null });
    },
  );
});

describe('details of one player', () => {
  async function queryPlayerDetails(playerId: string, games = GAMES) {
    return (await queryStatistics({ playerId, games })).playerDetails;
  }

  async function queryRoles(playerId: string, games = GAMES) {
    return keyBy((await queryPlayerDetails(playerId, games)).roles, ({ role }) => role);
  }

  test('cumulativeScores follows the rounds in date order', async () => {
    const { cumulativeScores } = await queryPlayerDetails('camille');

    expect(cumulativeScores.map(({ total }) => total)).toEqual([
      100, 370, 370, 268, 278, 198, 408, -492, -517, -117, 83,
    ]);
  });

  test('cumulativeScores of 250 rounds ends at the total', async () => {
    const game = buildGame({ rounds: Array(250).fill({ takerId: 'camille' }) });

    const { cumulativeScores } = await queryPlayerDetails('camille', [game]);

    expect(cumulativeScores.at(-1).total).toBe(37_500);
  });

  test('contractGroups counts the contracts taken, by contract and oudlers', async () => {
    const { contractGroups } = await queryPlayerDetails('camille');

    expect(sortBy(contractGroups, ['contract', 'oudlers'])).toEqual([
      { contract: 'garde', oudlers: 1, takenCount: 1, decidedCount: 1, wonCount: 1 },
      { contract: 'garde', oudlers: 2, takenCount: 2, decidedCount: 2, wonCount: 2 },
      { contract: 'petite', oudlers: 2, takenCount: 1, decidedCount: 1, wonCount: 0 },
    ]);
  });

  test('contractGroups counts a won contract with a negative score as won', async () => {
    const game = buildGame({ rounds: [{ chelem: 'announcedFailed' }] });

    expect((await queryPlayerDetails('camille', [game])).contractGroups).toMatchObject([
      { wonCount: 1 },
    ]);
  });

  test('roles has the round count and average delta of each role', async () => {
    expect(await queryRoles('camille')).toMatchObject({
      taker: { roundCount: 4, averageDelta: 144.5 },
      partner: { roundCount: 1, averageDelta: 400 },
      defender: { roundCount: 3, averageDelta: -5 / 3 },
      passed: { roundCount: 1, averageDelta: 0 },
    });
  });

  test('roles has the average card points as taker', async () => {
    expect((await queryRoles('camille')).taker.averageTakerPoints).toBe(47);
  });

  test.each([
    ['camille', 'taker', { petitCount: 1, poigneeCount: 0, chelemCount: 0 }],
    ['camille', 'partner', { petitCount: 0, poigneeCount: 2, chelemCount: 1 }],
    ['ines', 'defender', { petitCount: 1, poigneeCount: 1, chelemCount: 0 }],
    ['leo', 'defender', { petitCount: 0, poigneeCount: 1, chelemCount: 0 }],
  ])('roles counts the bonuses of the side of %s as %s', async (playerId, role, expectedCounts) => {
    expect((await queryRoles(playerId))[role]).toMatchObject(expectedCounts);
  });

  test('roles credits a chelem by the defence to a defender', async () => {
    const game = buildGame({ rounds: [{ oudlers: 0, takerPoints: 0, chelem: 'defense' }] });

    expect((await queryRoles('hugo', [game])).defender.chelemCount).toBe(1);
  });

  test('relations has the results with each partner and against each opponent', async () => {
    expect((await queryPlayerDetails('camille')).relations).toEqual([
      { playerId: 'ines', relation: 'opponent', total: 1078, decidedCount: 6, wonCount: 5 },
      { playerId: 'leo', relation: 'opponent', total: 978, decidedCount: 5, wonCount: 4 },
      { playerId: 'hugo', relation: 'opponent', total: 655, decidedCount: 3, wonCount: 3 },
      { playerId: 'margot', relation: 'opponent', total: 418, decidedCount: 4, wonCount: 2 },
      { playerId: 'hugo', relation: 'partner', total: 298, decidedCount: 2, wonCount: 1 },
    ]);
  });

  test('longestStreak continues across games and ends at a lost contract', async () => {
    expect((await queryPlayerDetails('camille')).longestStreak).toEqual({
      playerId: 'camille',
      length: 2,
    });
  });

  test('longestStreak is null without a won contract', async () => {
    expect((await queryPlayerDetails('ines')).longestStreak).toBeNull();
  });

  test('bestRound identifies its game and round', async () => {
    expect((await queryPlayerDetails('camille')).bestRound).toEqual({
      playerId: 'camille',
      gameId: 'unfinished',
      roundId: 'unfinished-1',
      contract: 'garde',
      side: 'attack',
      delta: 400,
      createdAt: Date.parse('2027-01-02T20:00:01'),
    });
  });

  test('worstRound has the side defense when another player took', async () => {
    const game = buildGame({ rounds: [{ takerId: 'hugo' }] });

    expect((await queryPlayerDetails('camille', [game])).worstRound.side).toBe('defense');
  });

  test('worstRound excludes an imported round without a contract', async () => {
    expect((await queryPlayerDetails('camille')).worstRound).toMatchObject({
      roundId: 'evening-3',
      delta: -102,
    });
  });

  test('worstRound excludes penalties and all-passed rounds', async () => {
    const game = buildGame({
      rounds: [{ kind: 'penalty' }, { kind: 'passed' }, { takerId: 'camille' }],
    });

    expect((await queryPlayerDetails('camille', [game])).worstRound.delta).toBe(150);
  });
});

describe('details of all players', () => {
  test('contractGroups counts the contracts of every taker', async () => {
    const { contractGroups } = (await queryStatistics()).overallDetails;

    expect(new Set(contractGroups)).toEqual(
      new Set([
        { contract: 'petite', oudlers: null, takenCount: 1, decidedCount: 0, wonCount: 0 },
        { contract: 'petite', oudlers: 2, takenCount: 1, decidedCount: 1, wonCount: 0 },
        { contract: 'garde', oudlers: 1, takenCount: 1, decidedCount: 1, wonCount: 1 },
        { contract: 'garde', oudlers: 2, takenCount: 3, decidedCount: 3, wonCount: 2 },
        { contract: 'garde', oudlers: 3, takenCount: 1, decidedCount: 1, wonCount: 1 },
        { contract: 'gardeSans', oudlers: 3, takenCount: 1, decidedCount: 1, wonCount: 1 },
      ]),
    );
  });

  test.each([
    ['bestRound', { playerId: 'hugo', roundId: 'unfinished-1', delta: 800 }],
    ['worstRound', { roundId: 'unfinished-1', delta: -400 }],
    ['longestStreak', { playerId: 'camille', length: 2 }],
    ['longestGame', { gameId: 'evening', roundCount: 4 }],
  ])('%s', async (recordName, expectedRecord) => {
    expect((await queryStatistics()).overallDetails[recordName]).toMatchObject(expectedRecord);
  });
});

describe('presentPlayerIds', () => {
  test.each([
    [['leo'], { gameCount: 3, roundCount: 9 }],
    [['leo', 'margot'], { gameCount: 2, roundCount: 6 }],
    [['camille', 'yann'], { gameCount: 0, roundCount: 0 }],
  ])(
    '%j selects the games that seat all of these players',
    async (presentPlayerIds, expectedActivity) => {
      expect((await queryStatistics({ presentPlayerIds })).activity).toEqual(expectedActivity);
    },
  );
});

describe.each([
  [
    'presentPlayerIds',
    { presentPlayerIds: ['margot'], games: GAMES.filter((game) => game !== UNFINISHED_GAME) },
  ],
  ['date range', { period: buildPeriod('2026-12-06', '2026-12-18') }],
])('a %s filter that selects only the evening game', (_name, options) => {
  test('applies to totals', async () => {
    expect(getMetricByPlayerId(await queryStatistics(options), 'total')).toEqual({
      camille: 98,
      hugo: -261,
      ines: -109,
      leo: -29,
      margot: 301,
    });
  });

  test('applies to wins', async () => {
    expect(getMetricByPlayerId(await queryStatistics(options), 'winCount')).toEqual({
      camille: 0,
      hugo: 0,
      ines: 0,
      leo: 0,
      margot: 1,
    });
  });

  test('applies to the details of all players', async () => {
    expect((await queryStatistics(options)).overallDetails).toMatchObject({
      contractGroups: [{ takenCount: 1 }, { takenCount: 1 }, { takenCount: 1 }],
      longestStreak: { length: 1 },
      bestRound: { roundId: 'evening-1' },
      worstRound: { roundId: 'evening-3' },
    });
  });

  test('applies to the details of one player', async () => {
    const { playerDetails } = await queryStatistics({ ...options, playerId: 'leo' });

    expect(playerDetails).toMatchObject({
      cumulativeScores: [{ total: -90 }, { total: -90 }, { total: -39 }, { total: -29 }],
      roles: expect.arrayContaining([expect.objectContaining({ role: 'defender', roundCount: 2 })]),
      relations: [
        { playerId: 'hugo', total: 51 },
        { playerId: 'camille', total: -39 },
      ],
      worstRound: { roundId: 'evening-1' },
    });
  });
});

describe('date range bounds in Europe/Paris', () => {
  test.each([
    ['2027-01-09', '2027-01-09T00:00+01:00', '2027-01-10T00:00+01:00'],
    ['2026-03-29', '2026-03-29T00:00+01:00', '2026-03-30T00:00+02:00'],
    ['2026-10-25', '2026-10-25T00:00+02:00', '2026-10-26T00:00+01:00'],
  ])('the day %s includes %s and excludes %s', async (day, midnight, nextMidnight) => {
    const rounds: RoundOverrides[] = [
      { takerId: 'hugo', createdAt: Date.parse(midnight) - 1 },
      { takerId: 'camille', createdAt: Date.parse(midnight) },
      { takerId: 'camille', createdAt: Date.parse(nextMidnight) - 1 },
      { takerId: 'hugo', createdAt: Date.parse(nextMidnight) },
    ];
    const game = buildGame({ createdAt: rounds[0].createdAt, rounds });

    const statistics = await queryStatistics({ games: [game], period: buildPeriod(day) });

    expect(getMetricByPlayerId(statistics, 'total').camille).toBe(300);
  });
});

describe('a finished game that ends after midnight, with its winner paused', () => {
  const initialGame = buildGame({
    status: 'finished',
    rounds: [{ takerId: 'leo', createdAt: Date.parse('2027-01-09T23:50') }],
  });
  const game = appendRounds(unwrapResult(pausePlayer(initialGame, 'leo')), [
    { takerId: 'camille', createdAt: Date.parse('2027-01-10T00:10') },
  ]);

  test.each([
    ['2027-01-09', 'gameCount', { camille: 1, hugo: 1, ines: 1, leo: 1 }],
    ['2027-01-10', 'gameCount', { camille: 1, hugo: 1, ines: 1, leo: 0 }],
    ['2027-01-09', 'winCount', { camille: 0, hugo: 0, ines: 0, leo: 0 }],
    ['2027-01-10', 'winCount', { camille: 0, hugo: 0, ines: 0, leo: 1 }],
    ['2027-01-10', 'averageFinalScore', { camille: 50, hugo: -100, ines: -100, leo: 150 }],
  ])('on %s has the %s %j', async (day, metricName, expectedValues) => {
    const statistics = await queryStatistics({ games: [game], period: buildPeriod(day) });

    expect(getMetricByPlayerId(statistics, metricName)).toEqual(expectedValues);
  });
});

test('loadStatistics executes no statement after its signal is aborted', async () => {
  const { service, executedStatements } = await createTestDatabase({ games: GAMES });
  const database = unwrapResult(await initializeDatabase(await service.openDatabase()));
  const filter = { ...resolveDateRange({ kind: 'allTime' }, 0), presentPlayerIds: [] };
  const controller = new AbortController();
  const initialStatementCount = executedStatements.length;

  const pendingStatistics = loadStatistics(
    database,
    { filter, playerId: null, includesDetails: true },
    controller.signal,
  );
  controller.abort();
  await pendingStatistics;

  expect(executedStatements.slice(initialStatementCount)).toEqual([]);
});
