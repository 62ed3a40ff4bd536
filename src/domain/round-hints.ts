import { getOpposingOudlerCount, OUDLER_POINTS, TOTAL_CARD_POINTS } from './deck';
import type { ContractRoundInput, OudlerCount } from './round';

type RoundHint =
  | 'attackPetitWithoutOudler'
  | 'defensePetitWithoutOudler'
  | 'chelemOnLostContract'
  | 'defenseChelemOnWonContract'
  | 'tooManyPointsForOudlers'
  | 'tooFewPointsForOudlers';

/** In a chelem, the side without a trick can keep the Excuse, which then counts 4 points. */
const LONE_EXCUSE_POINTS = 4;

function getMinPilePoints(oudlerCount: OudlerCount): number {
  return oudlerCount === 1 ? LONE_EXCUSE_POINTS : oudlerCount * OUDLER_POINTS;
}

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
  if (takerPoints > TOTAL_CARD_POINTS - getMinPilePoints(getOpposingOudlerCount(oudlers))) {
    return 'tooManyPointsForOudlers';
  }
  if (takerPoints < getMinPilePoints(oudlers)) {
    return 'tooFewPointsForOudlers';
  }
  return null;
}
