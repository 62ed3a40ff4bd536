import { buildGame } from '@test/builders';

import { buildScoreboardRows } from './scoreboard-rows';

/** One round per local time, each worth +100 for Camille and -50 for Hugo and Inès. */
function buildGameWithRoundTimes(localTimes: string[]) {
  return buildGame({
    playerCount: 3,
    rounds: localTimes.map((localTime) => ({ createdAt: Date.parse(localTime) })),
  });
}

describe('buildScoreboardRows', () => {
  const twoDayGame = buildGameWithRoundTimes([
    '2027-01-09T20:00',
    '2027-01-09T21:00',
    '2027-01-16T20:00',
  ]);

  test('returns no row for a game without rounds', () => {
    expect(buildScoreboardRows(buildGame(), 'deltas')).toEqual([]);
  });

  test('follows the rounds of each day with a subtotal', () => {
    expect(buildScoreboardRows(twoDayGame, 'deltas')).toMatchObject([
      { kind: 'round', roundNumber: 1, scores: { camille: 100, hugo: -50, ines: -50 } },
      { kind: 'round', roundNumber: 2, scores: { camille: 100, hugo: -50, ines: -50 } },
      { kind: 'subtotal', scores: { camille: 200, hugo: -100, ines: -100 } },
      { kind: 'round', roundNumber: 3, scores: { camille: 100, hugo: -50, ines: -50 } },
      { kind: 'subtotal', scores: { camille: 100, hugo: -50, ines: -50 } },
    ]);
  });

  test('accumulates rounds but not subtotals in runningTotals mode', () => {
    const rows = buildScoreboardRows(twoDayGame, 'runningTotals');

    expect(rows.map(({ scores }) => scores.camille)).toEqual([100, 200, 200, 300, 100]);
  });

  test('adds no subtotal within the 25 hours of a playing day with a daylight saving change', () => {
    const game = buildGameWithRoundTimes(['2026-10-24T05:00', '2026-10-25T04:59:59.999']);

    expect(buildScoreboardRows(game, 'deltas').map(({ kind }) => kind)).toEqual(['round', 'round']);
  });

  test('starts a new playing day at 05:00 local time', () => {
    const game = buildGameWithRoundTimes(['2027-01-10T04:59:59.999', '2027-01-10T05:00']);

    const rows = buildScoreboardRows(game, 'deltas');

    expect(rows.map(({ kind }) => kind)).toEqual(['round', 'subtotal', 'round', 'subtotal']);
  });

  test('gives each row a unique key when timestamps are out of order', () => {
    const game = buildGameWithRoundTimes([
      '2027-01-09T20:00',
      '2027-01-10T20:00',
      '2027-01-09T21:00',
    ]);

    const keys = buildScoreboardRows(game, 'deltas').map(({ key }) => key);

    // 3 rounds and 2 subtotals.
    expect(keys).toHaveLength(5);
    expect(new Set(keys).size).toBe(5);
  });
});
