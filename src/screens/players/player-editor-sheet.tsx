import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ColorSwatch } from '@/components/color-swatch';
import { Box } from '@/components/primitives';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { pickLeastUsedColor, type Player, PLAYER_COLORS } from '@/domain/player';
import { createPlayerAtom, savePlayerAtom, type SavePlayerError } from '@/state/player-actions';
import { playersAtom } from '@/state/players';

import { PlayerNameField } from '../shared/player-name-field';

interface PlayerEditorSheetProps {
  /** `null` creates a profile. */
  player: Player | null;
  onClose: () => void;
}

export function PlayerEditorSheet({ player, onClose }: PlayerEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const players = useAtomValue(playersAtom);
  const createPlayer = useSetAtom(createPlayerAtom);
  const savePlayer = useSetAtom(savePlayerAtom);
  const initialName = player?.name ?? '';
  const [name, setName] = useState(initialName);
  const initialColor = player?.color ?? pickLeastUsedColor(players);
  const [color, setColor] = useState(initialColor);
  const [error, setError] = useState<SavePlayerError | null>(null);
  const colorNames = t('players.colorNames', { returnObjects: true });

  const changeName = (newName: string): void => {
    setName(newName);
    setError(null);
  };
  const submitProfile = (): void => {
    const result = player ? savePlayer({ ...player, name, color }) : createPlayer({ name, color });
    if (result.ok) {
      onClose();
    } else {
      setError(result.error);
    }
  };

  return (
    <Sheet
      title={t(player ? 'players.editPlayer' : 'players.newPlayer')}
      hasUnsavedChanges={name !== initialName || color !== initialColor}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitProfile} />}
    >
      <PlayerNameField
        defaultName={player?.name}
        error={error}
        onChangeName={changeName}
        onSubmit={submitProfile}
        onRestored={onClose}
      />
      <Section title={t('players.color')} isDense>
        <Box
          role="radiogroup"
          aria-label={t('players.color')}
          flexDirection="row"
          flexWrap="wrap"
          rowGap="xs"
        >
          {PLAYER_COLORS.map((playerColor, colorIndex) => (
            <Box key={playerColor} width="16.6%" alignItems="center">
              <ColorSwatch
                color={playerColor}
                label={colorNames[colorIndex] ?? playerColor}
                isSelected={playerColor === color}
                onPress={() => setColor(playerColor)}
              />
            </Box>
          ))}
        </Box>
      </Section>
    </Sheet>
  );
}
