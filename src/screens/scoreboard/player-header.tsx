import { compact } from 'es-toolkit/array';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { playSelectionHaptic } from '@/components/haptics';
import { getFittedNameProps, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { GameId } from '@/domain/game';
import { type PlayerWithInitials } from '@/domain/player-initials';
import type { PlayerStatus } from '@/domain/seating';
import { formatScore } from '@/i18n/formatters';
import { selectDraftTakerAtom } from '@/state/drafts';
import { SPACING } from '@/theme/theme';

import { RollingTotal } from './rolling-total';
import type { ScoreboardLayout } from './scoreboard-layout';

interface PlayerHeaderProps {
  gameId: GameId;
  isGameFinished: boolean;
  player: PlayerWithInitials;
  status: PlayerStatus;
  total: number;
  isLeader: boolean;
  isDealer: boolean;
  layout: ScoreboardLayout;
  nameFontSize: number;
  totalFontSize: number;
}

export function PlayerHeader({
  gameId,
  isGameFinished,
  player,
  status,
  total,
  isLeader,
  isDealer,
  layout,
  nameFontSize,
  totalFontSize,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const selectDraftTaker = useSetAtom(selectDraftTakerAtom);
  const canTake = !isGameFinished && status === 'active';
  const label = compact([
    player.name,
    formatScore(total),
    isLeader && t('scoreboard.leader'),
    isDealer && t('tarot.dealer'),
    status !== 'active' && t(`tarot.playerStatus.${status}`),
  ]).join(', ');

  const handlePress = (): void => {
    playSelectionHaptic();
    if (canTake) {
      selectDraftTaker(gameId, player.id);
      navigateToRoute(`/game/${gameId}/round`);
    } else {
      navigateToRoute(isGameFinished ? `/game/${gameId}/summary` : `/game/${gameId}/players`);
    }
  };

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={canTake ? t('scoreboard.takerHint') : undefined}
      onPress={handlePress}
      style={[styles.header, { width: layout.columnWidth }]}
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
        {...getFittedNameProps(player.shortName)}
        allowFontScaling={false}
      >
        {player.shortName}
      </Text>
      <RollingTotal
        total={total}
        fontSize={totalFontSize}
        color={isLeader ? 'highlight' : 'onHeader'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACING.s, paddingHorizontal: 1 },
});
