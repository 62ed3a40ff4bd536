import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';

import { type Game, type GameId, getRoundRules } from '@/domain/game';
import type { Round } from '@/domain/round';

import type { Database } from './database';
import { defineQuery, getColumnPlaceholders } from './prepared-query';
import { convertRoundToRow, convertRowToRound, type DeltaEntry } from './round-row';
import { gamePlayers, roundDeltas, rounds } from './schema';

const gameFilter = eq(rounds.gameId, sql.placeholder('gameId'));
const startIndexFilter = gte(rounds.roundIndex, sql.placeholder('startIndex'));

const getRoundsQuery = defineQuery((database) => {
  // Returning the deltas as one JSON column divides the rows passed to JavaScript by six.
  const deltaEntries = database
    .select({
      json: sql`json_group_array(json_array(${gamePlayers.playerId}, ${roundDeltas.delta}) ORDER BY ${roundDeltas.dealtIndex})`,
    })
    .from(roundDeltas)
    .innerJoin(gamePlayers, eq(gamePlayers.rowId, roundDeltas.seatRowId))
    .where(eq(roundDeltas.roundRowId, rounds.rowId));
  return database
    .select({
      ...omit(getTableColumns(rounds), ['rowId', 'gameId', 'roundIndex']),
      deltaEntriesJson: sql<string>`${deltaEntries}`,
    })
    .from(rounds)
    .where(gameFilter)
    .orderBy(rounds.roundIndex)
    .prepare();
});

const getInsertRoundQuery = defineQuery((database) =>
  database
    .insert(rounds)
    .values(omit(getColumnPlaceholders(rounds), ['rowId']))
    .prepare(),
);

const getInsertDeltaQuery = defineQuery((database) => {
  const seatRowId = database
    .select({ rowId: gamePlayers.rowId })
    .from(gamePlayers)
    .where(
      and(
        eq(gamePlayers.gameId, sql.placeholder('gameId')),
        eq(gamePlayers.playerId, sql.placeholder('playerId')),
      ),
    );
  return database
    .insert(roundDeltas)
    .values({ ...getColumnPlaceholders(roundDeltas), seatRowId: sql`${seatRowId}` })
    .prepare();
});

const getDeleteRangeQuery = defineQuery((database) =>
  database
    .delete(rounds)
    .where(and(gameFilter, startIndexFilter, lt(rounds.roundIndex, sql.placeholder('endIndex'))))
    .prepare(),
);

const getShiftIndexesQuery = defineQuery((database) =>
  database
    .update(rounds)
    .set({ roundIndex: sql`${rounds.roundIndex} + ${sql.placeholder('offset')}` })
    .where(and(gameFilter, startIndexFilter))
    .prepare(),
);

export function selectRounds(database: Database, gameId: GameId): Round[] {
  return getRoundsQuery(database)
    .all({ gameId })
    .map((row) => convertRowToRound(row, JSON.parse(row.deltaEntriesJson) as DeltaEntry[]));
}

function insertRoundRows(database: Database, game: Game, round: Round, roundIndex: number): void {
  const row = convertRoundToRow(round, getRoundRules(game, round));
  const { lastInsertRowId } = getInsertRoundQuery(database).run({
    ...row,
    gameId: game.id,
    roundIndex,
  });
  round.dealtPlayerIds.forEach((playerId, dealtIndex) => {
    getInsertDeltaQuery(database).run({
      roundRowId: lastInsertRowId,
      gameId: game.id,
      dealtIndex,
      playerId,
      delta: round.deltas[playerId],
    });
  });
}

/** The lengths of the non-overlapping prefix and suffix in which both arrays hold the same objects. */
function measureUnchangedRanges(
  previous: readonly Round[],
  next: readonly Round[],
): { prefixLength: number; suffixLength: number } {
  const maxLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previous[prefixLength] === next[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength };
}

/** Rewrites only the range in which `game.rounds` differs from the stored `previousRounds`. */
export function writeChangedRounds(
  database: Database,
  previousRounds: readonly Round[],
  game: Game,
): void {
  const { prefixLength, suffixLength } = measureUnchangedRanges(previousRounds, game.rounds);
  const previousEndIndex = previousRounds.length - suffixLength;
  const offset = game.rounds.length - previousRounds.length;

  if (previousEndIndex > prefixLength) {
    getDeleteRangeQuery(database).run({
      gameId: game.id,
      startIndex: prefixLength,
      endIndex: previousEndIndex,
    });
  }
  if (suffixLength > 0 && offset !== 0) {
    getShiftIndexesQuery(database).run({ gameId: game.id, startIndex: previousEndIndex, offset });
  }
  game.rounds.slice(prefixLength, game.rounds.length - suffixLength).forEach((round, index) => {
    insertRoundRows(database, game, round, prefixLength + index);
  });
}
