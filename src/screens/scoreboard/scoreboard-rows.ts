import { addDays } from 'date-fns/addDays';

import type { Game } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { getPlayingDayStart } from '@/domain/playing-day';
import { calculateRunningTotals, calculateTotals } from '@/domain/ranking';
import type { Round } from '@/domain/round';
import type { Settings } from '@/domain/settings';

export type RowScores = Record<PlayerId, number>;

export type ScoreboardRow =
  | { kind: 'round'; key: string; round: Round; roundNumber: number; scores: RowScores }
  | { kind: 'subtotal'; key: string; timestamp: number; scores: RowScores };

interface PlayingDay {
  startTime: number;
  /** Exclusive. */
  endTime: number;
  rounds: Round[];
}

function splitRoundsByDay(rounds: Round[]): PlayingDay[] {
  const days: PlayingDay[] = [];
  for (const round of rounds) {
    const lastDay = days.at(-1);
    if (lastDay && round.createdAt < lastDay.endTime) {
      lastDay.rounds.push(round);
    } else {
      const startTime = getPlayingDayStart(round.createdAt);
      days.push({ startTime, endTime: addDays(startTime, 1).getTime(), rounds: [round] });
    }
  }
  return days;
}

/** One row per round, oldest first. A game of several playing days has a subtotal after each. */
export function buildScoreboardRows(game: Game, mode: Settings['scoreboardMode']): ScoreboardRow[] {
  const runningTotals = mode === 'runningTotals' ? calculateRunningTotals(game) : [];
  const days = splitRoundsByDay(game.rounds);
  const rows: ScoreboardRow[] = [];
  let roundIndex = 0;
  for (const { startTime, rounds } of days) {
    for (const round of rounds) {
      const scores = runningTotals[roundIndex] ?? round.deltas;
      roundIndex += 1;
      rows.push({ kind: 'round', key: round.id, round, roundNumber: roundIndex, scores });
    }
    if (days.length > 1) {
      const totals = calculateTotals({ seats: game.seats, rounds });
      const scores = Object.fromEntries(totals.map(({ playerId, total }) => [playerId, total]));
      rows.push({ kind: 'subtotal', key: String(startTime), timestamp: startTime, scores });
    }
  }
  return rows;
}
