import { useAtomValue } from 'jotai';

import type { PlayerId } from '@/domain/player';
import { createPlayerLookup, type GetPlayer } from '@/domain/player-lookup';
import { playerByIdAtom } from '@/state/players';

export function usePlayerLookup(seats: readonly { playerId: PlayerId }[]): GetPlayer {
  const profileById = useAtomValue(playerByIdAtom);
  return createPlayerLookup(seats, profileById);
}
