import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/chart-card';
import type { Game } from '@/domain/game';
import type { GetPlayer } from '@/domain/player-lookup';
import { countPlayedRounds, getRoundNumber } from '@/domain/round-numbering';
import { getRoundTitle } from '@/i18n/descriptions';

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
  const getPointLabel = (pointIndex: number): string => {
    const roundIndex = pointIndex - 1;
    const round = game.rounds[roundIndex];
    return round
      ? getRoundTitle(t, round, getRoundNumber(game.rounds, roundIndex))
      : t('summary.chart.start');
  };
  return (
    <ChartCard
      title={t('summary.chart.title')}
      description={describeChart(t, series, countPlayedRounds(game.rounds))}
      series={series}
      minHeight={190}
      getPointLabel={getPointLabel}
    />
  );
}
