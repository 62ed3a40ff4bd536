import { buildGame } from '@test/builders';

import { replaceDifferingRounds, replaceLocalGame } from './game-import';

/** One imported round per score, which each other player pays to Camille. */
function buildCsvGame(scores: number[]) {
  return buildGame({
    rounds: scores.map((score) => ({
      kind: 'imported',
      deltas: { camille: 3 * score, hugo: -score, ines: -score, leo: -score },
    })),
  });
}

test('replaceLocalGame keeps the local id and sourceGameId', () => {
  const localGame = buildGame({ id: 'local', sourceGameId: 'original' });

  const game = replaceLocalGame(localGame, buildGame({ id: 'original', title: 'Final' }));

  expect(game).toMatchObject({ id: 'local', sourceGameId: 'original', title: 'Final' });
});

test('replaceDifferingRounds keeps the bonuses of an equal round after a differing one', () => {
  const localGame = buildGame({ rounds: [{}, { petitAuBout: 'attack' }] });

  const { rounds } = replaceDifferingRounds(localGame, buildCsvGame([60, 70]));

  expect(rounds).toMatchObject([{ kind: 'imported', deltas: { hugo: -60 } }, localGame.rounds[1]]);
});

test('replaceDifferingRounds imports a doubled contract whose all-passed round is replaced', () => {
  const localGame = buildGame({ rules: { pousseEnabled: true }, rounds: [{ kind: 'passed' }, {}] });

  const { rounds } = replaceDifferingRounds(localGame, buildCsvGame([60, 100]));

  expect(rounds[1]).toMatchObject({
    kind: 'imported',
    pousseMultiplier: 1,
    deltas: { hugo: -100 },
  });
});

test('replaceDifferingRounds keeps the local rounds that follow an inserted row', () => {
  const localGame = buildGame({ rounds: [{ takerPoints: 50 }, { takerPoints: 60 }] });
  const sheetGame = buildGame({
    rounds: [50, 55, 60].map((takerPoints) => ({ id: `row-${takerPoints}`, takerPoints })),
  });

  const { rounds } = replaceDifferingRounds(localGame, sheetGame);

  expect(rounds.map(({ id }) => id)).toEqual(['round-1', 'row-55', 'round-2']);
});
