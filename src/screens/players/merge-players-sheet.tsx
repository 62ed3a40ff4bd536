import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { MenuSheet } from '@/components/menu-sheet';
import { useToast } from '@/components/toast';
import type { Player } from '@/domain/player';
import { addInitials } from '@/domain/player-initials';
import { mergePlayersAtom } from '@/state/player-merge';
import { playersAtom } from '@/state/players';

export function MergePlayersSheet({
  source,
  onClose,
}: {
  source: Player;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const players = addInitials(useAtomValue(playersAtom));
  const mergePlayers = useSetAtom(mergePlayersAtom);
  const [target, setTarget] = useState<Player | null>(null);

  if (!target) {
    return (
      <MenuSheet
        title={t('players.mergePickTitle', { name: source.name })}
        onClose={onClose}
        items={players.map((player) => ({
          title: player.name,
          leading: <Avatar player={player} />,
          isHidden: player.id === source.id,
          opensSheet: true,
          onPress: () => setTarget(player),
        }))}
      />
    );
  }
  const names = { source: source.name, target: target.name };
  return (
    <ConfirmSheet
      title={t('players.mergeTitle', names)}
      message={t('players.mergeMessage', names)}
      confirmLabel={t('players.merge')}
      isDestructive
      onConfirm={() => handleResult(mergePlayers(source.id, target.id), onClose)}
      onClose={onClose}
    />
  );
}
