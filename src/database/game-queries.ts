import { eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';

import type { Game, GameId } from '@/domain/game';
import { getSearchKey } from '@/domain/text';

import type { Database } from './database';
import { defineQuery, getColumnPlaceholders, getExcludedColumns } from './prepared-query';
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

const getInsertSeatQuery = defineQuery((database) =>
  database.insert(gamePlayers).values(getColumnPlaceholders(gamePlayers)).prepare(),
);

const getDeleteSeatsQuery = defineQuery((database) =>
  database.delete(gamePlayers).where(eq(gamePlayers.gameId, gameIdPlaceholder)).prepare(),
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

export function selectGame(database: Database, gameId: GameId): Game | null {
  const row = getGameQuery(database).get({ gameId });
  if (!row) {
    return null;
  }
  const { endConditionKind: kind, endConditionValue: value } = row;
  return {
    ...omit(row, ['titleSearchKey', 'endConditionKind', 'endConditionValue']),
    endCondition: kind === null || value === null ? null : { kind, value },
    seats: getSeatsQuery(database).all({ gameId }),
    ruleSetRevisions: getRevisionsQuery(database)
      .all({ gameId })
      .map(({ rules }) => rules),
    rounds: selectRounds(database, gameId),
  };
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
  if (game.seats !== storedGame?.seats) {
    getDeleteSeatsQuery(database).run({ gameId });
    game.seats.forEach((seat, seatIndex) =>
      getInsertSeatQuery(database).run({ ...seat, gameId, seatIndex }),
    );
  }
  if (game.ruleSetRevisions !== storedGame?.ruleSetRevisions) {
    getDeleteRevisionsQuery(database).run({ gameId });
    game.ruleSetRevisions.forEach((rules, revisionId) =>
      getInsertRevisionQuery(database).run({ gameId, revisionId, rules }),
    );
  }
  writeChangedRounds(database, storedGame?.rounds ?? [], game);
}

/** Cascades to the game's seats, rule set revisions, rounds and draft. */
export function deleteGame(database: Database, gameId: GameId): void {
  getDeleteGameQuery(database).run({ gameId });
}
