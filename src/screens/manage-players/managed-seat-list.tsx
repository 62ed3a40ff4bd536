import { compact } from 'es-toolkit/array';
import Layers from 'lucide-react-native/icons/layers';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import type { MenuItem } from '@/components/menu-sheet';
import { Box, Text } from '@/components/primitives';
import { Section } from '@/components/section';
import { type Game, getNextLineup } from '@/domain/game';
import { moveSeat, pausePlayer, removePlayer, resumePlayer, setDealer } from '@/domain/game-seats';
import { getPlayerStatus, type Seat } from '@/domain/seating';

import { SeatList } from '../shared/seat-list';
import type { SeatListItem } from '../shared/seat-row';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { JoinPlayerSection } from './join-player-section';
import type { StageTransition } from './use-staged-game';

export function ManagedSeatList({
  game,
  onTransition,
}: {
  game: Game;
  onTransition: StageTransition;
}): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerLookup(game.seats);
  const lineup = getNextLineup(game);

  const createItem = (seat: Seat): SeatListItem => {
    const player = getPlayer(seat.playerId);
    const status = getPlayerStatus(seat, lineup);
    const isActive = seat.state === 'active';
    const toggleState = isActive ? pausePlayer : resumePlayer;
    return {
      player,
      status,
      badges: compact([
        player.id === game.dealerPlayerId && { label: t('seating.dealsNext'), tone: 'accent' },
        status !== 'active' && { label: t(`tarot.playerStatus.${status}`), tone: 'neutral' },
      ]),
      quickAction: (
        <IconButton
          icon={isActive ? Pause : Play}
          color="accent"
          label={t(isActive ? 'seating.pausePlayer' : 'seating.resumePlayer', {
            name: player.name,
          })}
          onPress={() => onTransition(toggleState(game, player.id))}
        />
      ),
    };
  };

  const getMenuItems = ({ player, status }: SeatListItem): MenuItem[] => {
    const isActive = status === 'active' || status === 'dead';
    return [
      {
        title: t('seating.makeDealer'),
        icon: Layers,
        isHidden: !isActive || player.id === game.dealerPlayerId,
        onPress: () => onTransition(setDealer(game, player.id), player.id),
      },
      {
        title: t('seating.pause'),
        icon: Pause,
        isHidden: !isActive,
        onPress: () => onTransition(pausePlayer(game, player.id)),
      },
      {
        title: t('seating.resume'),
        icon: Play,
        isHidden: isActive,
        onPress: () => onTransition(resumePlayer(game, player.id)),
      },
      {
        title: t('seating.remove'),
        icon: UserMinus,
        isDestructive: true,
        isHidden: status === 'removed',
        onPress: () => onTransition(removePlayer(game, player.id)),
      },
    ];
  };

  return (
    <SeatList
      items={game.seats.map(createItem)}
      getMenuItems={getMenuItems}
      onMove={(fromIndex, toIndex) => onTransition(moveSeat(game, fromIndex, toIndex))}
      header={<Section title={t('seating.dealingOrder')} />}
      footer={
        <Box gap="m" paddingTop="s">
          <Text variant="caption" paddingHorizontal="xs">
            {t('seating.manageHint')}
          </Text>
          <JoinPlayerSection game={game} onTransition={onTransition} />
        </Box>
      }
    />
  );
}
