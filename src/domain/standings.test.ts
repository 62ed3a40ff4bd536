import { buildGame } from '@test/builders';

import { calculateStandings } from './standings';

describe('calculateStandings', () => {
  test('compares each player with the leader and with the previous round', () => {
    // Totals after round 1: Camille +100, Hugo -50, Inès -50.
    const game = buildGame({
      playerCount: 3,
      rounds: [{ takerId: 'camille' }, { takerId: 'ines', contract: 'gardeSans' }],
    });

    expect(calculateStandings(game)).toEqual([
      { playerId: 'ines', rank: 1, total: 150, gapToLeader: 0, lastDelta: 200, rankChange: 1 },
      { playerId: 'camille', rank: 2, total: 0, gapToLeader: 150, lastDelta: -100, rankChange: -1 },
      { playerId: 'hugo', rank: 3, total: -150, gapToLeader: 300, lastDelta: -100, rankChange: -1 },
    ]);
  });

  test('reports no rankChange after the first round', () => {
    const standings = calculateStandings(buildGame({ rounds: [{ takerId: 'leo' }] }));

    expect(standings.map(({ rankChange }) => rankChange)).toEqual([0, 0, 0, 0]);
  });

  test('gives the dead dealer a lastDelta of 0', () => {
    const standings = calculateStandings(
      buildGame({ playerCount: 6, rounds: [{ takerId: 'leo' }] }),
    );

    expect(standings[1]).toMatchObject({ playerId: 'camille', lastDelta: 0 });
  });
});
