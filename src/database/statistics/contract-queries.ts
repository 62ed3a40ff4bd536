import type { ContractGroup, StreakRecord } from '@/domain/statistics';

import { defineStatisticsQuery, MATCHES_FILTER } from './statistics-query';

/** Contracts taken by `$playerId`, or by anyone when it is NULL. */
const IS_MATCHING_CONTRACT = `taker_id = coalesce($playerId, taker_id) AND ${MATCHES_FILTER}`;

export const selectContractGroups = defineStatisticsQuery<ContractGroup>(`
  SELECT
    contract,
    oudlers,
    count(*) AS takenCount,
    count(point_margin) AS decidedCount,
    count(*) FILTER (WHERE point_margin >= 0) AS wonCount
  FROM rounds WHERE ${IS_MATCHING_CONTRACT}
  GROUP BY contract, oudlers
`);

/** At most one row. The won contracts of one run follow the same number of lost contracts. */
export const selectLongestStreak = defineStatisticsQuery<StreakRecord>(`
  WITH outcomes AS (
    SELECT
      taker_id,
      point_margin >= 0 AS is_won,
      sum(point_margin < 0) OVER (
        PARTITION BY taker_id ORDER BY created_at, game_id, round_index
        ROWS UNBOUNDED PRECEDING
      ) AS lost_count
    FROM rounds
    WHERE point_margin IS NOT NULL AND ${IS_MATCHING_CONTRACT}
  )
  SELECT taker_id AS playerId, count(*) AS length
  FROM outcomes WHERE is_won
  GROUP BY taker_id, lost_count
  ORDER BY length DESC LIMIT 1
`);
