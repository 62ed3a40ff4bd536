import { xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { Text } from '@/components/primitives';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import type { Player, PlayerId } from '@/domain/player';
import { addInitials } from '@/domain/player-initials';

interface PresentPlayersSheetProps {
  players: Player[];
  presentPlayerIds: PlayerId[];
  onChange: (presentPlayerIds: PlayerId[]) => void;
  onClose: () => void;
}

/** Applies the selection on closing, so that no query runs between two switches. */
export function PresentPlayersSheet({
  players,
  presentPlayerIds,
  onChange,
  onClose,
}: PresentPlayersSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(presentPlayerIds);
  const applySelection = (): void => {
    onChange(selectedIds);
    onClose();
  };
  return (
    <Sheet
      title={t('stats.tableFilter')}
      onClose={applySelection}
      footer={<Button label={t('common.done')} onPress={applySelection} />}
    >
      <Text variant="paragraph" paddingHorizontal="xs">
        {t('stats.tableFilterHint')}
      </Text>
      <RowGroup>
        {addInitials(players).map((player) => (
          <SwitchRow
            key={player.id}
            title={player.name}
            leading={<Avatar player={player} />}
            isOn={selectedIds.includes(player.id)}
            onChange={() => setSelectedIds(xor(selectedIds, [player.id]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
