import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import type { Game } from '@/domain/game';
import {
  appendRound,
  deleteRound,
  findRound,
  insertRound,
  replaceRound,
  type RoundError,
} from '@/domain/game-rounds';
import type { Result } from '@/domain/result';
import type { RoundId, RoundInput } from '@/domain/round';
import { getRoundNumber } from '@/domain/round-numbering';

import type { ActionResult, UndoableAction } from './commit';
import { type GameNotFoundError, updateGameAtom } from './game-actions';

/** `insert` adds a round before `roundId`. */
export type RoundTarget = { mode: 'append' } | { mode: 'edit' | 'insert'; roundId: RoundId };

type RoundActionResult = ActionResult<void, RoundError | GameNotFoundError>;

function createUndoableAction(
  game: Game,
  target: RoundTarget,
  roundKind: RoundInput['kind'] | undefined,
  change: 'Saved' | 'Edited' | 'Deleted',
): UndoableAction {
  if (roundKind === 'penalty') {
    return { kind: `penalty${change}` };
  }
  const roundIndex =
    target.mode === 'append'
      ? game.rounds.length
      : game.rounds.findIndex(({ id }) => id === target.roundId);
  return { kind: `round${change}`, roundNumber: getRoundNumber(game.rounds, roundIndex) };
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
      undoableAction: createUndoableAction(
        game,
        target,
        input.kind,
        target.mode === 'edit' ? 'Edited' : 'Saved',
      ),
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
      undoableAction: createUndoableAction(
        game,
        { mode: 'edit', roundId },
        findRound(game, roundId)?.round.kind,
        'Deleted',
      ),
    });
  },
);
