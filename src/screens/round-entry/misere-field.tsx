import { countBy, without } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { createPlayerOption, OptionGrid } from '@/components/option-group';
import { Section } from '@/components/section';
import type { PlayerId } from '@/domain/player';
import type { PlayerWithInitials } from '@/domain/player-initials';

interface MisereFieldProps {
  label: string;
  players: PlayerWithInitials[];
  miseres: PlayerId[];
  /** A player is checked when they occur exactly this many times in `miseres`. */
  misereCount: 1 | 2;
  onChange: (changes: { miseres: PlayerId[] }) => void;
}

export function MisereField({
  label,
  players,
  miseres,
  misereCount,
  onChange,
}: MisereFieldProps): ReactElement {
  const countByPlayerId = countBy(miseres, (playerId) => playerId);
  const checkedPlayerIds = miseres.filter((playerId) => countByPlayerId[playerId] === misereCount);
  const togglePlayer = (playerId: PlayerId): void => {
    const newCount = checkedPlayerIds.includes(playerId) ? 0 : misereCount;
    onChange({
      miseres: [...without(miseres, playerId), ...Array<PlayerId>(newCount).fill(playerId)],
    });
  };
  return (
    <Section title={label} isDense>
      <OptionGrid
        label={label}
        role="checkbox"
        options={players.map(createPlayerOption)}
        selectedValues={checkedPlayerIds}
        onPress={togglePlayer}
      />
    </Section>
  );
}
