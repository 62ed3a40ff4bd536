import { useAtomValue, useSetAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonGroup } from '@/components/button';
import { playSelectionHaptic } from '@/components/haptics';
import { Text } from '@/components/primitives';
import { Sheet } from '@/components/sheet';
import type { TextFieldHandle } from '@/components/text-field';
import { pickLeastUsedColor, type Player } from '@/domain/player';
import { createPlayerAtom, type SavePlayerError } from '@/state/player-actions';
import { playersAtom } from '@/state/players';

import { PlayerNameField } from './player-name-field';

interface NewPlayerSheetProps {
  caption?: string;
  onCreated: (player: Player) => void;
  onClose: () => void;
}

/** Stays open after `onCreated`, so that several names can be entered in a row. */
export function NewPlayerSheet({ caption, onCreated, onClose }: NewPlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const players = useAtomValue(playersAtom);
  const createPlayer = useSetAtom(createPlayerAtom);
  const inputRef = useRef<TextFieldHandle>(null);
  const [name, setName] = useState('');
  const [error, setError] = useState<SavePlayerError | null>(null);
  const hasName = name.trim() !== '';

  const changeName = (newName: string): void => {
    setName(newName);
    setError(null);
  };
  const acceptPlayer = (player: Player): void => {
    playSelectionHaptic();
    inputRef.current?.clearText();
    changeName('');
    onCreated(player);
  };
  const submitName = (): boolean => {
    const result = createPlayer({ name, color: pickLeastUsedColor(players) });
    if (result.ok) {
      acceptPlayer(result.value);
    } else {
      setError(result.error);
    }
    return result.ok;
  };
  const submitAndClose = (): void => {
    if (!hasName || submitName()) {
      onClose();
    }
  };

  return (
    <Sheet
      title={t('players.newPlayer')}
      hasUnsavedChanges={hasName}
      onClose={onClose}
      footer={
        <ButtonGroup>
          <Button
            label={t('common.done')}
            variant="secondary"
            flexGrow={1}
            onPress={submitAndClose}
          />
          <Button
            label={t('players.add')}
            icon={Plus}
            flexGrow={2}
            isDisabled={!hasName}
            onPress={submitName}
          />
        </ButtonGroup>
      }
    >
      <PlayerNameField
        ref={inputRef}
        error={error}
        onChangeName={changeName}
        onSubmit={hasName ? submitName : onClose}
        onRestored={acceptPlayer}
      />
      {caption !== undefined && (
        <Text variant="caption" paddingLeft="xs">
          {caption}
        </Text>
      )}
    </Sheet>
  );
}
