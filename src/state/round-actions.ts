import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import type { Game } from '@/domain/game';
import {
  appendRound,
  deleteRound,
  insertRound,
  replaceRound,
  type RoundError,
} from '@/domain/game-rounds';
import type { Result } from '@/domain/result';
import type { RoundId, RoundInput } from '@/domain/round';

import type { ActionResult } from './commit';
import { type GameNotFoundError, updateGameAtom } from './game-actions';

/** `insert` adds a round before `roundId`. */
export type RoundTarget = { mode: 'append' } | { mode: 'edit' | 'insert'; roundId: RoundId };

type RoundActionResult = ActionResult<void, RoundError | GameNotFoundError>;

function getRoundNumber(game: Game, roundId: RoundId): number {
  return game.rounds.findIndex((round) => round.id === roundId) + 1;
}

function applyRoundInput(
  game: Game,
  target: RoundTarget,
  input: RoundInput,
): Result<Game, RoundError> {
  switch (target.mode) {
    case 'append':
      return appendRound(game, { ...input, id: randomUUID(), createdAt: Date.now() });
    case 'insert':
      return insertRound(game, target.roundId, { ...input, id: randomUUID() });
    case 'edit':
      return replaceRound(game, target.roundId, input);
  }
}

export const saveRoundAtom = atom(
  null,
  (_get, set, game: Game, target: RoundTarget, input: RoundInput): RoundActionResult => {
    const transition = applyRoundInput(game, target, input);
    if (!transition.ok) {
      return transition;
    }
    // A penalty has its own form, so the draft of the round in progress outlives it.
    const consumesDraft = target.mode === 'append' && input.kind !== 'penalty';
    return set(updateGameAtom, transition.value, {
      draft: consumesDraft ? null : undefined,
      undoableAction: {
        kind: target.mode === 'edit' ? 'roundEdited' : 'roundSaved',
        roundNumber:
          target.mode === 'append' ? game.rounds.length + 1 : getRoundNumber(game, target.roundId),
      },
    });
  },
);

export const deleteRoundAtom = atom(
  null,
  (_get, set, game: Game, roundId: RoundId): RoundActionResult => {
    const transition = deleteRound(game, roundId);
    if (!transition.ok) {
      return transition;
    }
    return set(updateGameAtom, transition.value, {
      undoableAction: { kind: 'roundDeleted', roundNumber: getRoundNumber(game, roundId) },
    });
  },
);
