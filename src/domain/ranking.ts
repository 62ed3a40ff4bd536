import { sumBy } from 'es-toolkit/math';

import type { Game } from './game';
import type { PlayerId } from './player';

export interface PlayerTotal {
  playerId: PlayerId;
  total: number;
}

export interface RankedPlayer extends PlayerTotal {
  /** Ties share a rank: 1, 1, 3. */
  rank: number;
}

type ScoredGame = Pick<Game, 'seats' | 'rounds'>;

/** One entry per seat, removed players included, in seat order. */
export function calculateTotals({ seats, rounds }: ScoredGame): PlayerTotal[] {
  return seats.map(({ playerId }) => ({
    playerId,
    total: sumBy(rounds, (round) => round.deltas[playerId] ?? 0),
  }));
}

/** Element `i` holds every seat's total after `rounds[i]`. */
export function calculateRunningTotals({ seats, rounds }: ScoredGame): Record<PlayerId, number>[] {
  const runningTotals: Record<PlayerId, number>[] = [];
  for (const { deltas } of rounds) {
    const previousTotals = runningTotals.at(-1);
    runningTotals.push(
      Object.fromEntries(
        seats.map(({ playerId }) => [
          playerId,
          (previousTotals?.[playerId] ?? 0) + (deltas[playerId] ?? 0),
        ]),
      ),
    );
  }
  return runningTotals;
}

/** Entries of `sortedEntries` with equal values of `key` share a rank. */
export function assignRanks<Entry>(
  sortedEntries: Entry[],
  key: keyof Entry,
): (Entry & { rank: number })[] {
  return sortedEntries.map((entry) => ({
    ...entry,
    rank: sortedEntries.findIndex((other) => other[key] === entry[key]) + 1,
  }));
}

/** Highest total first. Tied players keep the order of `totals`. */
export function rankPlayers(totals: readonly PlayerTotal[]): RankedPlayer[] {
  const sortedTotals = [...totals].sort((first, second) => second.total - first.total);
  return assignRanks(sortedTotals, 'total');
}

/** Every player with the highest total. A game with no rounds has no leader. */
export function getLeaderIds(totals: readonly PlayerTotal[], roundCount: number): PlayerId[] {
  if (roundCount === 0) {
    return [];
  }
  return rankPlayers(totals)
    .filter(({ rank }) => rank === 1)
    .map(({ playerId }) => playerId);
}
