import { useAtomValue } from 'jotai';

import type { Game } from '@/domain/game';
import { getCorrectedLineup } from '@/domain/game-draft';
import type { Lineup } from '@/domain/round';
import { getLineupCorrectionAtom } from '@/state/drafts';

/** The lineup with which Round entry will open. */
export function useNextLineup(game: Game): Lineup {
  return getCorrectedLineup(game, useAtomValue(getLineupCorrectionAtom(game.id)));
}
