import { isEqual } from 'es-toolkit/predicate';
import { useAtom } from 'jotai';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { DEFAULT_STATISTICS_SELECTION, statisticsSelectionAtom } from '@/state/statistics';

import { OverallStats } from './overall-stats';
import { PlayerStats } from './player-stats';
import { StatsHeader } from './stats-header';
import { useStatistics } from './use-statistics';

function NoStatistics(): ReactElement {
  const { t } = useTranslation();
  const [selection, updateSelection] = useAtom(statisticsSelectionAtom);
  if (isEqual({ ...selection, playerId: null }, DEFAULT_STATISTICS_SELECTION)) {
    return (
      <EmptyState
        icon={ChartLine}
        title={t('stats.emptyTitle')}
        message={t('stats.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarX}
      title={t('stats.noMatchTitle')}
      message={t('stats.noMatchMessage')}
    >
      <Button
        label={t('stats.clearFilters')}
        variant="secondary"
        onPress={() =>
          updateSelection({ ...DEFAULT_STATISTICS_SELECTION, playerId: selection.playerId })
        }
      />
    </EmptyState>
  );
}

function StatsContent(): ReactElement {
  const { t } = useTranslation();
  const report = useStatistics();
  if (!report) {
    return <LoadingState message={t('stats.loading')} />;
  }
  const { playerId, players, playerDetails, getPlayer } = report;
  if (playerId === null) {
    return players.length > 0 ? <OverallStats report={report} /> : <NoStatistics />;
  }
  const overview = players.find((player) => player.playerId === playerId);
  return overview ? (
    <PlayerStats
      overview={overview}
      players={players}
      details={playerDetails}
      getPlayer={getPlayer}
    />
  ) : (
    <NoStatistics />
  );
}

export function StatsScreen(): ReactElement {
  return (
    <Screen>
      <StatsHeader />
      <ScrollContent>
        <StatsContent />
      </ScrollContent>
    </Screen>
  );
}
