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

const UNDO_KINDS = {
  append: { round: 'roundSaved', penalty: 'penaltySaved' },
  insert: { round: 'roundSaved', penalty: 'penaltySaved' },
  edit: { round: 'roundEdited', penalty: 'penaltyEdited' },
  delete: { round: 'roundDeleted', penalty: 'penaltyDeleted' },
} as const;

/** `roundId` is `null` for an appended round. */
function createUndoableAction(
  game: Game,
  operation: keyof typeof UNDO_KINDS,
  roundId: RoundId | null,
  isPenalty: boolean,
): UndoableAction {
  const roundIndex =
    roundId === null ? game.rounds.length : game.rounds.findIndex(({ id }) => id === roundId);
  return isPenalty
    ? { kind: UNDO_KINDS[operation].penalty }
    : { kind: UNDO_KINDS[operation].round, roundNumber: getRoundNumber(game.rounds, roundIndex) };
}

/** Writes nothing. */
export function applyRoundInput(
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
    const roundId = target.mode === 'append' ? null : target.roundId;
    const isPenalty = input.kind === 'penalty';
    // A penalty has its own form, so the draft of the round in progress outlives it.
    const consumesDraft = target.mode === 'append' && !isPenalty;
    return set(updateGameAtom, transition.value, {
      draft: consumesDraft ? null : undefined,
      undoableAction: createUndoableAction(game, target.mode, roundId, isPenalty),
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
    const isPenalty = findRound(game, roundId)?.round.kind === 'penalty';
    return set(updateGameAtom, transition.value, {
      undoableAction: createUndoableAction(game, 'delete', roundId, isPenalty),
    });
  },
);
