import assert from 'node:assert/strict';

import { sum } from 'es-toolkit/math';

import type { Game } from '@/domain/game';
import { isValidGame } from '@/domain/game-validation';
import { scoreRounds } from '@/domain/round-scoring';
import { getActivePlayerIds } from '@/domain/seating';

// These run after every action of the model test, and node:assert is faster than `expect`.

export function assertGameInvariants(game: Game) {
  for (const { id, deltas, deadPlayerIds } of game.rounds) {
    const values = Object.values(deltas);
    assert(values.every(Number.isInteger), `Deltas must be integers (roundId=${id})`);
    assert.equal(sum(values), 0, `Deltas must sum to 0 (roundId=${id})`);
    assert(
      deadPlayerIds.every((playerId) => !(playerId in deltas)),
      `A dead player must have no delta (roundId=${id})`,
    );
  }
  assert(
    getActivePlayerIds(game.seats).includes(game.dealerPlayerId),
    `dealerPlayerId=${game.dealerPlayerId} must be active (gameId=${game.id})`,
  );
  assert(isValidGame(game), `isValidGame must return true (gameId=${game.id})`);
  assert.deepEqual(game.rounds, scoreRounds(game));
}

export function assertOnlyActivePlayersScoredLastRound({ seats, rounds }: Game) {
  const activePlayerIds = getActivePlayerIds(seats);
  assert(
    Object.keys(rounds.at(-1).deltas).every((playerId) => activePlayerIds.includes(playerId)),
    'A paused or removed player must have no delta in a new round',
  );
}

/** Compares by position, since a merge or a replacement changes player ids. */
export function assertEqualScores(game: Game, expectedGame: Game) {
  const listScores = ({ rounds }: Game) =>
    rounds.map(({ dealtPlayerIds, deltas }) => dealtPlayerIds.map((playerId) => deltas[playerId]));
  assert.deepEqual(listScores(game), listScores(expectedGame));
}
