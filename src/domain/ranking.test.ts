import { appendRounds, buildGame } from '@test/builders';

import { addPlayer } from './game-seats';
import { calculateRunningTotals, calculateTotals, getLeaderIds, rankPlayers } from './ranking';
import { unwrapResult } from './result';

const TIED_TOTALS = [
  { playerId: 'camille', total: -200 },
  { playerId: 'hugo', total: 100 },
  { playerId: 'ines', total: 100 },
];

describe('a game that Léo joins after the first round', () => {
  const initialGame = buildGame({ playerCount: 3, rounds: [{ takerId: 'camille' }] });
  const game = appendRounds(unwrapResult(addPlayer(initialGame, 'leo', 3)), [{ takerId: 'leo' }]);

  test('calculateTotals sums the deltas of each seat', () => {
    expect(calculateTotals(game)).toEqual([
      { playerId: 'camille', total: 50 },
      { playerId: 'hugo', total: -100 },
      { playerId: 'ines', total: -100 },
      { playerId: 'leo', total: 150 },
    ]);
  });

  test('calculateRunningTotals gives the added player 0 before their first round', () => {
    expect(calculateRunningTotals(game)).toEqual([
      { camille: 100, hugo: -50, ines: -50, leo: 0 },
      { camille: 50, hugo: -100, ines: -100, leo: 150 },
    ]);
  });
});

test('rankPlayers ranks a tie 1, 1, 3', () => {
  expect(rankPlayers(TIED_TOTALS)).toEqual([
    { playerId: 'hugo', total: 100, rank: 1 },
    { playerId: 'ines', total: 100, rank: 1 },
    { playerId: 'camille', total: -200, rank: 3 },
  ]);
});

test('getLeaderIds returns every player tied for the highest total', () => {
  expect(getLeaderIds(TIED_TOTALS, 1)).toEqual(['hugo', 'ines']);
});

test('getLeaderIds returns no player when roundCount is 0', () => {
  expect(getLeaderIds(calculateTotals(buildGame()), 0)).toEqual([]);
});
