import { memoize } from 'es-toolkit/function';
import { type Atom, atom } from 'jotai';

import { selectGame } from '@/database/game-queries';
import type { Game, GameId } from '@/domain/game';

import { databaseAtom } from './dependencies';

/**
 * Replaced after every commit that changes a game. Each atom that queries games depends on it.
 * `game` is the committed value, or `null` after a deletion or a write of several games.
 */
export const lastGameWriteAtom = atom<{ game: Game | null }>({ game: null });

/** The stored game, or `null` if there is none. The game written last is not read back. */
export const getGameAtom = memoize((gameId: GameId): Atom<Game | null> =>
  atom((get) => {
    const { game } = get(lastGameWriteAtom);
    return game?.id === gameId ? game : selectGame(get(databaseAtom), gameId);
  }),
);

export const invalidateGameQueriesAtom = atom(null, (_get, set): void => {
  set(lastGameWriteAtom, { game: null });
});
