import { compact, groupBy } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { atom } from 'jotai';

import { selectAllGameIds, selectCsvGames, selectGameCopies } from '@/database/game-lookup-queries';
import { writePreference } from '@/database/preference-queries';
import { readBeforeWrite } from '@/database/transaction';
import { mapInBatches } from '@/domain/batching';
import type { Game, GameId } from '@/domain/game';
import { type GamePairing, matchCsvCopy, pairGameCopies } from '@/domain/game-comparison';
import {
  assignRoundIds,
  type ConflictResolution,
  copyGame,
  replaceLocalGame,
  resolveImportAction,
} from '@/domain/game-import';
import { type Backup, getOriginalGameId } from '@/domain/game-transfer';
import type { Player } from '@/domain/player';
import { applyResolvedProfiles, matchProfiles, resolveProfiles } from '@/domain/profile-matching';

import type { ActionResult } from './commit';
import { databaseAtom } from './dependencies';
import { commitIncomingDataAtom } from './game-import';
import { playersAtom } from './players';
import { settingsAtom } from './settings';

export interface RestorePlan extends Pick<Backup, 'createdAt' | 'settings'> {
  newProfiles: Player[];
  pairings: GamePairing[];
}

export interface RestoreChoices {
  includesSettings: boolean;
  /** Keyed by the backup's game id. A conflict with no entry keeps the local game. */
  resolutions: Record<GameId, ConflictResolution>;
}

/** Writes nothing. Rejects if a query fails. */
export const planRestoreAtom = atom(
  null,
  async (get, _set, { createdAt, settings, players, games }: Backup): Promise<RestorePlan> => {
    const localPlayers = get(playersAtom);
    const profiles = resolveProfiles(
      players,
      localPlayers,
      matchProfiles(players, localPlayers),
      (player) => ({ id: player.id, createdAt: player.createdAt ?? createdAt }),
    );
    const copiesByOriginalId = groupBy(games, getOriginalGameId);
    let unmatchedCsvGames = selectCsvGames(get(databaseAtom)).filter(
      (game) => !(getOriginalGameId(game) in copiesByOriginalId),
    );
    const pairingsById = await mapInBatches(
      Object.entries(copiesByOriginalId),
      ([originalId, copies]) =>
        pairGameCopies(
          selectGameCopies(get(databaseAtom), originalId),
          copies.map((game) => applyResolvedProfiles(game, profiles)),
        ),
    );
    const pairings = await mapInBatches(
      pairingsById.flat(),
      ({ incomingGame, match: matchById }) => {
        const match = matchById ?? matchCsvCopy(unmatchedCsvGames, incomingGame);
        unmatchedCsvGames = unmatchedCsvGames.filter((game) => game !== match?.localGame);
        return { incomingGame, match };
      },
    );
    return { createdAt, settings, newProfiles: profiles.newProfiles, pairings };
  },
);

export const restoreBackupAtom = atom(
  null,
  async (
    get,
    set,
    plan: RestorePlan,
    { includesSettings, resolutions }: RestoreChoices,
  ): Promise<ActionResult> => {
    const localGameIds = readBeforeWrite(() => new Set(selectAllGameIds(get(databaseAtom))));
    if (!localGameIds.ok) {
      return localGameIds;
    }
    const getGameToWrite = ({ incomingGame, match }: GamePairing): Game | null => {
      const action = resolveImportAction(match, resolutions[incomingGame.id] ?? 'keepLocal');
      if (action.kind === 'skip') {
        return null;
      }
      const game = assignRoundIds(incomingGame, randomUUID);
      if (action.kind === 'overwrite') {
        return replaceLocalGame(action.match.localGame, game);
      }
      return localGameIds.value.has(game.id) ? copyGame(game, randomUUID()) : game;
    };
    const games = compact(await mapInBatches(plan.pairings, getGameToWrite));
    const settings = includesSettings ? plan.settings : get(settingsAtom);
    const result = set(commitIncomingDataAtom, plan.newProfiles, games, (database) =>
      writePreference(database, 'settings', settings),
    );
    if (result.ok) {
      set(settingsAtom, settings);
    }
    return result;
  },
);
