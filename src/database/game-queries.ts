import { and, eq, not, sql } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';

import type { Game, GameId } from '@/domain/game';
import { isValidGame } from '@/domain/game-validation';
import { getSeatedPlayerIds } from '@/domain/seating';
import { getSearchKey } from '@/domain/text';

import { DamagedGameError, isDamagedContentError } from './damaged-game';
import type { Database } from './database';
import {
  defineQuery,
  getColumnPlaceholders,
  getExcludedColumns,
  isInJsonArray,
} from './prepared-query';
import { selectRounds, writeChangedRounds } from './round-queries';
import { gamePlayers, games, ruleSetRevisions } from './schema';

const gameIdPlaceholder = sql.placeholder('gameId');

const getGameQuery = defineQuery((database) =>
  database.select().from(games).where(eq(games.id, gameIdPlaceholder)).prepare(),
);

const getUpsertGameQuery = defineQuery((database) =>
  database
    .insert(games)
    .values(getColumnPlaceholders(games))
    .onConflictDoUpdate({ target: games.id, set: omit(getExcludedColumns(games), ['id']) })
    .prepare(),
);

const getDeleteGameQuery = defineQuery((database) =>
  database.delete(games).where(eq(games.id, gameIdPlaceholder)).prepare(),
);

const getSeatsQuery = defineQuery((database) =>
  database
    .select({ playerId: gamePlayers.playerId, state: gamePlayers.state })
    .from(gamePlayers)
    .where(eq(gamePlayers.gameId, gameIdPlaceholder))
    .orderBy(gamePlayers.seatIndex)
    .prepare(),
);

const getUpsertSeatQuery = defineQuery((database) =>
  database
    .insert(gamePlayers)
    .values(omit(getColumnPlaceholders(gamePlayers), ['rowId']))
    .onConflictDoUpdate({
      target: [gamePlayers.gameId, gamePlayers.playerId],
      set: pick(getExcludedColumns(gamePlayers), ['seatIndex', 'state']),
    })
    .prepare(),
);

const getDeleteOtherSeatsQuery = defineQuery((database) =>
  database
    .delete(gamePlayers)
    .where(
      and(
        eq(gamePlayers.gameId, gameIdPlaceholder),
        not(isInJsonArray(gamePlayers.playerId, 'playerIds')),
      ),
    )
    .prepare(),
);

const getRevisionsQuery = defineQuery((database) =>
  database
    .select({ rules: ruleSetRevisions.rules })
    .from(ruleSetRevisions)
    .where(eq(ruleSetRevisions.gameId, gameIdPlaceholder))
    .orderBy(ruleSetRevisions.revisionId)
    .prepare(),
);

const getInsertRevisionQuery = defineQuery((database) =>
  database.insert(ruleSetRevisions).values(getColumnPlaceholders(ruleSetRevisions)).prepare(),
);

const getDeleteRevisionsQuery = defineQuery((database) =>
  database.delete(ruleSetRevisions).where(eq(ruleSetRevisions.gameId, gameIdPlaceholder)).prepare(),
);

/** Throws `DamagedGameError` if the game's rows are invalid or corrupt. */
export function selectGame(database: Database, gameId: GameId): Game | null {
  const row = getGameQuery(database).get({ gameId });
  if (!row) {
    return null;
  }
  const { endConditionKind: kind, endConditionValue: value } = row;
  try {
    return {
      ...omit(row, ['titleSearchKey', 'endConditionKind', 'endConditionValue']),
      endCondition: kind === null || value === null ? null : { kind, value },
      seats: getSeatsQuery(database).all({ gameId }),
      ruleSetRevisions: getRevisionsQuery(database)
        .all({ gameId })
        .map(({ rules }) => rules),
      rounds: selectRounds(database, gameId),
    };
  } catch (error) {
    throw isDamagedContentError(error) ? new DamagedGameError(row, error) : error;
  }
}

/** Also throws `DamagedGameError` for readable rows that a decoder would refuse after an export. */
export function selectValidGame(database: Database, gameId: GameId): Game | null {
  const game = selectGame(database, gameId);
  if (!game) {
    return null;
  }
  const [error, isValid] = attempt(() => isValidGame(game));
  if (!isValid) {
    throw new DamagedGameError(game, error ?? 'isValidGame returned false');
  }
  return game;
}

/**
 * Writes the parts of `game` that differ, by reference, from `storedGame` (`null` for a new game).
 * Must run inside a transaction.
 */
export function writeGame(database: Database, storedGame: Game | null, game: Game): void {
  const gameId = game.id;
  getUpsertGameQuery(database).run({
    ...game,
    titleSearchKey: getSearchKey(game.title ?? ''),
    endConditionKind: game.endCondition?.kind ?? null,
    endConditionValue: game.endCondition?.value ?? null,
  });
  const haveSeatsChanged = game.seats !== storedGame?.seats;
  if (haveSeatsChanged) {
    game.seats.forEach((seat, seatIndex) =>
      getUpsertSeatQuery(database).run({ ...seat, gameId, seatIndex }),
    );
  }
  if (game.ruleSetRevisions !== storedGame?.ruleSetRevisions) {
    getDeleteRevisionsQuery(database).run({ gameId });
    game.ruleSetRevisions.forEach((rules, revisionId) =>
      getInsertRevisionQuery(database).run({ gameId, revisionId, rules }),
    );
  }
  writeChangedRounds(database, storedGame?.rounds ?? [], game);
  if (haveSeatsChanged) {
    // Runs last, because the deltas that were just replaced referred to these seats.
    getDeleteOtherSeatsQuery(database).run({
      gameId,
      playerIds: JSON.stringify(getSeatedPlayerIds(game.seats)),
    });
  }
}

/** Cascades to the game's seats, rule set revisions, rounds and draft. */
export function deleteGame(database: Database, gameId: GameId): void {
  getDeleteGameQuery(database).run({ gameId });
}
