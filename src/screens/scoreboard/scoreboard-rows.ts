import { addDays } from 'date-fns/addDays';

import type { Game } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { getPlayingDayStart } from '@/domain/playing-day';
import { calculateRunningTotals, calculateTotals } from '@/domain/ranking';
import type { Round } from '@/domain/round';
import { numberRounds } from '@/domain/round-numbering';
import type { Settings } from '@/domain/settings';

export type RowScores = Record<PlayerId, number>;

interface RoundRowData {
  kind: 'round';
  key: string;
  round: Round;
  roundNumber: number;
  scores: RowScores;
}

export type ScoreboardRow =
  RoundRowData | { kind: 'subtotal'; key: string; timestamp: number; scores: RowScores };

interface PlayingDay {
  startTime: number;
  /** Exclusive. */
  endTime: number;
  rows: RoundRowData[];
}

function splitRowsByDay(rows: RoundRowData[]): PlayingDay[] {
  const days: PlayingDay[] = [];
  for (const row of rows) {
    const lastDay = days.at(-1);
    if (lastDay && row.round.createdAt < lastDay.endTime) {
      lastDay.rows.push(row);
    } else {
      const startTime = getPlayingDayStart(row.round.createdAt);
      days.push({ startTime, endTime: addDays(startTime, 1).getTime(), rows: [row] });
    }
  }
  return days;
}

function buildSubtotalRow({ seats }: Game, { startTime, rows }: PlayingDay): ScoreboardRow {
  const totals = calculateTotals({ seats, rounds: rows.map(({ round }) => round) });
  const scores = Object.fromEntries(totals.map(({ playerId, total }) => [playerId, total]));
  return { kind: 'subtotal', key: String(startTime), timestamp: startTime, scores };
}

/** One row per round, oldest first. A game of several playing days has a subtotal after each. */
export function buildScoreboardRows(game: Game, mode: Settings['scoreboardMode']): ScoreboardRow[] {
  const runningTotals = mode === 'runningTotals' ? calculateRunningTotals(game) : [];
  const rows = numberRounds(game.rounds).map(({ round, roundNumber }, roundIndex): RoundRowData => {
    const scores = runningTotals[roundIndex] ?? round.deltas;
    return { kind: 'round', key: round.id, round, roundNumber, scores };
  });
  const days = splitRowsByDay(rows);
  return days.length > 1 ? days.flatMap((day) => [...day.rows, buildSubtotalRow(game, day)]) : rows;
}
