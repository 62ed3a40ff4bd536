import type { Game } from './game';
import { calculateTotals, type RankedPlayer, rankPlayers } from './ranking';

export interface Standing extends RankedPlayer {
  gapToLeader: number;
  lastDelta: number;
  /** Positive when the last round moved the player up. 0 until the second round. */
  rankChange: number;
}

/** Highest total first. */
export function calculateStandings({ seats, rounds }: Game): Standing[] {
  const ranking = rankPlayers(calculateTotals({ seats, rounds }));
  const previousRanking =
    rounds.length > 1
      ? rankPlayers(calculateTotals({ seats, rounds: rounds.slice(0, -1) }))
      : ranking;
  const leaderTotal = Math.max(...ranking.map(({ total }) => total));
  return ranking.map((entry) => {
    const previousRank =
      previousRanking.find(({ playerId }) => playerId === entry.playerId)?.rank ?? entry.rank;
    return {
      ...entry,
      gapToLeader: leaderTotal - entry.total,
      lastDelta: rounds.at(-1)?.deltas[entry.playerId] ?? 0,
      rankChange: previousRank - entry.rank,
    };
  });
}
