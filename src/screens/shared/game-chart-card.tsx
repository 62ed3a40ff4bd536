import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/chart-card';
import type { Game } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';

import { buildGameSeries, describeChart } from './chart-series';

export function GameChartCard({
  game,
  getPlayer,
}: {
  game: Game;
  getPlayer: GetPlayer;
}): ReactElement {
  const { t } = useTranslation();
  const series = buildGameSeries(game, getPlayer);
  return (
    <ChartCard
      title={t('summary.chart.title')}
      description={describeChart(t, series, game.rounds.length)}
      series={series}
      minHeight={190}
      getPointLabel={(roundNumber) =>
        roundNumber === 0 ? t('summary.chart.start') : t('common.roundNumber', { roundNumber })
      }
    />
  );
}
