import { compact } from 'es-toolkit/array';
import { atom, useAtom, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Box, Text } from '@/components/primitives';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import type { GetPlayer } from '@/domain/player-lookup';
import {
  buildLeaderboard,
  LEADERBOARD_SORT_KEYS,
  type LeaderboardSortKey,
  MIN_RANKED_ROUND_COUNT,
  type PlayerOverview,
} from '@/domain/statistics';
import { useFormatters } from '@/i18n/formatters';
import { statisticsSelectionAtom } from '@/state/statistics';

/** An atom, because the section unmounts whenever the statistics reload. */
const sortKeyAtom = atom<LeaderboardSortKey>('winCount');

export function LeaderboardSection({
  players,
  getPlayer,
}: {
  players: PlayerOverview[];
  getPlayer: GetPlayer;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAverageScore } = useFormatters();
  const updateSelection = useSetAtom(statisticsSelectionAtom);
  const [sortKey, setSortKey] = useAtom(sortKeyAtom);
  const { rankedPlayers, unrankedPlayers } = buildLeaderboard(players, sortKey);

  const renderRow = ({
    playerId,
    rank,
    gameCount,
    roundCount,
    winCount,
    total,
    averageDelta,
  }: PlayerOverview & { rank?: number }): ReactElement => {
    const player = getPlayer(playerId);
    const figures = {
      winCount: String(winCount),
      total: { score: total },
      averageDelta: formatAverageScore(averageDelta),
    };
    return (
      <FigureRow
        key={playerId}
        title={player.name}
        subtitle={`${t('common.gameCount', { count: gameCount })} · ${t('common.roundCount', { count: roundCount })}`}
        leading={
          <>
            {rank !== undefined && (
              <Box minWidth={16} alignItems="center">
                <Text variant="sectionLabel">{rank}</Text>
              </Box>
            )}
            <Avatar
              player={player}
              isLeader={rank === 1 && (sortKey !== 'winCount' || winCount > 0)}
            />
          </>
        }
        figure={figures[sortKey]}
        accessibilityHint={compact([
          t(`stats.sortKeys.${sortKey}`),
          rank && t('common.rank', { count: rank, ordinal: true }),
        ]).join(', ')}
        hasStrongTitle
        onPress={() => updateSelection({ playerId })}
      />
    );
  };

  return (
    <Section title={t('stats.leaderboard')}>
      <SegmentedControl
        label={t('stats.leaderboard')}
        segments={LEADERBOARD_SORT_KEYS.map((value) => ({
          value,
          label: t(`stats.sortKeys.${value}`),
        }))}
        value={sortKey}
        onChange={setSortKey}
      />
      {rankedPlayers.length > 0 && <RowGroup>{rankedPlayers.map(renderRow)}</RowGroup>}
      {unrankedPlayers.length > 0 && (
        <Section title={t('stats.fewRounds', { count: MIN_RANKED_ROUND_COUNT })}>
          <RowGroup>{unrankedPlayers.map(renderRow)}</RowGroup>
        </Section>
      )}
    </Section>
  );
}
