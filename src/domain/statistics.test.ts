import { buildLeaderboard } from './statistics';

const PLAYERS = [
  { playerId: 'camille', roundCount: 100, winCount: 3, total: 200, averageDelta: 2 },
  { playerId: 'hugo', roundCount: 50, winCount: 3, total: 500, averageDelta: 10 },
  { playerId: 'ines', roundCount: 10, winCount: 1, total: 300, averageDelta: 30 },
  { playerId: 'leo', roundCount: 9, winCount: 4, total: 900, averageDelta: 100 },
];

describe('buildLeaderboard', () => {
  test.each([
    ['winCount', ['hugo', 'camille', 'ines']],
    ['total', ['hugo', 'ines', 'camille']],
    ['averageDelta', ['ines', 'hugo', 'camille']],
  ])('sorts by descending %s, then by descending total', (sortKey, expectedIds) => {
    const { rankedPlayers } = buildLeaderboard(PLAYERS, sortKey);

    expect(rankedPlayers.map(({ playerId }) => playerId)).toEqual(expectedIds);
  });

  test('ranks equal values of the sort key 1, 1, 3', () => {
    const { rankedPlayers } = buildLeaderboard(PLAYERS, 'winCount');

    expect(rankedPlayers.map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  test('lists a player with fewer than 10 rounds as unranked', () => {
    const { unrankedPlayers } = buildLeaderboard(PLAYERS, 'averageDelta');

    expect(unrankedPlayers.map(({ playerId }) => playerId)).toEqual(['leo']);
  });
});
