import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { fitFontSize } from '@/components/font-fitting';
import { FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { calculateStandings } from '@/domain/standings';
import { describeRoundCount } from '@/i18n/descriptions';

import { GameChartCard } from '../shared/game-chart-card';
import { type GameProps, GameRoute } from '../shared/game-route';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { StandingRow } from './standing-row';

/** Beside a three-digit total, on the narrowest phone. */
const NAME_WIDTH = 100;

function Standings({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerLookup(game.seats);
  const nameFontSize = fitFontSize(
    game.seats.map(({ playerId }) => getPlayer(playerId).name),
    NAME_WIDTH,
    { min: 16, max: 24 },
  );
  return (
    <Screen>
      <ScreenHeader title={t('summary.standings.title')}>
        <Text variant="caption" paddingRight="m" {...FITTED_TEXT_PROPS}>
          {describeRoundCount(t, game)}
        </Text>
      </ScreenHeader>
      <ScrollContent reachesBottomEdge>
        {game.rounds.length === 0 ? (
          <EmptyState title={t('summary.emptyTitle')} message={t('summary.emptyMessage')} />
        ) : (
          <>
            <RowGroup>
              {calculateStandings(game).map((standing) => (
                <StandingRow
                  key={standing.playerId}
                  standing={standing}
                  nameFontSize={nameFontSize}
                  player={getPlayer(standing.playerId)}
                />
              ))}
            </RowGroup>
            <GameChartCard game={game} getPlayer={getPlayer} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function StandingsScreen(): ReactElement {
  return <GameRoute component={Standings} />;
}
