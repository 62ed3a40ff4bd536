import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Box } from '@/components/primitives';
import type { Player, PlayerId } from '@/domain/player';
import { addInitials } from '@/domain/player-initials';
import { playersAtom } from '@/state/players';

interface PlayerPickerProps {
  excludedPlayerIds: PlayerId[];
  onPick: (player: Player) => void;
  onNewPlayer: () => void;
}

/** One chip per profile that is neither archived nor excluded, and one to create a profile. */
export function PlayerPicker({
  excludedPlayerIds,
  onPick,
  onNewPlayer,
}: PlayerPickerProps): ReactElement {
  const { t } = useTranslation();
  const players = useAtomValue(playersAtom).filter(
    ({ id, archived }) => !archived && !excludedPlayerIds.includes(id),
  );
  if (players.length === 0) {
    return (
      <Button
        label={t('players.newPlayer')}
        icon={Plus}
        variant="secondary"
        onPress={onNewPlayer}
      />
    );
  }
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="optionGap">
      {addInitials(players).map((player) => (
        <Chip
          key={player.id}
          label={player.name}
          accessibilityLabel={t('players.addPlayer', { name: player.name })}
          leading={<Avatar player={player} size={26} />}
          onPress={() => onPick(player)}
        />
      ))}
      <Chip
        label={t('players.newChip')}
        accessibilityLabel={t('players.newPlayer')}
        actionIcon={Plus}
        onPress={onNewPlayer}
      />
    </Box>
  );
}
