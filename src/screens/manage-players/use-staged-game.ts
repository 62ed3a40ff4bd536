import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import type { Game } from '@/domain/game';
import type { SeatError } from '@/domain/game-seats';
import { getResultError, type Result } from '@/domain/result';

export type StageTransition = (transition: Result<Game, SeatError>) => void;

interface StagedGame {
  stagedGame: Game;
  hasChanges: boolean;
  /** Why the last transition was refused. */
  error: SeatError | null;
  stageTransition: StageTransition;
}

/** Accumulates seating transitions in memory, so that one confirmation writes them all. */
export function useStagedGame(game: Game): StagedGame {
  const [changedGame, setChangedGame] = useState<Game | null>(null);
  const [error, setError] = useState<SeatError | null>(null);
  const stagedGame = changedGame ?? game;
  return {
    stagedGame,
    hasChanges: changedGame !== null,
    error,
    stageTransition: (transition) => {
      setError(getResultError(transition));
      if (transition.ok) {
        const { seats, dealerPlayerId } = transition.value;
        const isUnchanged = isEqual(seats, game.seats) && dealerPlayerId === game.dealerPlayerId;
        setChangedGame(isUnchanged ? null : transition.value);
      }
    },
  };
}
