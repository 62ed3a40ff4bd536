import { memoize } from 'es-toolkit/function';
import { type Atom, atom, type Getter } from 'jotai';

import { selectGame } from '@/database/game-queries';
import type { Game, GameId } from '@/domain/game';

import { databaseAtom } from './dependencies';

export { type DamagedGame, DamagedGameError } from '@/database/damaged-game';

/**
 * Replaced after every commit that changes a game. Each atom that queries games depends on it.
 * `game` is the committed value, or `null` after a deletion or a write of several games.
 */
export const lastGameWriteAtom = atom<{ game: Game | null }>({ game: null });

/** The stored game, or `null` if there is none. The game written last is not read back. */
export function readGame(get: Getter, gameId: GameId): Game | null {
  const { game } = get(lastGameWriteAtom);
  return game?.id === gameId ? game : selectGame(get(databaseAtom), gameId);
}

/** Caches the result of `readGame`, or its error, until the next game write. */
export const getGameAtom = memoize((gameId: GameId): Atom<Game | null> =>
  atom((get) => readGame(get, gameId)),
);

export const invalidateGameQueriesAtom = atom(null, (_get, set): void => {
  set(lastGameWriteAtom, { game: null });
});
