import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { MenuSheet } from '@/components/menu-sheet';
import { Text } from '@/components/primitives';
import { Sheet } from '@/components/sheet';
import { useToast } from '@/components/toast';
import type { Game } from '@/domain/game';
import { replacePlayer } from '@/domain/game-corrections';
import type { Player } from '@/domain/player';
import { replaceDraftPlayer } from '@/domain/round-draft';
import { getSeatedPlayerIds } from '@/domain/seating';
import { getDraftAtom } from '@/state/drafts';
import { updateGameAtom } from '@/state/game-actions';

import { NewPlayerSheet } from '../shared/new-player-sheet';
import { PlayerPicker } from '../shared/player-picker';
import { usePlayerLookup } from '../shared/use-player-lookup';

export function ReplacePlayerSheet({
  game,
  onClose,
}: {
  game: Game;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const updateGame = useSetAtom(updateGameAtom);
  const draft = useAtomValue(getDraftAtom(game.id));
  const getPlayer = usePlayerLookup(game.seats);
  const [oldPlayer, setOldPlayer] = useState<Player | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const seatedPlayerIds = getSeatedPlayerIds(game.seats);

  if (!oldPlayer) {
    const items = seatedPlayerIds.map(getPlayer).map((player) => ({
      title: player.name,
      leading: <Avatar player={player} />,
      opensSheet: true,
      onPress: (): void => setOldPlayer(player),
    }));
    return <MenuSheet title={t('seating.replacePickTitle')} items={items} onClose={onClose} />;
  }

  const replaceWithPlayer = (newPlayer: Player): void => {
    const transition = replacePlayer(game, oldPlayer.id, newPlayer.id);
    handleResult(
      transition.ok
        ? updateGame(transition.value, {
            undoableAction: { kind: 'playerReplaced' },
            draft: draft && replaceDraftPlayer(draft, oldPlayer.id, newPlayer.id),
          })
        : transition,
      onClose,
    );
  };
  if (isCreating) {
    return <NewPlayerSheet onCreated={replaceWithPlayer} onClose={() => setIsCreating(false)} />;
  }
  return (
    <Sheet title={t('seating.replaceTitle', { name: oldPlayer.name })} onClose={onClose}>
      <Text variant="paragraph" paddingHorizontal="xs">
        {t('seating.replaceMessage')}
      </Text>
      <PlayerPicker
        excludedPlayerIds={seatedPlayerIds}
        onPick={replaceWithPlayer}
        onNewPlayer={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
