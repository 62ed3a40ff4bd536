import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import type { Database } from '@/database/database';
import {
  selectCsvGames,
  selectGameCopies,
  selectGamesWithSimilarRound,
} from '@/database/game-lookup-queries';
import { selectGame, writeGame } from '@/database/game-queries';
import { upsertPlayer } from '@/database/player-queries';
import type { Game, GameId } from '@/domain/game';
import {
  type GameMatch,
  matchCsvCopy,
  matchGameByDeltas,
  matchGameCopies,
} from '@/domain/game-comparison';
import {
  assignRoundIds,
  copyGame,
  type ImportAction,
  replaceDifferingRounds,
  replaceLocalGame,
} from '@/domain/game-import';
import { type GameTransfer, isPlaceholderPlayerId } from '@/domain/game-transfer';
import type { Player } from '@/domain/player';
import {
  applyResolvedProfiles,
  findPlayerAtSamePosition,
  matchProfiles,
  type ProfileMapping,
  type ResolvedProfiles,
  resolveProfiles,
} from '@/domain/profile-matching';
import { createSuccess } from '@/domain/result';

import { type ActionResult, commitAtom, undoSnapshotAtom } from './commit';
import { type AppStore, databaseAtom } from './dependencies';
import { invalidateGameQueriesAtom } from './games';
import { playersAtom } from './players';

export interface ImportPlan {
  isCsv: boolean;
  mapping: ProfileMapping;
  profiles: ResolvedProfiles;
  /** The incoming game with local player ids. */
  game: Game;
  match: GameMatch | null;
}

interface ImportOptions {
  isCsv: boolean;
  /** `null` until the user changes the proposed mapping. */
  chosenMapping: ProfileMapping | null;
}

/** Writes nothing. */
export function planImport(
  store: AppStore,
  transfer: GameTransfer,
  { isCsv, chosenMapping }: ImportOptions,
): ImportPlan {
  const database = store.get(databaseAtom);
  const localPlayers = store.get(playersAtom);
  const localCopies = isCsv ? [] : selectGameCopies(database, transfer.game.id);
  const [firstCopy] = localCopies;
  // The fallback recognises a profile that was renamed or remapped since an earlier import.
  const mapping =
    chosenMapping ??
    matchProfiles(
      transfer.players,
      localPlayers,
      ({ id }) => firstCopy && findPlayerAtSamePosition(firstCopy, transfer.game, id),
    );
  // A new profile keeps the sender's id, so that later files match it even after a rename.
  const profiles = resolveProfiles(transfer.players, localPlayers, mapping, ({ id }) => {
    const needsNewId = isPlaceholderPlayerId(id) || localPlayers.some((player) => player.id === id);
    return { id: needsNewId ? randomUUID() : id, createdAt: Date.now() };
  });
  const game = assignRoundIds(applyResolvedProfiles(transfer.game, profiles), randomUUID);
  const match = isCsv
    ? matchGameByDeltas(selectGamesWithSimilarRound(database, game), game)
    : (matchGameCopies(localCopies, game) ?? matchCsvCopy(selectCsvGames(database), game));
  return { isCsv, mapping, profiles, game, match };
}

/** Inserts `newProfiles`, and inserts or overwrites `games`, in one transaction. */
export const commitIncomingDataAtom = atom(
  null,
  (
    _get,
    set,
    newProfiles: Player[],
    games: Game[],
    writeOtherRows?: (database: Database) => void,
  ): ActionResult => {
    const result = set(commitAtom, (database) => {
      newProfiles.forEach((profile) => upsertPlayer(database, profile));
      games.forEach((game) => writeGame(database, selectGame(database, game.id), game));
      writeOtherRows?.(database);
    });
    if (result.ok) {
      set(playersAtom);
      set(invalidateGameQueriesAtom);
    }
    return result;
  },
);

/** Returns the id of the local game that holds the result. */
export const importGameAtom = atom(
  null,
  (
    _get,
    set,
    { game, isCsv, profiles }: ImportPlan,
    action: ImportAction,
  ): ActionResult<GameId> => {
    if (action.kind === 'skip') {
      return createSuccess(action.match.localGame.id);
    }
    if (action.kind === 'insert') {
      const id = randomUUID();
      const result = set(commitIncomingDataAtom, profiles.newProfiles, [
        isCsv ? { ...game, id } : copyGame(game, id),
      ]);
      return result.ok ? createSuccess(id) : result;
    }
    const now = Date.now();
    const updatedGame = isCsv
      ? replaceDifferingRounds(action.match.localGame, game)
      : replaceLocalGame(action.match.localGame, game);
    const result = set(commitIncomingDataAtom, profiles.newProfiles, [
      { ...updatedGame, updatedAt: now },
    ]);
    if (!result.ok) {
      return result;
    }
    set(undoSnapshotAtom, {
      action: { kind: 'gameReplaced' },
      game: action.match.localGame,
      createdAt: now,
    });
    return createSuccess(updatedGame.id);
  },
);
