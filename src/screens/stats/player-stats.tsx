import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box, Text } from '@/components/primitives';
import type { GetPlayer } from '@/domain/player-lookup';
import type { PlayerOverview, PlayerStatistics } from '@/domain/statistics';
import { formatScore, NO_VALUE } from '@/i18n/formatters';

import { ContractSuccessCard, OudlerSuccessCard } from './contract-cards';
import { CumulativeScoreCard } from './cumulative-score-card';
import { LeaderboardPositions } from './leaderboard-positions';
import { LockedCards } from './locked-cards';
import { RelationSection } from './relation-section';
import { BonusSection, RoleSection, TakerSection } from './role-sections';
import { RoundRecordCard } from './round-record-card';
import { StatTiles } from './stat-tiles';

interface PlayerStatsProps {
  overview: PlayerOverview;
  players: PlayerOverview[];
  /** `null` without Premium. */
  details: PlayerStatistics | null;
  getPlayer: GetPlayer;
}

export function PlayerStats({
  overview,
  players,
  details,
  getPlayer,
}: PlayerStatsProps): ReactElement {
  const { t } = useTranslation();
  const { gameCount, winCount, averageFinalScore } = overview;
  return (
    <>
      <Box gap="xs">
        <StatTiles
          tiles={[
            { value: String(gameCount), label: t('stats.games', { count: gameCount }) },
            { value: String(winCount), label: t('stats.wins', { count: winCount }) },
            {
              value: averageFinalScore === null ? NO_VALUE : formatScore(averageFinalScore),
              label: t('stats.averageFinalScore'),
            },
          ]}
        />
        <Text variant="small" textAlign="right" paddingHorizontal="xs">
          {t('stats.finishedSample', { count: overview.finishedGameCount })}
        </Text>
      </Box>
      {details && (
        <>
          <CumulativeScoreCard
            player={getPlayer(overview.playerId)}
            overview={overview}
            points={details.cumulativeScores}
          />
          <ContractSuccessCard groups={details.contractGroups} />
          <Box flexDirection="row" gap="s">
            {details.bestRound && (
              <RoundRecordCard title={t('stats.bestRound')} record={details.bestRound} />
            )}
            {details.worstRound && (
              <RoundRecordCard title={t('stats.worstRound')} record={details.worstRound} />
            )}
          </Box>
          <TakerSection roles={details.roles} longestStreak={details.longestStreak?.length ?? 0} />
          <OudlerSuccessCard groups={details.contractGroups} />
          <RoleSection roles={details.roles} />
          <RelationSection
            title={t('stats.partners')}
            figures={details.relations.filter(({ relation }) => relation === 'partner')}
            getPlayer={getPlayer}
          />
          <RelationSection
            title={t('stats.opponents')}
            figures={details.relations.filter(({ relation }) => relation === 'opponent')}
            getPlayer={getPlayer}
          />
          <BonusSection roles={details.roles} />
        </>
      )}
      <LeaderboardPositions overview={overview} players={players} />
      {!details && <LockedCards cardNames={['progress', 'contracts', 'rivals']} />}
    </>
  );
}
