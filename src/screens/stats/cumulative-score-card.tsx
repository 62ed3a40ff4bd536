import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/chart-card';
import { ScoreText } from '@/components/score-text';
import type { PlayerWithInitials } from '@/domain/player-initials';
import type { CumulativePoint, PlayerOverview } from '@/domain/statistics';
import { useFormatters } from '@/i18n/formatters';

import { describeChart } from '../shared/chart-series';

interface CumulativeScoreCardProps {
  player: PlayerWithInitials;
  overview: PlayerOverview;
  points: CumulativePoint[];
}

export function CumulativeScoreCard({
  player,
  overview,
  points,
}: CumulativeScoreCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (points.length === 0) {
    return null;
  }
  const series = [{ player, values: [0, ...points.map(({ total }) => total)] }];
  const getPointLabel = (pointIndex: number): string => {
    const point = points[pointIndex - 1];
    return point ? formatDate(point.createdAt, 'shortDate') : t('summary.chart.start');
  };
  return (
    <ChartCard
      title={t('stats.cumulativeScore')}
      caption={<ScoreText score={overview.total} fontSize={14} />}
      description={describeChart(t, series, overview.roundCount)}
      series={series}
      minHeight={130}
      getPointLabel={getPointLabel}
    />
  );
}
