import type { GameLengthRecord, RoundRecord } from '@/domain/statistics';

import { defineStatisticsQuery, MATCHES_FILTER, type StatisticsQuery } from './statistics-query';

/** At most one row. The earliest round wins a tie. The subquery can use the index on delta. */
function defineRoundRecordQuery(
  playerCondition: string,
  deltaOrder: 'ASC' | 'DESC',
): StatisticsQuery<RoundRecord> {
  return defineStatisticsQuery(`
    WITH candidates AS NOT MATERIALIZED (
      SELECT rounds.*, player_id, delta, dealt_index
      FROM round_deltas
      JOIN game_players AS seats ON seats.row_id = seat_row_id
      JOIN rounds ON rounds.row_id = round_row_id
      WHERE ${playerCondition} AND contract IS NOT NULL AND ${MATCHES_FILTER}
    )
    SELECT player_id AS playerId, game_id AS gameId, id AS roundId, contract, delta, created_at AS createdAt,
      iif(player_id <> taker_id AND player_id IS NOT partner_id, 'defense', 'attack') AS side
    FROM candidates
    WHERE delta = (SELECT delta FROM candidates ORDER BY delta ${deltaOrder} LIMIT 1)
    ORDER BY created_at, round_index, dealt_index LIMIT 1
  `);
}

export const selectBestRoundOfPlayer = defineRoundRecordQuery('player_id = $playerId', 'DESC');
export const selectWorstRoundOfPlayer = defineRoundRecordQuery('player_id = $playerId', 'ASC');
export const selectBestRound = defineRoundRecordQuery('TRUE', 'DESC');
export const selectWorstRound = defineRoundRecordQuery('TRUE', 'ASC');

/** At most one row. */
export const selectLongestGame = defineStatisticsQuery<GameLengthRecord>(`
  SELECT game_id AS gameId, min(created_at) AS createdAt, count(*) AS roundCount
  FROM rounds WHERE kind <> 'penalty' AND ${MATCHES_FILTER}
  GROUP BY game_id
  ORDER BY roundCount DESC, createdAt LIMIT 1
`);
