import { orderBy, partition } from 'es-toolkit/array';

import type { DateRange } from './date-range';
import type { GameId } from './game';
import type { PlayerId } from './player';
import { assignRanks } from './ranking';
import type { Contract, OudlerCount, RoundId, Side } from './round';

// docs/rules.md defines each figure.

export interface StatisticsFilter extends DateRange {
  /** Only games that seat all of these players count. */
  presentPlayerIds: PlayerId[];
}

export interface ActivityCounts {
  gameCount: number;
  roundCount: number;
}

export interface PlayerOverview extends ActivityCounts {
  playerId: PlayerId;
  total: number;
  averageDelta: number;
  finishedGameCount: number;
  winCount: number;
  averageFinalScore: number | null;
  /** `null` without a finished game; the two fields below are then meaningless. */
  bestFinalScore: number | null;
  bestGameId: GameId;
  bestGameCreatedAt: number;
}

interface SuccessCounts {
  wonCount: number;
  /** Contracts whose outcome is known, which an imported one's may not be. */
  decidedCount: number;
}

export interface ContractGroup extends SuccessCounts {
  contract: Contract | null;
  oudlers: OudlerCount | null;
  takenCount: number;
}

export const ROLES = ['taker', 'partner', 'defender'] as const;

export interface RoleFigures {
  /** `passed` is an all-passed round. */
  role: (typeof ROLES)[number] | 'passed';
  roundCount: number;
  averageDelta: number;
  averageTakerPoints: number | null;
  petitCount: number;
  poigneeCount: number;
  chelemCount: number;
}

export interface RelationFigures extends SuccessCounts {
  playerId: PlayerId;
  relation: 'partner' | 'opponent';
  /** The subject's own deltas over the shared rounds. */
  total: number;
}

export interface RoundRecord {
  playerId: PlayerId;
  gameId: GameId;
  roundId: RoundId;
  contract: Contract;
  side: Side;
  delta: number;
  createdAt: number;
}

interface RoundRecords {
  bestRound: RoundRecord | null;
  worstRound: RoundRecord | null;
}

export interface StreakRecord {
  playerId: PlayerId;
  length: number;
}

export interface GameLengthRecord {
  gameId: GameId;
  createdAt: number;
  roundCount: number;
}

export interface CumulativePoint {
  total: number;
  createdAt: number;
}

export interface PlayerStatistics extends RoundRecords {
  cumulativeScores: CumulativePoint[];
  contractGroups: ContractGroup[];
  roles: RoleFigures[];
  relations: RelationFigures[];
  longestStreak: StreakRecord | null;
}

export interface OverallStatistics extends RoundRecords {
  contractGroups: ContractGroup[];
  longestStreak: StreakRecord | null;
  longestGame: GameLengthRecord | null;
}

export const LEADERBOARD_SORT_KEYS = ['winCount', 'total', 'averageDelta'] as const;
export type LeaderboardSortKey = (typeof LEADERBOARD_SORT_KEYS)[number];

export const MIN_RANKED_ROUND_COUNT = 10;

interface Leaderboard {
  /** Equal values of the sort key share a rank. */
  rankedPlayers: (PlayerOverview & { rank: number })[];
  unrankedPlayers: PlayerOverview[];
}

export function buildLeaderboard(
  players: PlayerOverview[],
  sortKey: LeaderboardSortKey,
): Leaderboard {
  const sortedPlayers = orderBy(players, [sortKey, 'total'], ['desc']);
  const [rankablePlayers, unrankedPlayers] = partition(
    sortedPlayers,
    ({ roundCount }) => roundCount >= MIN_RANKED_ROUND_COUNT,
  );
  return { rankedPlayers: assignRanks(rankablePlayers, sortKey), unrankedPlayers };
}
