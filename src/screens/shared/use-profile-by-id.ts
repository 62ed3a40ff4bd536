import { keyBy } from 'es-toolkit/array';
import { useAtomValue } from 'jotai';

import type { Player, PlayerId } from '@/domain/player';
import { playersAtom } from '@/state/players';

/** The stored profiles, and the `newProfiles` that a previewed import or restore would add. */
export function useProfileById(newProfiles: Player[]): Record<PlayerId, Player> {
  return keyBy([...useAtomValue(playersAtom), ...newProfiles], ({ id }) => id);
}
