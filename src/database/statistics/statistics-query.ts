import type { PlayerId } from '@/domain/player';
import type { StatisticsFilter } from '@/domain/statistics';

import type { Database } from '../database';
import { defineQuery } from '../prepared-query';

export type StatisticsQuery<Row> = (
  database: Database,
  filter: StatisticsFilter,
  playerId: PlayerId | null,
) => Row[];

export const IS_ROUND_IN_RANGE = 'rounds.created_at BETWEEN $startTime AND $endTime';

export const HAS_PRESENT_PLAYERS = `($presentPlayerCount = 0 OR rounds.game_id IN (
  SELECT game_id FROM game_players
  WHERE player_id IN (SELECT value FROM json_each($presentPlayerIds))
  GROUP BY game_id HAVING count(*) = $presentPlayerCount
))`;

export const MATCHES_FILTER = `${IS_ROUND_IN_RANGE} AND ${HAS_PRESENT_PLAYERS}`;

/**
 * Statistics are written in SQL because they need window functions and FILTER clauses, which
 * drizzle's builder lacks. `sqlText` is constant: every value is bound as a named parameter.
 */
export function defineStatisticsQuery<Row>(sqlText: string): StatisticsQuery<Row> {
  const getStatement = defineQuery((database) => database.$client.prepareSync(sqlText));
  return (database, filter, playerId) =>
    getStatement(database)
      .executeSync<Row>({
        $startTime: filter.startTime,
        $endTime: filter.endTime,
        $presentPlayerIds: JSON.stringify(filter.presentPlayerIds),
        $presentPlayerCount: filter.presentPlayerIds.length,
        $playerId: playerId,
      })
      .getAllSync();
}
