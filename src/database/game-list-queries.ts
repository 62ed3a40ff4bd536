import { and, desc, eq, exists, ne, or, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import type { Game } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import type { PlayerTotal } from '@/domain/ranking';
import type { Seat } from '@/domain/seating';

import type { Database } from './database';
import { defineQuery, isInJsonArray } from './prepared-query';
import { gamePlayers, games, roundDeltas, rounds } from './schema';

export interface GameListItem extends Pick<Game, 'id' | 'title' | 'status' | 'createdAt'> {
  /** Excludes penalties. */
  roundCount: number;
  penaltyCount: number;
  seats: (Seat & PlayerTotal)[];
}

interface GameListFilter {
  /** Matches a game whose title contains it. An empty string matches every game. */
  titleSearchKey: string;
  /** Also matches a game that seats one of these players. */
  playerIds: PlayerId[];
  limit: number;
}

const getPageQuery = defineQuery((database) => {
  const isRoundOfGame = eq(rounds.gameId, games.id);
  const matchingSeats = database
    .select({ playerId: gamePlayers.playerId })
    .from(gamePlayers)
    .where(and(eq(gamePlayers.gameId, games.id), isInJsonArray(gamePlayers.playerId, 'playerIds')));
  return database
    .select({
      id: games.id,
      title: games.title,
      status: games.status,
      createdAt: games.createdAt,
      roundCount: database.$count(rounds, and(isRoundOfGame, ne(rounds.kind, 'penalty'))),
      penaltyCount: database.$count(rounds, and(isRoundOfGame, eq(rounds.kind, 'penalty'))),
    })
    .from(games)
    .where(
      or(
        sql`instr(${games.titleSearchKey}, ${sql.placeholder('titleSearchKey')}) > 0`,
        exists(matchingSeats),
      ),
    )
    .orderBy(desc(games.createdAt), desc(games.id))
    .limit(sql.placeholder('limit'))
    .prepare();
});

const getSeatsQuery = defineQuery((database) =>
  database
    .select({
      gameId: gamePlayers.gameId,
      seat: {
        playerId: gamePlayers.playerId,
        state: gamePlayers.state,
        total: sql<number>`total(${roundDeltas.delta})`,
      },
    })
    .from(gamePlayers)
    .leftJoin(roundDeltas, eq(roundDeltas.seatRowId, gamePlayers.rowId))
    .where(isInJsonArray(gamePlayers.gameId, 'gameIds'))
    .groupBy(gamePlayers.gameId, gamePlayers.playerId)
    .orderBy(gamePlayers.seatIndex)
    .prepare(),
);

/** The newest `filter.limit` matching games. Loads no round into JavaScript. */
export function selectGameList(database: Database, filter: GameListFilter): GameListItem[] {
  const gameRows = getPageQuery(database).all({
    ...filter,
    playerIds: JSON.stringify(filter.playerIds),
  });
  const gameIds = JSON.stringify(gameRows.map(({ id }) => id));
  const seatsByGameId = groupBy(getSeatsQuery(database).all({ gameIds }), (row) => row.gameId);
  return gameRows.map((game) => ({
    ...game,
    seats: (seatsByGameId[game.id] ?? []).map(({ seat }) => seat),
  }));
}
