import { count, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';

import type { GameId } from '@/domain/game';
import type { Player, PlayerId } from '@/domain/player';
import { getCaseInsensitiveKey } from '@/domain/text';

import type { Database } from './database';
import { defineQuery, getColumnPlaceholders, getExcludedColumns } from './prepared-query';
import { gamePlayers, players } from './schema';

const getPlayersQuery = defineQuery((database) =>
  database
    .select(omit(getTableColumns(players), ['nameKey']))
    .from(players)
    .orderBy(players.nameKey)
    .prepare(),
);

const getUpsertQuery = defineQuery((database) =>
  database
    .insert(players)
    .values(getColumnPlaceholders(players))
    .onConflictDoUpdate({ target: players.id, set: omit(getExcludedColumns(players), ['id']) })
    .prepare(),
);

const getDeleteQuery = defineQuery((database) =>
  database
    .delete(players)
    .where(eq(players.id, sql.placeholder('playerId')))
    .prepare(),
);

const getGameCountsQuery = defineQuery((database) =>
  database
    .select({ playerId: gamePlayers.playerId, gameCount: count() })
    .from(gamePlayers)
    .groupBy(gamePlayers.playerId)
    .prepare(),
);

const getGameIdsQuery = defineQuery((database) =>
  database
    .select({ gameId: gamePlayers.gameId })
    .from(gamePlayers)
    .where(eq(gamePlayers.playerId, sql.placeholder('playerId')))
    .prepare(),
);

export function selectPlayers(database: Database): Player[] {
  return getPlayersQuery(database).all();
}

export function upsertPlayer(database: Database, player: Player): void {
  getUpsertQuery(database).run({ ...player, nameKey: getCaseInsensitiveKey(player.name) });
}

export function deletePlayer(database: Database, playerId: PlayerId): void {
  getDeleteQuery(database).run({ playerId });
}

/** A player with no seat in any game has no entry. */
export function selectGameCountByPlayerId(database: Database): Record<PlayerId, number> {
  const rows = getGameCountsQuery(database).all();
  return Object.fromEntries(rows.map(({ playerId, gameCount }) => [playerId, gameCount]));
}

export function selectGameIdsOfPlayer(database: Database, playerId: PlayerId): GameId[] {
  return getGameIdsQuery(database)
    .all({ playerId })
    .map(({ gameId }) => gameId);
}
