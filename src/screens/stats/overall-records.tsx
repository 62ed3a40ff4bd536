import { maxBy } from 'es-toolkit/array';
import { useSetAtom } from 'jotai';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Section } from '@/components/section';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { PlayerId } from '@/domain/player';
import type { GetPlayer } from '@/domain/player-lookup';
import type { OverallStatistics, PlayerOverview } from '@/domain/statistics';
import { useFormatters } from '@/i18n/formatters';
import { statisticsSelectionAtom } from '@/state/statistics';

const ROUND_RECORDS = [
  { key: 'bestRound', icon: TrendingUp },
  { key: 'worstRound', icon: TrendingDown },
] as const;

interface OverallRecordsProps {
  details: OverallStatistics;
  players: PlayerOverview[];
  getPlayer: GetPlayer;
}

export function OverallRecords({ details, players, getPlayer }: OverallRecordsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { navigateToRoute } = useScreenNavigation();
  const updateSelection = useSetAtom(statisticsSelectionAtom);
  const { longestStreak, longestGame } = details;
  const bestPlayer = maxBy(players, ({ bestFinalScore }) => bestFinalScore ?? -Infinity);
  const describeHolder = (playerId: PlayerId, createdAt: number): string =>
    `${getPlayer(playerId).name} · ${formatDate(createdAt, 'shortDate')}`;
  return (
    <Section title={t('stats.records')}>
      <RowGroup>
        {bestPlayer && bestPlayer.bestFinalScore !== null && (
          <FigureRow
            title={t('stats.bestGame')}
            subtitle={describeHolder(bestPlayer.playerId, bestPlayer.bestGameCreatedAt)}
            icon={Trophy}
            figure={{ score: bestPlayer.bestFinalScore }}
            onPress={() => navigateToRoute(`/game/${bestPlayer.bestGameId}`)}
          />
        )}
        {ROUND_RECORDS.map(({ key, icon }) => {
          const record = details[key];
          return (
            record && (
              <FigureRow
                key={key}
                title={t(`stats.${key}`)}
                subtitle={describeHolder(record.playerId, record.createdAt)}
                icon={icon}
                figure={{ score: record.delta }}
                onPress={() => navigateToRoute(`/game/${record.gameId}?roundId=${record.roundId}`)}
              />
            )
          );
        })}
        {longestStreak && (
          <FigureRow
            title={t('stats.longestStreak')}
            subtitle={getPlayer(longestStreak.playerId).name}
            icon={Flame}
            figure={String(longestStreak.length)}
            onPress={() => updateSelection({ playerId: longestStreak.playerId })}
          />
        )}
        {longestGame && (
          <FigureRow
            title={t('stats.longestGame')}
            subtitle={formatDate(longestGame.createdAt, 'shortDate')}
            icon={Hourglass}
            figure={String(longestGame.roundCount)}
            onPress={() => navigateToRoute(`/game/${longestGame.gameId}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
