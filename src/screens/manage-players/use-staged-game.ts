import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import type { Game } from '@/domain/game';
import { type SeatError, setDealer } from '@/domain/game-seats';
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
  // Pausing the dealer passes the deal on. Resuming them before the confirmation gives it back.
  const [chosenDealerId, setChosenDealerId] = useState(game.dealerPlayerId);

  const stageGame = (newGame: Game): void => {
    const isDealerChoice = newGame.seats === stagedGame.seats;
    const dealerId = isDealerChoice ? newGame.dealerPlayerId : chosenDealerId;
    const dealerChange = setDealer(newGame, dealerId);
    const nextGame = dealerChange.ok ? dealerChange.value : newGame;
    setChosenDealerId(dealerId);
    setChangedGame(isEqual(nextGame, game) ? null : nextGame);
  };

  return {
    stagedGame,
    hasChanges: changedGame !== null,
    error,
    stageTransition: (transition) => {
      setError(getResultError(transition));
      if (transition.ok) {
        stageGame(transition.value);
      }
    },
  };
}
