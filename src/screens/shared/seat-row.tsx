import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Box, Text } from '@/components/primitives';
import type { Tone } from '@/components/tone';
import { Touchable } from '@/components/touchable';
import type { PlayerWithInitials } from '@/domain/player-initials';
import type { PlayerStatus } from '@/domain/seating';
import { SPACING } from '@/theme/theme';

/** The list releases a row only when a gesture ends, so a brief tap must not start a drag. */
const DRAG_DELAY_MS = 100;

export interface SeatListItem {
  player: PlayerWithInitials;
  status: PlayerStatus;
  badges: { label: string; tone: Tone }[];
  /** A button before the drag handle. */
  quickAction?: ReactElement;
}

export function SeatRow({
  item,
  onPress,
}: {
  item: SeatListItem;
  onPress: () => void;
}): ReactElement {
  const { player, status, badges, quickAction } = item;
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const handleDragStart = (): void => {
    playSelectionHaptic();
    startDrag();
  };
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      backgroundColor={isDragged ? 'accentContainer' : 'surface'}
    >
      <Touchable
        aria-label={[player.name, ...badges.map(({ label }) => label)].join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <Avatar player={player} status={status} />
        <Box flex={1} flexDirection="row" flexWrap="wrap" alignItems="center" gap="xs">
          <Text
            variant="bodyStrong"
            color={status === 'removed' ? 'textMuted' : 'text'}
            style={styles.name}
          >
            {player.name}
          </Text>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Box>
      </Touchable>
      {quickAction}
      <Pressable
        aria-hidden
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={handleDragStart}
        style={styles.dragHandle}
      >
        <Icon icon={GripHorizontal} color="textMuted" />
      </Pressable>
    </Box>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingLeft: SPACING.l,
    paddingVertical: SPACING.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  dragHandle: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
