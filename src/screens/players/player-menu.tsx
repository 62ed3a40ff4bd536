import { useAtomValue, useSetAtom } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuSheet } from '@/components/menu-sheet';
import { useToast } from '@/components/toast';
import type { Player } from '@/domain/player';
import { deleteOrArchivePlayerAtom, savePlayerAtom } from '@/state/player-actions';
import { playersAtom } from '@/state/players';

import { MergePlayersSheet } from './merge-players-sheet';
import { PlayerEditorSheet } from './player-editor-sheet';

interface PlayerMenuProps {
  player: Player;
  hasGames: boolean;
  onClose: () => void;
}

export function PlayerMenu({ player, hasGames, onClose }: PlayerMenuProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const players = useAtomValue(playersAtom);
  const savePlayer = useSetAtom(savePlayerAtom);
  const deleteOrArchivePlayer = useSetAtom(deleteOrArchivePlayerAtom);
  const [openSheet, setOpenSheet] = useState<'menu' | 'editor' | 'merge' | 'removal'>('menu');
  const removalLabel = t(hasGames ? 'players.archive' : 'common.delete');

  switch (openSheet) {
    case 'editor':
      return <PlayerEditorSheet player={player} onClose={onClose} />;
    case 'merge':
      return <MergePlayersSheet source={player} onClose={onClose} />;
    case 'removal':
      return (
        <ConfirmSheet
          title={t(hasGames ? 'players.archiveTitle' : 'players.deleteTitle', {
            name: player.name,
          })}
          message={t(hasGames ? 'players.archiveMessage' : 'players.deleteMessage', {
            name: player.name,
          })}
          confirmLabel={removalLabel}
          isDestructive
          onConfirm={() => handleResult(deleteOrArchivePlayer(player), onClose)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={player.name}
          onClose={onClose}
          items={[
            {
              title: t('players.editPlayer'),
              icon: Pencil,
              opensSheet: true,
              onPress: () => setOpenSheet('editor'),
            },
            {
              title: t('players.restore'),
              icon: ArchiveRestore,
              isHidden: !player.archived,
              onPress: () => handleResult(savePlayer({ ...player, archived: false })),
            },
            {
              title: t('players.mergeAction'),
              subtitle: t('players.mergeHint'),
              icon: Merge,
              isHidden: players.length < 2,
              opensSheet: true,
              onPress: () => setOpenSheet('merge'),
            },
            {
              title: removalLabel,
              icon: hasGames ? Archive : Trash,
              isDestructive: true,
              isHidden: player.archived && hasGames,
              opensSheet: true,
              onPress: () => setOpenSheet('removal'),
            },
          ]}
        />
      );
  }
}
