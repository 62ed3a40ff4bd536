import {
  appendRounds,
  buildDefaultRounds,
  buildGame,
  buildRound,
  buildRules,
  type RoundOverrides,
} from '@test/builders';
import { CONTRACT, IMPORTED, listCamilleDeltas, PASSED, PENALTY } from '@test/sample-rounds';

import {
  appendRound,
  deleteRound,
  getInsertionLineup,
  insertRound,
  replaceRound,
} from './game-rounds';
import { changeGameRules } from './game-rules';
import { addPlayer, pausePlayer, removePlayer } from './game-seats';
import { calculateTotals } from './ranking';
import { getResultError, unwrapResult } from './result';
import { getSeatedPlayerIds } from './seating';

function buildPousseGame(rounds: RoundOverrides[]) {
  return buildGame({ rules: { pousseEnabled: true }, rounds });
}

// buildGame passes each of its `rounds` to appendRound.
describe('appendRound', () => {
  test('moves the deal to the next seat', () => {
    expect(buildGame({ rounds: [CONTRACT] }).dealerPlayerId).toBe('hugo');
  });

  test('moves the deal after an all-passed round', () => {
    expect(buildGame({ rounds: [PASSED] }).dealerPlayerId).toBe('hugo');
  });

  test('keeps the dealer after a penalty', () => {
    expect(buildGame({ rounds: [PENALTY] }).dealerPlayerId).toBe('camille');
  });

  test('moves the deal to the seat after a corrected dealer', () => {
    expect(buildGame({ rounds: [{ dealerPlayerId: 'ines' }] }).dealerPlayerId).toBe('leo');
  });

  test('gives the dead dealer of 6 players no delta', () => {
    const [round] = buildGame({ playerCount: 6, rounds: [CONTRACT] }).rounds;

    expect(round.deltas).toEqual({ hugo: 200, ines: -50, leo: -50, margot: -50, noe: -50 });
  });

  test('multiplies only the first contract after an all-passed round', () => {
    expect(listCamilleDeltas(buildPousseGame([PASSED, CONTRACT, CONTRACT]))).toEqual([0, 300, 150]);
  });

  test('keeps a Pousse pending across a penalty', () => {
    expect(listCamilleDeltas(buildPousseGame([PASSED, PENALTY, CONTRACT]))).toEqual([0, -30, 300]);
  });

  test('returns invalidRound for an invalid input', () => {
    const result = appendRound(buildGame(), buildRound({ takerPoints: 92 }));

    expect(getResultError(result)).toEqual({ kind: 'invalidRound', field: 'takerPoints' });
  });
});

describe('replaceRound', () => {
  const game = buildGame({ rounds: buildDefaultRounds(4) });
  const editedRound = buildRound({ dealerPlayerId: 'hugo', takerPoints: 51 });

  test('updates the totals', () => {
    const editedGame = unwrapResult(replaceRound(game, 'round-2', editedRound));

    expect(calculateTotals(editedGame).map(({ total }) => total)).toEqual([660, -220, -220, -220]);
  });

  test('keeps the current dealer', () => {
    expect(unwrapResult(replaceRound(game, 'round-2', editedRound)).dealerPlayerId).toBe('camille');
  });

  test('keeps the id and timestamp of the round', () => {
    const { rounds } = unwrapResult(replaceRound(game, 'round-2', editedRound));

    expect(rounds[1]).toMatchObject({ id: 'round-2', createdAt: game.rounds[1].createdAt });
  });

  test('applies the current rules to the edited round only', () => {
    const changedGame = changeGameRules(game, buildRules({ base: 50 }));

    const editedGame = unwrapResult(replaceRound(changedGame, 'round-2', buildRound()));

    expect(listCamilleDeltas(editedGame)).toEqual([150, 300, 150, 150]);
  });

  test('scores a player who has since been removed', () => {
    const reducedGame = unwrapResult(removePlayer(game, 'leo'));

    const { rounds } = unwrapResult(replaceRound(reducedGame, 'round-2', editedRound));

    expect(rounds[1].deltas.leo).toBe(-70);
  });
});

describe('insertRound', () => {
  const game = buildGame({ rounds: buildDefaultRounds(2) });
  const insertedRound = buildRound({ id: 'inserted' });

  test('inserts before followingRoundId', () => {
    const { rounds } = unwrapResult(insertRound(game, 'round-2', insertedRound));

    expect(rounds.map(({ id }) => id)).toEqual(['round-1', 'inserted', 'round-2']);
  });

  test('copies the timestamp of the following round', () => {
    const { rounds } = unwrapResult(insertRound(game, 'round-2', insertedRound));

    expect(rounds[1].createdAt).toBe(game.rounds[1].createdAt);
  });

  test('keeps the current dealer', () => {
    expect(unwrapResult(insertRound(game, 'round-2', insertedRound)).dealerPlayerId).toBe('ines');
  });
});

describe('deleteRound', () => {
  const game = buildGame({ rounds: buildDefaultRounds(2) });

  test('returns the deal to the dealer of a deleted last round', () => {
    expect(unwrapResult(deleteRound(game, 'round-2')).dealerPlayerId).toBe('hugo');
  });

  test('returns the deal to the next active seat when that dealer is paused', () => {
    const pausedGame = { ...unwrapResult(pausePlayer(game, 'hugo')), dealerPlayerId: 'camille' };

    expect(unwrapResult(deleteRound(pausedGame, 'round-2')).dealerPlayerId).toBe('ines');
  });

  test('keeps the dealer when an earlier round is deleted', () => {
    expect(unwrapResult(deleteRound(game, 'round-1')).dealerPlayerId).toBe('ines');
  });

  test('drops the seat of a removed player with their only round', () => {
    const reducedGame = unwrapResult(removePlayer(buildGame({ rounds: [CONTRACT] }), 'camille'));

    const { seats } = unwrapResult(deleteRound(reducedGame, 'round-1'));

    expect(getSeatedPlayerIds(seats)).toEqual(['hugo', 'ines', 'leo']);
  });
});

describe('the Pousse multiplier of the next contract', () => {
  test('decreases when an all-passed round is deleted', () => {
    const result = deleteRound(buildPousseGame([PASSED, PASSED, CONTRACT]), 'round-1');

    expect(listCamilleDeltas(unwrapResult(result))).toEqual([0, 300]);
  });

  test('increases when the contract between two all-passed rounds is deleted', () => {
    const result = deleteRound(buildPousseGame([PASSED, CONTRACT, PASSED, CONTRACT]), 'round-2');

    expect(listCamilleDeltas(unwrapResult(result))).toEqual([0, 0, 600]);
  });

  test('increases when a contract becomes an all-passed round', () => {
    const result = replaceRound(
      buildPousseGame([CONTRACT, CONTRACT]),
      'round-1',
      buildRound(PASSED),
    );

    expect(listCamilleDeltas(unwrapResult(result))).toEqual([0, 300]);
  });

  test('moves to an inserted contract', () => {
    const result = insertRound(
      buildPousseGame([PASSED, CONTRACT]),
      'round-2',
      buildRound({ id: 'inserted' }),
    );

    expect(listCamilleDeltas(unwrapResult(result))).toEqual([0, 300, 150]);
  });

  test('is derived from the rule set that scored that contract', () => {
    const game = changeGameRules(
      buildPousseGame([PASSED, PASSED, CONTRACT]),
      buildRules({ base: 1 }),
    );

    expect(listCamilleDeltas(unwrapResult(deleteRound(game, 'round-1')))).toEqual([0, 300]);
  });
});

test.each([
  ['insertRound', insertRound],
  ['replaceRound', replaceRound],
  ['deleteRound', deleteRound],
])('%s returns roundNotFound for an unknown roundId', (_name, changeRound) => {
  const result = changeRound(buildGame({ rounds: [CONTRACT] }), 'unknown', buildRound());

  expect(getResultError(result)).toEqual({ kind: 'roundNotFound' });
});

describe('round limit', () => {
  function buildLongGame(roundCount: number) {
    const game = buildGame({ rounds: [CONTRACT] });
    const rounds = Array.from({ length: roundCount }, (_, index) => ({
      ...game.rounds[0],
      id: `round-${index + 1}`,
    }));
    return { ...game, rounds };
  }

  test('appendRound accepts round 5,000', () => {
    expect(appendRound(buildLongGame(4999), buildRound()).ok).toBe(true);
  });

  test('appendRound returns tooManyRounds for round 5,001', () => {
    const result = appendRound(buildLongGame(5000), buildRound());

    expect(getResultError(result)).toEqual({ kind: 'tooManyRounds', limit: 5000 });
  });

  test('replaceRound succeeds in a game of 5,000 rounds', () => {
    expect(replaceRound(buildLongGame(5000), 'round-1', buildRound()).ok).toBe(true);
  });
});

describe('getInsertionLineup', () => {
  test('selects the dealer after the dealer of the preceding round', () => {
    const game = buildGame({ rounds: [CONTRACT, { dealerPlayerId: 'ines' }] });

    expect(getInsertionLineup(game, 1).dealerPlayerId).toBe('hugo');
  });

  test('does not move the deal for a preceding penalty', () => {
    const game = buildGame({ rounds: [CONTRACT, PENALTY, { dealerPlayerId: 'leo' }] });

    expect(getInsertionLineup(game, 2).dealerPlayerId).toBe('hugo');
  });

  test('excludes a player who joined after the following round', () => {
    const game = unwrapResult(addPlayer(buildGame({ rounds: [CONTRACT] }), 'margot', 4));

    const lineup = getInsertionLineup(appendRounds(game, [CONTRACT]), 0);

    expect(lineup.dealtPlayerIds).toEqual(['camille', 'hugo', 'ines', 'leo']);
  });

  test('uses the current dealer before an imported round without a dealer', () => {
    const game = { ...buildGame({ rounds: [IMPORTED] }), dealerPlayerId: 'leo' };

    expect(getInsertionLineup(game, 0).dealerPlayerId).toBe('leo');
  });
});

test('deleteRound returns the deal when only a penalty follows the round', () => {
  const game = buildGame({ rounds: [{}, { kind: 'penalty' }] });

  expect(unwrapResult(deleteRound(game, 'round-1')).dealerPlayerId).toBe('camille');
});
