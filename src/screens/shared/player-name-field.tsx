import { useAtomValue, useSetAtom } from 'jotai';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { TextField, type TextFieldHandle } from '@/components/text-field';
import { useToast } from '@/components/toast';
import type { Player } from '@/domain/player';
import { savePlayerAtom, type SavePlayerError } from '@/state/player-actions';
import { playerByIdAtom } from '@/state/players';

interface PlayerNameFieldProps {
  defaultName?: string;
  error: SavePlayerError | null;
  onChangeName: (name: string) => void;
  onSubmit: () => void;
  /** Called after the user restores the archived profile that has the typed name. */
  onRestored: (player: Player) => void;
  ref?: Ref<TextFieldHandle>;
}

export function PlayerNameField({
  defaultName,
  error,
  onChangeName,
  onSubmit,
  onRestored,
  ref,
}: PlayerNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const playerById = useAtomValue(playerByIdAtom);
  const savePlayer = useSetAtom(savePlayerAtom);
  const archivedPlayer = error?.kind === 'archivedName' ? playerById[error.playerId] : undefined;
  return (
    <>
      <TextField
        ref={ref}
        label={t('players.name')}
        defaultValue={defaultName}
        error={error}
        autoFocus={defaultName === undefined}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChangeName}
        onSubmitEditing={onSubmit}
      />
      {archivedPlayer && (
        <Button
          label={t('players.restorePlayer', { name: archivedPlayer.name })}
          icon={ArchiveRestore}
          variant="secondary"
          isCompact
          onPress={() =>
            handleResult(savePlayer({ ...archivedPlayer, archived: false }), onRestored)
          }
        />
      )}
    </>
  );
}
