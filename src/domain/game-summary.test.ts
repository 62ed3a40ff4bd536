import { buildGame, buildRules, type RoundOverrides } from '@test/builders';

import { changeGameRules } from './game-rules';
import { listGameHighlights, tallyContracts } from './game-summary';

describe('tallyContracts', () => {
  test('counts the won and lost contracts of each taker', () => {
    const game = buildGame({
      playerCount: 3,
      rounds: [
        { takerId: 'camille' },
        { takerId: 'camille', takerPoints: 40.5 },
        { takerId: 'hugo' },
        { kind: 'passed' },
        { kind: 'penalty' },
      ],
    });

    expect(tallyContracts(game)).toEqual([
      { playerId: 'camille', wonCount: 1, lostCount: 1 },
      { playerId: 'hugo', wonCount: 1, lostCount: 0 },
      { playerId: 'ines', wonCount: 0, lostCount: 0 },
    ]);
  });

  test('counts a won contract with a negative score as won', () => {
    const game = buildGame({ rounds: [{ chelem: 'announcedFailed' }] });

    expect(tallyContracts(game)[0]).toMatchObject({ wonCount: 1, lostCount: 0 });
  });

  test('uses the thresholds that scored each round', () => {
    const rules = buildRules({ thresholds: { 0: 60, 1: 55, 2: 50, 3: 45 } });
    const game = changeGameRules(buildGame({ rounds: [{ takerPoints: 41 }] }), rules);

    expect(tallyContracts(game)[0]).toMatchObject({ wonCount: 1, lostCount: 0 });
  });

  test('skips an imported round without points', () => {
    const deltas = { camille: 3, hugo: -1, ines: -1, leo: -1 };
    const game = buildGame({ rounds: [{ kind: 'imported', takerId: 'camille', deltas }] });

    expect(tallyContracts(game)[0]).toMatchObject({ wonCount: 0, lostCount: 0 });
  });
});

describe('listGameHighlights', () => {
  function findHighlight(rounds: RoundOverrides[], kind: string) {
    const highlights = listGameHighlights(buildGame({ playerCount: 3, rounds }));
    return highlights.find((highlight) => highlight.kind === kind);
  }

  // Totals of Camille, Hugo and Inès after each round.
  const rounds = [
    { takerId: 'hugo' }, // -50, +100, -50
    { takerId: 'camille', contract: 'gardeSans' }, // +150, 0, -150
    { takerId: 'hugo', takerPoints: 31 }, // +220, -140, -80
  ];

  test.each([
    { kind: 'bestRound', playerIds: ['camille'], value: 200, roundNumber: 2 },
    { kind: 'worstRound', playerIds: ['hugo'], value: -140, roundNumber: 3 },
    { kind: 'mostContracts', playerIds: ['hugo'], value: 2 },
    { kind: 'longestLead', playerIds: ['camille'], value: 2 },
  ])('finds $kind', (expectedHighlight) => {
    expect(findHighlight(rounds, expectedHighlight.kind)).toEqual(expectedHighlight);
  });

  test('excludes a penalty from worstRound', () => {
    const penalty = { kind: 'penalty', penaltyAmount: 500 };

    expect(findHighlight([...rounds, penalty], 'worstRound').value).toBe(-140);
  });

  test('lists every player with the worst delta of worstRound', () => {
    expect(findHighlight([{ takerId: 'camille' }], 'worstRound').playerIds).toEqual([
      'hugo',
      'ines',
    ]);
  });

  test('lists every player tied for mostContracts', () => {
    const highlight = findHighlight([{ takerId: 'hugo' }, { takerId: 'ines' }], 'mostContracts');

    expect(highlight.playerIds).toEqual(['hugo', 'ines']);
  });

  test('returns no highlight for a game of all-passed rounds', () => {
    expect(listGameHighlights(buildGame({ rounds: [{ kind: 'passed' }] }))).toEqual([]);
  });

  test('returns no highlight for a game without rounds', () => {
    expect(listGameHighlights(buildGame())).toEqual([]);
  });
});

test('longestLead does not count penalties', () => {
  const game = buildGame({ rounds: [{}, { kind: 'penalty' }] });

  expect(listGameHighlights(game).at(-1)).toMatchObject({ kind: 'longestLead', value: 1 });
});
