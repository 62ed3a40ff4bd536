import type { Database } from '@/database/database';
import { selectContractGroups, selectLongestStreak } from '@/database/statistics/contract-queries';
import {
  selectActivityCounts,
  selectPlayerOverviews,
} from '@/database/statistics/overview-queries';
import {
  selectCumulativeScores,
  selectRelationFigures,
  selectRoleFigures,
} from '@/database/statistics/player-queries';
import {
  selectBestRound,
  selectBestRoundOfPlayer,
  selectLongestGame,
  selectWorstRound,
  selectWorstRoundOfPlayer,
} from '@/database/statistics/record-queries';
import type { StatisticsQuery } from '@/database/statistics/statistics-query';
import { yieldToEventLoop } from '@/domain/batching';
import type { PlayerId } from '@/domain/player';
import type {
  ActivityCounts,
  OverallStatistics,
  PlayerOverview,
  PlayerStatistics,
  StatisticsFilter,
} from '@/domain/statistics';

interface StatisticsRequest {
  filter: StatisticsFilter;
  playerId: PlayerId | null;
  includesDetails: boolean;
}

export interface Statistics {
  activity: ActivityCounts;
  players: PlayerOverview[];
  /** Present for one player, with `includesDetails`. */
  playerDetails: PlayerStatistics | null;
  /** Present for all players, with `includesDetails`. */
  overallDetails: OverallStatistics | null;
}

interface QueryRunner {
  selectRows: <Row>(query: StatisticsQuery<Row>) => Promise<Row[]>;
  selectRow: <Row>(query: StatisticsQuery<Row>) => Promise<Row | null>;
}

function createQueryRunner(
  database: Database,
  { filter, playerId }: StatisticsRequest,
  signal?: AbortSignal,
): QueryRunner {
  const selectRows: QueryRunner['selectRows'] = async (query) => {
    await yieldToEventLoop();
    return signal?.aborted ? [] : query(database, filter, playerId);
  };
  return { selectRows, selectRow: async (query) => (await selectRows(query))[0] ?? null };
}

async function loadPlayerDetails({
  selectRows,
  selectRow,
}: QueryRunner): Promise<PlayerStatistics> {
  return {
    cumulativeScores: await selectRows(selectCumulativeScores),
    contractGroups: await selectRows(selectContractGroups),
    roles: await selectRows(selectRoleFigures),
    relations: await selectRows(selectRelationFigures),
    longestStreak: await selectRow(selectLongestStreak),
    bestRound: await selectRow(selectBestRoundOfPlayer),
    worstRound: await selectRow(selectWorstRoundOfPlayer),
  };
}

async function loadOverallDetails({
  selectRows,
  selectRow,
}: QueryRunner): Promise<OverallStatistics> {
  return {
    contractGroups: await selectRows(selectContractGroups),
    longestStreak: await selectRow(selectLongestStreak),
    bestRound: await selectRow(selectBestRound),
    worstRound: await selectRow(selectWorstRound),
    longestGame: await selectRow(selectLongestGame),
  };
}

/** Yields before each query. Once `signal` is aborted, the result is incomplete and must be dropped. */
export async function loadStatistics(
  database: Database,
  request: StatisticsRequest,
  signal?: AbortSignal,
): Promise<Statistics> {
  const runner = createQueryRunner(database, request, signal);
  const { includesDetails, playerId } = request;
  return {
    activity: (await runner.selectRow(selectActivityCounts)) ?? { gameCount: 0, roundCount: 0 },
    players: await runner.selectRows(selectPlayerOverviews),
    playerDetails: includesDetails && playerId !== null ? await loadPlayerDetails(runner) : null,
    overallDetails: includesDetails && playerId === null ? await loadOverallDetails(runner) : null,
  };
}
