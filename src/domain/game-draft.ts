import { type Game, getCurrentRules, getNextLineup } from './game';
import type { Contract, Lineup } from './round';
import { type DraftContext, getDraftLineup, reconcileDraft, type RoundDraft } from './round-draft';
import { getSeatedPlayerIds } from './seating';

/** By default, the context of the next round of `game`. */
export function createDraftContext(
  game: Game,
  defaultLineup: Lineup = getNextLineup(game),
  recordedContract: Contract | null = null,
): DraftContext {
  return {
    defaultLineup,
    seatedPlayerIds: getSeatedPlayerIds(game.seats),
    rules: getCurrentRules(game),
    recordedContract,
  };
}

/**
 * Makes the next round's `draft` keep, in `changedGame`, the lineup that it has in `game`. Returns
 * `null` if a player of that lineup has no seat in `changedGame`.
 */
export function preserveDraftLineup(
  draft: RoundDraft,
  game: Game,
  changedGame: Game,
): RoundDraft | null {
  const context = createDraftContext(game);
  const changedContext = createDraftContext(changedGame);
  const lineupCorrection = {
    original: changedContext.defaultLineup,
    corrected: getDraftLineup(reconcileDraft(draft, context), context),
  };
  const preservedDraft = reconcileDraft({ ...draft, lineupCorrection }, changedContext);
  return preservedDraft.lineupCorrection ? preservedDraft : null;
}
