import { count, eq, or, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';

import type { Game, GameId } from '@/domain/game';
import type { PlayerId } from '@/domain/player';

import type { Database } from './database';
import { selectGame } from './game-queries';
import { defineQuery, isInJsonArray } from './prepared-query';
import { gamePlayers, games } from './schema';

const getAllIdsQuery = defineQuery((database) =>
  database.select({ id: games.id }).from(games).orderBy(games.createdAt, games.id).prepare(),
);

const getCopyIdsQuery = defineQuery((database) => {
  const originalId = sql.placeholder('originalId');
  return database
    .select({ id: games.id })
    .from(games)
    .where(or(eq(games.id, originalId), eq(games.sourceGameId, originalId)))
    .prepare();
});

const getIdsByPlayersQuery = defineQuery((database) => {
  const playerCount = sql.placeholder('playerCount');
  return database
    .select({ id: gamePlayers.gameId })
    .from(gamePlayers)
    .groupBy(gamePlayers.gameId)
    .having(
      sql`sum(${isInJsonArray(gamePlayers.playerId, 'playerIds')}) IN (${count()}, ${playerCount})`,
    )
    .prepare();
});

function selectGames(database: Database, rows: { id: GameId }[]): Game[] {
  return compact(rows.map(({ id }) => selectGame(database, id)));
}

/** Oldest first. */
export function selectAllGameIds(database: Database): GameId[] {
  return getAllIdsQuery(database)
    .all()
    .map(({ id }) => id);
}

/** The game `originalId` and every game imported from it. */
export function selectGameCopies(database: Database, originalId: GameId): Game[] {
  return selectGames(database, getCopyIdsQuery(database).all({ originalId }));
}

/** The games whose players are a subset or a superset of `playerIds`. */
export function selectGamesWithPlayers(database: Database, playerIds: PlayerId[]): Game[] {
  return selectGames(
    database,
    getIdsByPlayersQuery(database).all({
      playerIds: JSON.stringify(playerIds),
      playerCount: playerIds.length,
    }),
  );
}
