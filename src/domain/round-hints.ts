import { getOpposingOudlerCount, OUDLER_POINTS, TOTAL_CARD_POINTS } from './deck';
import type { ContractRoundInput } from './round';

export type RoundHint =
  | 'attackPetitWithoutOudler'
  | 'defensePetitWithoutOudler'
  | 'chelemOnLostContract'
  | 'defenseChelemOnWonContract'
  | 'tooManyPointsForOudlers'
  | 'tooFewPointsForOudlers';

/** The first combination in `round` that real cards cannot produce. It never prevents saving. */
export function findRoundHint(round: ContractRoundInput, isWon: boolean): RoundHint | null {
  const { petitAuBout, oudlers, chelem, takerPoints } = round;
  if (petitAuBout === 'attack' && oudlers === 0) {
    return 'attackPetitWithoutOudler';
  }
  if (petitAuBout === 'defense' && oudlers === 3) {
    return 'defensePetitWithoutOudler';
  }
  if ((chelem === 'announcedMade' || chelem === 'unannouncedMade') && !isWon) {
    return 'chelemOnLostContract';
  }
  if (chelem === 'defense' && isWon) {
    return 'defenseChelemOnWonContract';
  }
  if (takerPoints > TOTAL_CARD_POINTS - getOpposingOudlerCount(oudlers) * OUDLER_POINTS) {
    return 'tooManyPointsForOudlers';
  }
  if (takerPoints < oudlers * OUDLER_POINTS) {
    return 'tooFewPointsForOudlers';
  }
  return null;
}
