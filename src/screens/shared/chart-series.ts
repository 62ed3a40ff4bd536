import type { TFunction } from 'i18next';

import type { ChartSeries } from '@/components/chart-geometry';
import type { Game } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import { calculateRunningTotals } from '@/domain/ranking';
import { formatScore } from '@/i18n/formatters';

/** Point 0 is the start of the game, and point `i + 1` follows `game.rounds[i]`. */
export function buildGameSeries(game: Game, getPlayer: GetPlayer): ChartSeries[] {
  const runningTotals = calculateRunningTotals(game);
  return game.seats.map(({ playerId }) => ({
    player: getPlayer(playerId),
    values: [0, ...runningTotals.map((totals) => totals[playerId] ?? 0)],
  }));
}

export function describeChart(t: TFunction, series: ChartSeries[], roundCount: number): string {
  const sentences = series.map(({ player, values }) =>
    t('summary.chart.playerRange', {
      name: player.name,
      total: formatScore(values.at(-1) ?? 0),
      lowest: formatScore(Math.min(...values)),
      highest: formatScore(Math.max(...values)),
    }),
  );
  return t('summary.chart.description', {
    rounds: t('common.roundCount', { count: roundCount }),
    players: sentences.join(' '),
  });
}
