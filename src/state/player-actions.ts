import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import type { Database } from '@/database/database';
import { deletePlayer, selectGameIdsOfPlayer, upsertPlayer } from '@/database/player-queries';
import { type WriteError } from '@/database/transaction';
import { type Player, type PlayerNameError, validatePlayerName } from '@/domain/player';
import { createSuccess } from '@/domain/result';

import { type ActionResult, commitAtom } from './commit';
import { playersAtom } from './players';

export type SavePlayerError = PlayerNameError | WriteError;

type PlayerResult = ActionResult<Player, PlayerNameError>;

export const commitPlayersAtom = atom(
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
