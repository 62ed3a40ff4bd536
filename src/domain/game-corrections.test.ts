import { buildGame } from '@test/builders';

import { changeGameDate, replacePlayer } from './game-corrections';
import { getResultError, unwrapResult } from './result';

describe('replacePlayer', () => {
  /** `playerId` occurs in every field that can hold a player id. */
  function buildGameWithPlayer(playerId: string) {
    const dealtPlayerIds = [playerId, 'hugo', 'ines', 'leo', 'margot'];
    const lineup = { dealerPlayerId: playerId, dealtPlayerIds, deadPlayerIds: ['noe'] };
    const deltas = { [playerId]: 4, hugo: -1, ines: -1, leo: -1, margot: -1 };
    return buildGame({
      playerIds: [...dealtPlayerIds, 'noe'],
      rules: { miseryEnabled: true },
      rounds: [
        { kind: 'passed', deadPlayerIds: [playerId] },
        { ...lineup, takerId: playerId, miseres: [playerId] },
        { ...lineup, takerId: 'hugo', partnerId: playerId },
        { ...lineup, kind: 'penalty', penalizedPlayerId: playerId },
        { ...lineup, kind: 'imported', takerId: playerId, deltas },
        { ...lineup, kind: 'imported', takerId: 'hugo', partnerId: playerId, deltas },
        { ...lineup, kind: 'passed', dealerPlayerId: 'noe' },
      ],
    });
  }

  test('rewrites every reference to oldPlayerId', () => {
    const result = replacePlayer(buildGameWithPlayer('camille'), 'camille', 'alice');

    expect(unwrapResult(result)).toEqual(buildGameWithPlayer('alice'));
  });

  test('returns playerAlreadySeated when newPlayerId has a seat', () => {
    expect(getResultError(replacePlayer(buildGame(), 'camille', 'hugo'))).toEqual({
      kind: 'playerAlreadySeated',
    });
  });
});

describe('changeGameDate', () => {
  const game = buildGame({
    createdAt: Date.parse('2027-01-09T20:00+01:00'),
    rounds: [
      { createdAt: Date.parse('2027-01-09T23:30+01:00') },
      { createdAt: Date.parse('2027-01-10T23:30+01:00') },
    ],
  });

  test('keeps the time of day of the game', () => {
    const { createdAt } = changeGameDate(game, Date.parse('2027-01-08T23:59+01:00'));

    expect(createdAt).toBe(Date.parse('2027-01-08T20:00+01:00'));
  });

  test('keeps the local time of each round across a daylight saving change', () => {
    const { rounds } = changeGameDate(game, Date.parse('2026-03-28T12:00+01:00'));

    expect(rounds.map(({ createdAt }) => createdAt)).toEqual([
      Date.parse('2026-03-28T23:30+01:00'),
      Date.parse('2026-03-29T23:30+02:00'),
    ]);
  });

  test('returns the same game for the same local day', () => {
    expect(changeGameDate(game, Date.parse('2027-01-09T00:00+01:00'))).toBe(game);
  });
});
