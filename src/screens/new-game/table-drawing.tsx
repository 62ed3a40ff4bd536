import type { TFunction } from 'i18next';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { FeltBackground } from '@/components/felt-background';
import { Icon } from '@/components/icon';
import { Box, FITTED_TEXT_PROPS, Text } from '@/components/primitives';
import { Touchable } from '@/components/touchable';
import { MAX_DEALT_PLAYER_COUNT, MIN_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import type { PlayerId } from '@/domain/player';
import type { PlayerWithInitials } from '@/domain/player-initials';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { useSettings } from '../shared/use-settings';

const TABLE_WIDTH = 268;
const TABLE_HEIGHT = 128;
const AVATAR_SIZE = 44;

interface TableDrawingProps {
  players: PlayerWithInitials[];
  dealerPlayerId: PlayerId | null;
  maxDealtPlayerCount: number;
}

/** The point of the table's rim at `turnRatio` of a clockwise turn from the top. */
function getRimPosition(turnRatio: number): { left: number; top: number } {
  const angle = 2 * Math.PI * turnRatio;
  const radius = TABLE_HEIGHT / 2;
  const straightHalfLength = TABLE_WIDTH / 2 - radius;
  const offsetX = (Math.sin(angle) * TABLE_WIDTH) / 2;
  const arcOffsetX = Math.max(0, Math.abs(offsetX) - straightHalfLength);
  const offsetY =
    -Math.sign(Math.cos(angle)) * Math.sqrt(Math.max(0, radius ** 2 - arcOffsetX ** 2));
  return {
    left: (TABLE_WIDTH - AVATAR_SIZE) / 2 + offsetX,
    top: (TABLE_HEIGHT - AVATAR_SIZE) / 2 + offsetY,
  };
}

function describePlayerCount(
  t: TFunction,
  playerCount: number,
  maxDealtPlayerCount: number,
): string {
  if (playerCount < MIN_ACTIVE_PLAYER_COUNT) {
    return t('seating.missingPlayers', { count: MIN_ACTIVE_PLAYER_COUNT - playerCount });
  }
  if (playerCount > maxDealtPlayerCount) {
    return t('seating.deadCount', { count: playerCount - maxDealtPlayerCount });
  }
  return t(playerCount === MAX_DEALT_PLAYER_COUNT ? 'seating.kingCalled' : 'seating.takerAlone');
}

export function TableDrawing({
  players,
  dealerPlayerId,
  maxDealtPlayerCount,
}: TableDrawingProps): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { dealDirection } = settings;
  const isClockwise = dealDirection === 'clockwise';
  return (
    <Box alignItems="center" paddingTop="xl" paddingBottom="l">
      <Box width={TABLE_WIDTH} height={TABLE_HEIGHT}>
        <Box
          flex={1}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal="xl"
          borderWidth={5}
          borderColor="cardTrim"
          borderRadius="full"
          backgroundColor="header"
          overflow="hidden"
        >
          <FeltBackground />
          <Text variant="score" color="onHeader" {...FITTED_TEXT_PROPS}>
            {players.length === 0
              ? t('seating.emptyTable')
              : t('common.playerCount', { count: players.length })}
          </Text>
          <Text variant="caption" color="onHeaderMuted" {...FITTED_TEXT_PROPS}>
            {describePlayerCount(t, players.length, maxDealtPlayerCount)}
          </Text>
        </Box>
        {players.map((player, seatIndex) => (
          <Box
            key={player.id}
            position="absolute"
            style={getRimPosition((isClockwise ? seatIndex : -seatIndex) / players.length)}
          >
            <Avatar
              player={player}
              size={AVATAR_SIZE}
              ringColor="background"
              isDealer={player.id === dealerPlayerId}
            />
          </Box>
        ))}
      </Box>
      <Touchable
        aria-label={t(`seating.direction.${dealDirection}`)}
        onPress={() =>
          updateSettings({ dealDirection: isClockwise ? 'counterclockwise' : 'clockwise' })
        }
        style={styles.directionButton}
      >
        <Icon icon={isClockwise ? RotateCw : RotateCcw} color="accent" size={18} />
        <Text variant="smallStrong" color="accent" allowFontScaling={false}>
          {t('seating.directionCaption')}
        </Text>
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({
  directionButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
});
