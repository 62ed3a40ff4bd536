import { buildGame } from '@test/builders';

import { matchGameByDeltas, matchGameCopies, pairGameCopies } from './game-comparison';

/** One Garde per number of points, and one all-passed round per `null`. */
function buildGameFromPoints(points: (number | null)[], id = 'game-1') {
  return buildGame({
    id,
    rounds: points.map((takerPoints) =>
      takerPoints === null ? { kind: 'passed' } : { takerPoints },
    ),
  });
}

describe('matchGameCopies', () => {
  test.each([
    [[42, 43], 'identical', 2],
    [[42, 43, 44], 'extension', 2],
    [[42], 'different', 1],
    [[50, 43, 44], 'different', 0],
  ])('relates %j to the local [42,43] as %s', (points, relation, commonRoundCount) => {
    const match = matchGameCopies([buildGameFromPoints([42, 43])], buildGameFromPoints(points));

    expect(match).toMatchObject({ relation, commonRoundCount });
  });

  test('distinguishes rounds with equal deltas and different inputs', () => {
    const match = matchGameCopies([buildGameFromPoints([41.5])], buildGameFromPoints([42]));

    expect(match.relation).toBe('different');
  });

  test.each([{ points: [42] }, { points: [42, 43] }])(
    'for $points, prefers the copy [42] to the copy [42,60]',
    ({ points }) => {
      const localCopies = [
        buildGameFromPoints([42, 60], 'diverged'),
        buildGameFromPoints([42], 'prefix'),
      ];

      expect(matchGameCopies(localCopies, buildGameFromPoints(points)).localGame.id).toBe('prefix');
    },
  );
});

describe('matchGameByDeltas', () => {
  test.each([
    ['one corrected round', [42, 60, 44]],
    ['a round inserted first', [60, 42, 43, 44]],
    ['the first round deleted', [43, 44]],
  ])('recognises a game with %s', (_description, points) => {
    const match = matchGameByDeltas(
      [buildGameFromPoints([42, 43, 44])],
      buildGameFromPoints(points),
    );

    expect(match.relation).toBe('different');
  });

  test.each([
    ['no rounds', []],
    ['only an all-passed round in common', [null]],
    ['one scoring round of three in common', [null, 42, 60, 61]],
  ])('ignores a local game with %s', (_description, points) => {
    expect(
      matchGameByDeltas([buildGameFromPoints(points)], buildGameFromPoints([null, 42, 43, 44])),
    ).toBeNull();
  });
});

describe('pairGameCopies', () => {
  test.each([
    ['identical', [42]],
    ['extension', [42, 43]],
  ])(
    'pairs the local game with the %s copy, not with an earlier different one',
    (relation, points) => {
      const incomingCopies = [buildGameFromPoints([60]), buildGameFromPoints(points)];

      const pairings = pairGameCopies([buildGameFromPoints([42])], incomingCopies);

      expect(pairings).toMatchObject([{ match: null }, { match: { relation } }]);
    },
  );

  test('pairs a local game with only one of two extensions', () => {
    const incomingCopies = [buildGameFromPoints([42, 50]), buildGameFromPoints([42, 60])];

    const pairings = pairGameCopies([buildGameFromPoints([42])], incomingCopies);

    expect(pairings).toMatchObject([{ match: { relation: 'extension' } }, { match: null }]);
  });
});
