import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Section } from '@/components/section';
import { buildLeaderboard, LEADERBOARD_SORT_KEYS, type PlayerOverview } from '@/domain/statistics';
import { formatScore, NO_VALUE, useFormatters } from '@/i18n/formatters';

interface LeaderboardPositionsProps {
  overview: PlayerOverview;
  players: PlayerOverview[];
}

/** One player's rank under each sort order of the leaderboard. */
export function LeaderboardPositions({
  overview,
  players,
}: LeaderboardPositionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAverageScore } = useFormatters();
  const values = {
    winCount: t('stats.sample', {
      count: overview.winCount,
      sampleSize: overview.finishedGameCount,
    }),
    total: formatScore(overview.total),
    averageDelta: `${formatAverageScore(overview.averageDelta)} · ${t('common.roundCount', { count: overview.roundCount })}`,
  };
  return (
    <Section title={t('stats.leaderboardPositions')}>
      <RowGroup>
        {LEADERBOARD_SORT_KEYS.map((sortKey) => {
          const { rankedPlayers } = buildLeaderboard(players, sortKey);
          const rank = rankedPlayers.find(({ playerId }) => playerId === overview.playerId)?.rank;
          return (
            <FigureRow
              key={sortKey}
              title={t(`stats.sortKeys.${sortKey}`)}
              subtitle={values[sortKey]}
              figure={rank ? t('common.rank', { count: rank, ordinal: true }) : NO_VALUE}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
