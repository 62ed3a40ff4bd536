import { atom } from 'jotai';

import { catchDamagedGame } from '@/database/damaged-game';
import { writeDraft } from '@/database/draft-queries';
import { deleteGame, writeGame } from '@/database/game-queries';
import { readBeforeWrite } from '@/database/transaction';
import type { Game, GameId } from '@/domain/game';
import { createFailure, createSuccess } from '@/domain/result';
import type { RoundDraft } from '@/domain/round-draft';

import { type ActionResult, commitAtom, type UndoableAction, undoSnapshotAtom } from './commit';
import { getHasDraftAtom, markDraftStoredAtom, readDraft } from './drafts';
import { getGameAtom, invalidateGameQueriesAtom, lastGameWriteAtom, readGame } from './games';

export interface GameNotFoundError {
  kind: 'gameNotFound';
}

interface GameUpdateOptions {
  /** Offers Undo under this name. */
  undoableAction?: UndoableAction;
  /** Written in the same transaction. `null` deletes the draft; `undefined` leaves it. */
  draft?: RoundDraft | null;
}

/** Writes the differences of `game` from `storedGame`, which is `null` for a new game. */
export const commitGameAtom = atom(
  null,
  (_get, set, storedGame: Game | null, game: Game, draft?: RoundDraft | null): ActionResult => {
    const result = set(commitAtom, (database) => {
      writeGame(database, storedGame, game);
      if (draft !== undefined) {
        writeDraft(database, game.id, draft);
      }
    });
    if (result.ok) {
      set(lastGameWriteAtom, { game });
      if (draft !== undefined) {
        set(markDraftStoredAtom, game.id, draft);
      }
    }
    return result;
  },
);

/** Stores the result of a domain transition of an existing game. */
export const updateGameAtom = atom(
  null,
  (
    get,
    set,
    game: Game,
    options: GameUpdateOptions = {},
  ): ActionResult<void, GameNotFoundError> => {
    const storedGame = get(getGameAtom(game.id));
    if (!storedGame) {
      return createFailure({ kind: 'gameNotFound' });
    }
    const previousDraft = readBeforeWrite(() =>
      options.draft === undefined ? undefined : readDraft(get, game.id),
    );
    if (!previousDraft.ok) {
      return previousDraft;
    }
    const now = Date.now();
    const result = set(commitGameAtom, storedGame, { ...game, updatedAt: now }, options.draft);
    if (result.ok && options.undoableAction) {
      set(undoSnapshotAtom, {
        action: options.undoableAction,
        game: storedGame,
        draft: previousDraft.value,
        createdAt: now,
      });
    }
    return result;
  },
);

/** Offers Undo, except for a damaged game, which has no snapshot. */
export const deleteGameAtom = atom(
  null,
  (get, set, gameId: GameId): ActionResult<void, GameNotFoundError> => {
    const stored = readBeforeWrite(() => ({
      gameResult: catchDamagedGame(() => readGame(get, gameId)),
      draft: readDraft(get, gameId),
    }));
    if (!stored.ok) {
      return stored;
    }
    const { gameResult, draft } = stored.value;
    if (gameResult.ok && !gameResult.value) {
      return createFailure({ kind: 'gameNotFound' });
    }
    const result = set(commitAtom, (database) => deleteGame(database, gameId));
    if (!result.ok) {
      return result;
    }
    set(invalidateGameQueriesAtom);
    set(markDraftStoredAtom, gameId, null);
    if (gameResult.ok && gameResult.value) {
      set(undoSnapshotAtom, {
        action: { kind: 'gameDeleted' },
        game: gameResult.value,
        draft,
        createdAt: Date.now(),
      });
    }
    return result;
  },
);

export const restoreGameSnapshotAtom = atom(null, (get, set): ActionResult => {
  const snapshot = get(undoSnapshotAtom);
  if (!snapshot) {
    return createSuccess(undefined);
  }
  const { action, game, draft } = snapshot;
  const storedGame = readBeforeWrite(() => readGame(get, game.id));
  if (!storedGame.ok) {
    return storedGame;
  }
  // An undone round becomes the draft again, unless the user has started entering the next one.
  const hasNewerDraft = action.kind === 'roundSaved' && get(getHasDraftAtom(game.id));
  return set(commitGameAtom, storedGame.value, game, hasNewerDraft ? undefined : draft);
});
