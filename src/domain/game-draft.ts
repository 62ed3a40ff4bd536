import { isEqual } from 'es-toolkit/predicate';

import { type Game, getCurrentRules, getNextLineup } from './game';
import type { Contract, Lineup } from './round';
import {
  type DraftContext,
  type LineupCorrection,
  type RoundDraft,
  validateLineupCorrection,
} from './round-draft';
import { getSeatedPlayerIds, resolveActiveDealerId } from './seating';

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

/** The lineup of the next round, with the `correction` of its draft applied. */
export function getCorrectedLineup(game: Game, correction: LineupCorrection | null): Lineup {
  const context = createDraftContext(game);
  return validateLineupCorrection(correction, context)?.corrected ?? context.defaultLineup;
}

/** The draft to store with a seat change, by the round from which the change applies. */
interface DraftAlternatives {
  thisRound: RoundDraft;
  /** `null` if a player of the draft's lineup no longer has a seat, or a dealer was chosen. */
  nextRound: RoundDraft | null;
}

/** Returns `null` if the next round of `changedGame` has the lineup of `draft`. */
export function getDraftAlternatives(
  draft: RoundDraft,
  game: Game,
  changedGame: Game,
): DraftAlternatives | null {
  const context = createDraftContext(changedGame);
  const draftLineup = getCorrectedLineup(game, draft.lineupCorrection);
  if (isEqual(draftLineup, context.defaultLineup)) {
    return null;
  }
  const lineupCorrection = validateLineupCorrection(
    { original: context.defaultLineup, corrected: draftLineup },
    context,
  );
  // Saving the draft passes the deal to the seat after its own dealer, which would undo the choice.
  const hasChosenDealer =
    context.seatedPlayerIds.includes(game.dealerPlayerId) &&
    changedGame.dealerPlayerId !== resolveActiveDealerId(changedGame.seats, game.dealerPlayerId);
  return {
    thisRound: { ...draft, lineupCorrection: null },
    nextRound: lineupCorrection && !hasChosenDealer ? { ...draft, lineupCorrection } : null,
  };
}
