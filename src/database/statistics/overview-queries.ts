import type { ActivityCounts, PlayerOverview } from '@/domain/statistics';

import {
  defineStatisticsQuery,
  HAS_PRESENT_PLAYERS,
  IS_ROUND_IN_RANGE,
  MATCHES_FILTER,
} from './statistics-query';

/** One row. */
export const selectActivityCounts = defineStatisticsQuery<ActivityCounts>(`
  SELECT count(DISTINCT game_id) AS gameCount, count(*) FILTER (WHERE kind <> 'penalty') AS roundCount
  FROM rounds WHERE ${MATCHES_FILTER}
`);

/**
 * One row per player. Round figures use the rounds in range; final scores use every round of the
 * finished games whose last round is in range. With a single max() aggregate, SQLite takes the
 * bare columns of the best game from the row that holds the maximum. CROSS JOIN fixes the join
 * order, so that rows arrive already grouped by seat and need no sort.
 */
export const selectPlayerOverviews = defineStatisticsQuery<PlayerOverview>(`
  WITH player_games AS (
    SELECT
      seats.game_id,
      seats.player_id,
      sum(delta) AS final_score,
      sum(delta) FILTER (WHERE ${IS_ROUND_IN_RANGE}) AS range_total,
      count(*) FILTER (WHERE ${IS_ROUND_IN_RANGE} AND kind <> 'penalty') AS round_count,
      max(rounds.created_at) AS last_round_time
    FROM game_players AS seats
    CROSS JOIN round_deltas ON seat_row_id = seats.row_id
    CROSS JOIN rounds ON rounds.row_id = round_row_id
    WHERE ${HAS_PRESENT_PLAYERS}
    GROUP BY seats.row_id
  ),
  results AS (
    SELECT
      player_games.*,
      games.created_at,
      status = 'finished' AND max(last_round_time) OVER game BETWEEN $startTime AND $endTime AS is_final,
      final_score = max(final_score) OVER game AS is_winner
    FROM player_games JOIN games ON games.id = game_id
    WINDOW game AS (PARTITION BY game_id)
  )
  SELECT
    player_id AS playerId,
    count(range_total) AS gameCount,
    sum(round_count) AS roundCount,
    total(range_total) AS total,
    total(range_total) / max(sum(round_count), 1) AS averageDelta,
    sum(is_final) AS finishedGameCount,
    sum(is_final AND is_winner) AS winCount,
    avg(iif(is_final, final_score, NULL)) AS averageFinalScore,
    max(iif(is_final, final_score, NULL)) AS bestFinalScore,
    game_id AS bestGameId,
    created_at AS bestGameCreatedAt
  FROM results
  GROUP BY player_id HAVING gameCount > 0 OR finishedGameCount > 0
`);
