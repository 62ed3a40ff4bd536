import { compact } from 'es-toolkit/array';
import { useAtomValue, useSetAtom } from 'jotai';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { fitFontSize } from '@/components/font-fitting';
import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { type Game, getNextLineup } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { calculateTotals, getLeaderIds } from '@/domain/ranking';
import { getPlayerStatus } from '@/domain/seating';
import { formatScore } from '@/i18n/formatters';
import { selectDraftTakerAtom } from '@/state/drafts';
import { settingsAtom } from '@/state/settings';
import { SPACING } from '@/theme/theme';

import { RollingTotal } from './rolling-total';
import type { Table } from './use-table';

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

export function PlayerHeaders({ game, table }: { game: Game; table: Table }): ReactElement {
  const { t } = useTranslation();
  const { pushRoute } = useScreenNavigation();
  const selectDraftTaker = useSetAtom(selectDraftTakerAtom);
  const { columnSeats, getPlayer, layout } = table;
  const { columnWidth, textScale } = layout;
  const isInProgress = game.status === 'inProgress';
  const lineup = getNextLineup(game);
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
  const nameFontSize = fitFontSize(
    columnSeats.map(({ playerId }) => getPlayer(playerId).name),
    columnWidth - 2,
    {
      min: 10 * textScale,
      max: 13 * textScale,
    },
  );

  const handlePress = (playerId: PlayerId): void => {
    playSelectionHaptic();
    if (!isInProgress) {
      pushRoute(`/game/${game.id}/summary`);
    } else if (lineup.dealtPlayerIds.includes(playerId)) {
      selectDraftTaker(game.id, playerId);
      pushRoute(`/game/${game.id}/round`);
    } else {
      pushRoute(`/game/${game.id}/players`);
    }
  };

  return (
    <Box
      flexDirection="row"
      height={layout.headerHeight}
      backgroundColor={layout.scrollsSideways ? 'header' : 'transparent'}
    >
      <ModeIndicator width={layout.labelWidth} />
      {columnSeats.map((seat, columnIndex) => {
        const player = getPlayer(seat.playerId);
        const total = totals[columnIndex]?.total ?? 0;
        const status = isInProgress ? getPlayerStatus(seat, lineup) : seat.state;
        const isLeader = leaderIds.includes(player.id);
        const isDealer = isInProgress && player.id === game.dealerPlayerId;
        const label = compact([
          player.name,
          formatScore(total),
          isLeader && t('scoreboard.leader'),
          isDealer && t('tarot.dealer'),
          status !== 'active' && t(`tarot.playerStatus.${status}`),
        ]).join(', ');
        return (
          <Touchable
            key={player.id}
            aria-label={label}
            accessibilityHint={
              isInProgress && status === 'active' ? t('scoreboard.takerHint') : undefined
            }
            onPress={() => handlePress(player.id)}
            style={[styles.header, { width: columnWidth }]}
          >
            <Avatar
              player={player}
              size={layout.avatarSize}
              status={status}
              isLeader={isLeader}
              isDealer={isDealer}
              isOnFelt
            />
            <Text
              color="onHeaderMuted"
              fontSize={nameFontSize}
              marginTop="xs"
              textDecorationLine={status === 'removed' ? 'line-through' : 'none'}
              {...FITTED_TEXT_PROPS}
              allowFontScaling={false}
            >
              {player.name}
            </Text>
            <RollingTotal
              total={total}
              fontSize={totalFontSize}
              color={isLeader ? 'highlight' : 'onHeader'}
            />
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACING.s, paddingHorizontal: 1 },
});
