import { compact, maxBy } from 'es-toolkit/array';

import type { PlayerId } from '@/domain/player';
import type { ContractGroup, StreakRecord } from '@/domain/statistics';

import { defineStatisticsQuery, MATCHES_FILTER, type StatisticsQuery } from './statistics-query';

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

/** One character per contract, in order: "W" for won and "L" for lost. */
const selectOutcomeSequences = defineStatisticsQuery<{ playerId: PlayerId; outcomes: string }>(`
  SELECT
    taker_id AS playerId,
    group_concat(iif(point_margin >= 0, 'W', 'L'), '' ORDER BY created_at, round_index) AS outcomes
  FROM rounds WHERE point_margin IS NOT NULL AND ${IS_MATCHING_CONTRACT}
  GROUP BY taker_id
`);

/** At most one row. */
export const selectLongestStreak: StatisticsQuery<StreakRecord> = (database, filter, takerId) => {
  const streaks = selectOutcomeSequences(database, filter, takerId).flatMap(
    ({ playerId, outcomes }) =>
      compact(outcomes.split('L')).map(({ length }) => ({ playerId, length })),
  );
  return compact([maxBy(streaks, ({ length }) => length)]);
};
