import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatisticsReport } from '@/state/statistics';

import { ContractDistributionCard } from './contract-cards';
import { LeaderboardSection } from './leaderboard-section';
import { LockedCards } from './locked-cards';
import { OverallRecords } from './overall-records';
import { StatTiles } from './stat-tiles';

export function OverallStats({ report }: { report: StatisticsReport }): ReactElement {
  const { t } = useTranslation();
  const { activity, players, overallDetails, getPlayer } = report;
  return (
    <>
      <StatTiles
        tiles={[
          {
            value: String(activity.gameCount),
            label: t('stats.games', { count: activity.gameCount }),
          },
          {
            value: String(activity.roundCount),
            label: t('stats.rounds', { count: activity.roundCount }),
          },
          { value: String(players.length), label: t('stats.players', { count: players.length }) },
        ]}
      />
      <LeaderboardSection players={players} getPlayer={getPlayer} />
      {overallDetails ? (
        <>
          <ContractDistributionCard groups={overallDetails.contractGroups} />
          <OverallRecords details={overallDetails} players={players} getPlayer={getPlayer} />
        </>
      ) : (
        <LockedCards cardNames={['distribution', 'records']} />
      )}
    </>
  );
}
