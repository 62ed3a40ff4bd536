import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { MenuSheet } from '@/components/menu-sheet';
import { Section } from '@/components/section';
import type { Game } from '@/domain/game';
import { addPlayer } from '@/domain/game-seats';
import type { Player } from '@/domain/player';
import { getSeatedPlayerIds } from '@/domain/seating';

import { NewPlayerSheet } from '../shared/new-player-sheet';
import { PlayerPicker } from '../shared/player-picker';
import { usePlayerLookup } from '../shared/use-player-lookup';
import type { StageTransition } from './use-staged-game';

export function JoinPlayerSection({
  game,
  onTransition,
}: {
  game: Game;
  onTransition: StageTransition;
}): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerLookup(game.seats);
  const [isCreating, setIsCreating] = useState(false);
  const [playerToAdd, setPlayerToAdd] = useState<Player | null>(null);

  const pickPlayerToAdd = (player: Player): void => {
    setIsCreating(false);
    // A refusal does not depend on seatIndex, so it is reported before the seat is asked for.
    const transition = addPlayer(game, player.id, 0);
    if (transition.ok) {
      setPlayerToAdd(player);
    } else {
      onTransition(transition);
    }
  };

  return (
    <Section title={t('players.add')}>
      <PlayerPicker
        excludedPlayerIds={getSeatedPlayerIds(game.seats)}
        onPick={pickPlayerToAdd}
        onNewPlayer={() => setIsCreating(true)}
      />
      {isCreating && (
        <NewPlayerSheet onCreated={pickPlayerToAdd} onClose={() => setIsCreating(false)} />
      )}
      {playerToAdd && (
        <MenuSheet
          title={t('seating.seatChoiceTitle', { name: playerToAdd.name })}
          onClose={() => setPlayerToAdd(null)}
          items={game.seats.map(({ playerId, state }, seatIndex) => ({
            title: t('seating.afterPlayer', { name: getPlayer(playerId).name }),
            leading: <Avatar player={getPlayer(playerId)} />,
            isHidden: state === 'removed',
            onPress: () => onTransition(addPlayer(game, playerToAdd.id, seatIndex + 1)),
          }))}
        />
      )}
    </Section>
  );
}
