import { eq, ne, or, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit/array';

import type { Game, GameId } from '@/domain/game';

import { catchDamagedGame } from './damaged-game';
import type { Database } from './database';
import { selectGame } from './game-queries';
import { defineQuery, isInJsonArray } from './prepared-query';
import { gamePlayers, games, roundDeltas, rounds } from './schema';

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

const getSimilarIdsQuery = defineQuery((database) => {
  const isKnownScore = isInJsonArray(
    sql`(${gamePlayers.playerId} || ':' || ${roundDeltas.delta})`,
    'scoreKeys',
  );
  return database
    .selectDistinct({ id: gamePlayers.gameId })
    .from(roundDeltas)
    .innerJoin(gamePlayers, eq(gamePlayers.rowId, roundDeltas.seatRowId))
    .where(ne(roundDeltas.delta, 0))
    .groupBy(roundDeltas.roundRowId)
    .having(sql`min(${isKnownScore})`)
    .prepare();
});

const getCsvIdsQuery = defineQuery((database) =>
  database
    .selectDistinct({ id: rounds.gameId })
    .from(rounds)
    .where(eq(rounds.kind, 'imported'))
    .prepare(),
);

/** Omits a damaged game, so that an import or a restore adds a readable copy beside it. */
function selectGames(database: Database, rows: { id: GameId }[]): Game[] {
  const results = rows.map(({ id }) => catchDamagedGame(() => selectGame(database, id)));
  return compact(results.map((result) => result.ok && result.value));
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

/** The games with a round whose non-zero deltas all occur, for the same players, in `game`. */
export function selectGamesWithSimilarRound(database: Database, game: Game): Game[] {
  const scoreKeys = game.rounds.flatMap(({ deltas }) =>
    Object.entries(deltas).map((entry) => entry.join(':')),
  );
  return selectGames(
    database,
    getSimilarIdsQuery(database).all({ scoreKeys: JSON.stringify(uniq(scoreKeys)) }),
  );
}

/** The games that have a round imported from a CSV. */
export function selectCsvGames(database: Database): Game[] {
  return selectGames(database, getCsvIdsQuery(database).all());
}
