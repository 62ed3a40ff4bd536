import type { Game } from '@/domain/game';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import { InvalidRowError } from './round-row';
import { getErrorMessages, isCorruptionError } from './sqlite-error';

/** What remains readable of a game whose seats, rules or rounds are not. */
export type DamagedGame = Pick<Game, 'id' | 'title' | 'createdAt'>;

export class DamagedGameError extends Error {
  readonly kind = 'damagedGame';
  readonly game: DamagedGame;

  constructor({ id, title, createdAt }: DamagedGame, cause: unknown) {
    super(`Stored game is damaged (gameId=${id}): ${getErrorMessages(cause)}`);
    this.game = { id, title, createdAt };
  }
}

/** Whether stored content causes `error`, so that a retry fails too. JSON columns throw SyntaxError. */
export function isDamagedContentError(error: unknown): boolean {
  return (
    error instanceof InvalidRowError || error instanceof SyntaxError || isCorruptionError(error)
  );
}

/** Converts a `DamagedGameError` of `runQuery` into an expected failure, and rethrows any other. */
export function catchDamagedGame<Value>(runQuery: () => Value): Result<Value, DamagedGameError> {
  try {
    return createSuccess(runQuery());
  } catch (error) {
    if (error instanceof DamagedGameError) {
      return createFailure(error);
    }
    throw error;
  }
}
