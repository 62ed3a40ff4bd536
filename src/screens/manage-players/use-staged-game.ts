import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import type { Game } from '@/domain/game';
import { type SeatError } from '@/domain/game-seats';
import type { PlayerId } from '@/domain/player';
import { getResultError, type Result } from '@/domain/result';
import { getSeatedPlayerIds, resolveActiveDealerId } from '@/domain/seating';

/** `dealerId` is given when the transition is the user's choice of dealer. */
export type StageTransition = (transition: Result<Game, SeatError>, dealerId?: PlayerId) => void;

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
  // Pausing the dealer passes the deal on. Resuming them before the confirmation gives it back.
  const [chosenDealerId, setChosenDealerId] = useState(game.dealerPlayerId);

  const stageGame = (newGame: Game, dealerId: PlayerId): void => {
    const nextGame = getSeatedPlayerIds(newGame.seats).includes(dealerId)
      ? { ...newGame, dealerPlayerId: resolveActiveDealerId(newGame.seats, dealerId) }
      : newGame;
    setChosenDealerId(dealerId);
    setChangedGame(isEqual(nextGame, game) ? null : nextGame);
  };

  return {
    stagedGame,
    hasChanges: changedGame !== null,
    error,
    stageTransition: (transition, dealerId = chosenDealerId) => {
      setError(getResultError(transition));
      if (transition.ok) {
        stageGame(transition.value, dealerId);
      }
    },
  };
}
