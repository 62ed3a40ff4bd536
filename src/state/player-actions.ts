import { intersection } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import type { Database } from '@/database/database';
import { selectGame, writeGame } from '@/database/game-queries';
import { deletePlayer, selectGameIdsOfPlayer, upsertPlayer } from '@/database/player-queries';
import { readBeforeWrite, type WriteError } from '@/database/transaction';
import { replacePlayer } from '@/domain/game-corrections';
import {
  type Player,
  type PlayerId,
  type PlayerNameError,
  validatePlayerName,
} from '@/domain/player';
import { createFailure, createSuccess, unwrapResult } from '@/domain/result';

import { type ActionResult, commitAtom } from './commit';
import { databaseAtom } from './dependencies';
import { invalidateGameQueriesAtom } from './games';
import { playersAtom } from './players';

export type SavePlayerError = PlayerNameError | WriteError;

type PlayerResult = ActionResult<Player, PlayerNameError>;

const commitPlayersAtom = atom(
  null,
  (_get, set, writeRows: (database: Database) => void): ActionResult => {
    const result = set(commitAtom, writeRows);
    if (result.ok) {
      set(playersAtom);
    }
    return result;
  },
);

export const savePlayerAtom = atom(null, (get, set, input: Player): PlayerResult => {
  const otherPlayers = get(playersAtom).filter(({ id }) => id !== input.id);
  const name = validatePlayerName(input.name, otherPlayers);
  if (!name.ok) {
    return name;
  }
  const player = { ...input, name: name.value };
  const result = set(commitPlayersAtom, (database) => upsertPlayer(database, player));
  return result.ok ? createSuccess(player) : result;
});

export const createPlayerAtom = atom(
  null,
  (_get, set, profile: Pick<Player, 'name' | 'color'>): PlayerResult =>
    set(savePlayerAtom, { ...profile, id: randomUUID(), archived: false, createdAt: Date.now() }),
);

/** Archives a profile that has a seat in any game, and deletes any other. */
export const deleteOrArchivePlayerAtom = atom(null, (_get, set, player: Player): ActionResult =>
  set(commitPlayersAtom, (database) => {
    if (selectGameIdsOfPlayer(database, player.id).length > 0) {
      upsertPlayer(database, { ...player, archived: true });
    } else {
      deletePlayer(database, player.id);
    }
  }),
);

/** Moves every game of `sourceId` to `targetId`, then deletes the source profile. */
export const mergePlayersAtom = atom(
  null,
  (
    get,
    set,
    sourceId: PlayerId,
    targetId: PlayerId,
  ): ActionResult<void, { kind: 'playersShareGame' }> => {
    const gameIds = readBeforeWrite(() => ({
      sourceGameIds: selectGameIdsOfPlayer(get(databaseAtom), sourceId),
      targetGameIds: selectGameIdsOfPlayer(get(databaseAtom), targetId),
    }));
    if (!gameIds.ok) {
      return gameIds;
    }
    const { sourceGameIds, targetGameIds } = gameIds.value;
    if (intersection(sourceGameIds, targetGameIds).length > 0) {
      return createFailure({ kind: 'playersShareGame' });
    }
    const result = set(commitPlayersAtom, (database) => {
      for (const gameId of sourceGameIds) {
        const game = selectGame(database, gameId);
        if (game) {
          writeGame(database, game, unwrapResult(replacePlayer(game, sourceId, targetId)));
        }
      }
      deletePlayer(database, sourceId);
    });
    if (result.ok) {
      set(invalidateGameQueriesAtom);
    }
    return result;
  },
);
