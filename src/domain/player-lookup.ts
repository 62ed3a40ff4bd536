import { compact, keyBy } from 'es-toolkit/array';

import type { Player, PlayerId } from './player';
import { addInitials, type PlayerWithInitials } from './player-initials';

export type GetPlayer = (playerId: PlayerId) => PlayerWithInitials;

/** Resolves the ids of `seats` to profiles whose initials are distinct among those seats. */
export function createPlayerLookup(
  seats: readonly { playerId: PlayerId }[],
  profileById: Record<PlayerId, Player>,
): GetPlayer {
  const profiles = compact(seats.map(({ playerId }) => profileById[playerId]));
  const playerById = keyBy(addInitials(profiles), (player) => player.id);
  return (playerId) => {
    const player = playerById[playerId];
    if (!player) {
      throw new Error(`No seated profile has playerId=${playerId}`);
    }
    return player;
  };
}
