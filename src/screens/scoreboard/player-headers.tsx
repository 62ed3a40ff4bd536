import { useAtomValue } from 'jotai';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitFontSize } from '@/components/font-fitting';
import { Icon } from '@/components/icon';
import { Box } from '@/components/primitives';
import { type Game } from '@/domain/game';
import { calculateTotals, getLeaderIds } from '@/domain/ranking';
import { getPlayerStatus } from '@/domain/seating';
import { formatScore } from '@/i18n/formatters';
import { settingsAtom } from '@/state/settings';

import { useNextLineup } from '../shared/use-next-lineup';
import { PlayerHeader } from './player-header';
import type { ScoreboardGrid } from './use-scoreboard-grid';

function ModeIndicator({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const { scoreboardMode } = useAtomValue(settingsAtom);
  return (
    <Box width={width} alignItems="center" justifyContent="flex-end" paddingBottom="l">
      {scoreboardMode === 'runningTotals' && (
        <Box
          accessible
          role="img"
          aria-label={t('scoreboard.runningTotals')}
          padding="xs"
          borderRadius="badge"
          backgroundColor="headerOverlay"
        >
          <Icon icon={Sigma} color="highlight" size={16} />
        </Box>
      )}
    </Box>
  );
}

export function PlayerHeaders({ game, grid }: { game: Game; grid: ScoreboardGrid }): ReactElement {
  const { columnSeats, getPlayer, layout } = grid;
  const { columnWidth, textScale } = layout;
  const isInProgress = game.status === 'inProgress';
  const lineup = useNextLineup(game);
  const totals = calculateTotals({ seats: columnSeats, rounds: game.rounds });
  const leaderIds = getLeaderIds(totals, game.rounds.length);
  const totalFontSize = fitFontSize(
    totals.map(({ total }) => formatScore(total)),
    columnWidth - 2,
    {
      min: 7,
      max: (layout.labelStyle === 'stacked' ? 18 : 24) * textScale,
    },
  );
  const names = columnSeats.map(({ playerId }) => getPlayer(playerId).shortName);
  const nameFontSize = fitFontSize(names, columnWidth - 2, {
    min: 10 * textScale,
    max: 13 * textScale,
  });

  return (
    <Box
      flexDirection="row"
      height={layout.headerHeight}
      backgroundColor={layout.scrollsHorizontally ? 'header' : 'transparent'}
    >
      <ModeIndicator width={layout.labelWidth} />
      {columnSeats.map((seat, columnIndex) => (
        <PlayerHeader
          key={seat.playerId}
          gameId={game.id}
          isGameFinished={!isInProgress}
          player={getPlayer(seat.playerId)}
          status={isInProgress ? getPlayerStatus(seat, lineup) : seat.state}
          total={totals[columnIndex]?.total ?? 0}
          isLeader={leaderIds.includes(seat.playerId)}
          isDealer={isInProgress && seat.playerId === lineup.dealerPlayerId}
          layout={layout}
          nameFontSize={nameFontSize}
          totalFontSize={totalFontSize}
        />
      ))}
    </Box>
  );
}
