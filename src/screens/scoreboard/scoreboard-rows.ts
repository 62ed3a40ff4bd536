import { endOfDay } from 'date-fns/endOfDay';

import type { Game } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { calculateRunningTotals, calculateTotals } from '@/domain/ranking';
import type { Round } from '@/domain/round';
import type { Settings } from '@/domain/settings';

export type RowScores = Record<PlayerId, number>;

export type ScoreboardRow =
  | { kind: 'round'; key: string; round: Round; roundNumber: number; scores: RowScores }
  | { kind: 'subtotal'; key: string; timestamp: number; scores: RowScores };

function splitRoundsByDay(rounds: Round[]): { endTimestamp: number; rounds: Round[] }[] {
  const days: { endTimestamp: number; rounds: Round[] }[] = [];
  for (const round of rounds) {
    const lastDay = days.at(-1);
    if (lastDay && round.createdAt <= lastDay.endTimestamp) {
      lastDay.rounds.push(round);
    } else {
      days.push({ endTimestamp: endOfDay(round.createdAt).getTime(), rounds: [round] });
    }
  }
  return days;
}

/** One row per round, oldest first. A game of several days has a subtotal after each day. */
export function buildScoreboardRows(game: Game, mode: Settings['scoreboardMode']): ScoreboardRow[] {
  const runningTotals = mode === 'runningTotals' ? calculateRunningTotals(game) : [];
  const days = splitRoundsByDay(game.rounds);
  const rows: ScoreboardRow[] = [];
  let roundIndex = 0;
  for (const { endTimestamp, rounds } of days) {
    for (const round of rounds) {
      const scores = runningTotals[roundIndex] ?? round.deltas;
      roundIndex += 1;
      rows.push({ kind: 'round', key: round.id, round, roundNumber: roundIndex, scores });
    }
    if (days.length > 1) {
      const totals = calculateTotals({ seats: game.seats, rounds });
      const scores = Object.fromEntries(totals.map(({ playerId, total }) => [playerId, total]));
      rows.push({ kind: 'subtotal', key: String(endTimestamp), timestamp: endTimestamp, scores });
    }
  }
  return rows;
}
