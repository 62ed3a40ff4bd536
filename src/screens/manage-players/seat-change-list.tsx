import { unionBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { type Game } from '@/domain/game';
import type { PlayerId } from '@/domain/player';
import { type SeatState } from '@/domain/seating';

import { usePlayerLookup } from '../shared/use-player-lookup';

function getSeatState(game: Game, playerId: PlayerId): SeatState {
  return game.seats.find((seat) => seat.playerId === playerId)?.state ?? 'removed';
}

function getChangeKind(
  oldState: SeatState,
  newState: SeatState,
): 'joined' | 'resumed' | 'paused' | 'removed' {
  if (newState !== 'active') {
    return newState;
  }
  return oldState === 'paused' ? 'resumed' : 'joined';
}

/** One row per player whose seat state differs. Renders nothing if there is none. */
export function SeatChangeList({
  game,
  stagedGame,
}: {
  game: Game;
  stagedGame: Game;
}): ReactElement | null {
  const { t } = useTranslation();
  const allSeats = unionBy(stagedGame.seats, game.seats, (seat) => seat.playerId);
  const getPlayer = usePlayerLookup(allSeats);
  const changes = allSeats
    .map(({ playerId }) => ({
      player: getPlayer(playerId),
      oldState: getSeatState(game, playerId),
      newState: getSeatState(stagedGame, playerId),
    }))
    .filter(({ oldState, newState }) => oldState !== newState);
  if (changes.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {changes.map(({ player, oldState, newState }) => (
        <ListRow
          key={player.id}
          title={player.name}
          leading={<Avatar player={player} />}
          value={t(`seating.changes.${getChangeKind(oldState, newState)}`)}
        />
      ))}
    </RowGroup>
  );
}
