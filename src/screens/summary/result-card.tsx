import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateChartGeometry } from '@/components/chart-geometry';
import { FeltBackground } from '@/components/felt-background';
import { LineChart } from '@/components/line-chart';
import { OudlerFan } from '@/components/oudler-fan';
import { Box, Text } from '@/components/primitives';
import type { Game } from '@/domain/game';
import { calculateTotals, rankPlayers } from '@/domain/ranking';
import { describeRoundCount } from '@/i18n/descriptions';
import { useFormatters } from '@/i18n/formatters';
import { SPACING } from '@/theme/theme';

import { buildGameSeries } from '../shared/chart-series';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { Podium, PODIUM_SIZE } from './podium';
import { RankingList } from './ranking-list';

/** The content of the shared image. */
export function ResultCard({ game, width }: { game: Game; width: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getPlayer = usePlayerLookup(game.seats);
  const ranking = rankPlayers(calculateTotals(game));
  const chartGeometry = calculateChartGeometry(
    buildGameSeries(game, getPlayer),
    width - 2 * SPACING.m,
    140,
  );
  return (
    <Box width={width} backgroundColor="background">
      <Box backgroundColor="header">
        <FeltBackground />
        <Box flexDirection="row" alignItems="center" gap="s" padding="l" paddingBottom="s">
          <Box flex={1} gap="xxs">
            <Text
              variant="title"
              fontSize={game.title === null ? 28 : 21}
              color="onHeader"
              allowFontScaling={false}
            >
              {game.title ?? t('home.title')}
            </Text>
            <Text variant="sectionLabel" color="highlight" allowFontScaling={false}>
              {formatDate(game.createdAt, 'fullDate')} · {describeRoundCount(t, game)}
            </Text>
          </Box>
          <OudlerFan width={78} />
        </Box>
        <Podium ranking={ranking} getPlayer={getPlayer} isImage />
      </Box>
      <Box padding="m" gap="m">
        <RankingList ranking={ranking.slice(PODIUM_SIZE)} getPlayer={getPlayer} isImage />
        <LineChart geometry={chartGeometry} />
      </Box>
    </Box>
  );
}
