import { getRoundRules } from './game';
import { calculatePousseMultiplier } from './pousse';
import type { Round, UnscoredRound } from './round';
import type { RuleSet } from './rule-set';
import { calculateRoundDeltas, sumDeltas } from './scoring';

interface RoundHistory {
  rounds: readonly UnscoredRound[];
  ruleSetRevisions: RuleSet[];
}

/** Derives `pousseMultiplier` and `deltas` for `round` at `roundIndex` of `history.rounds`. */
export function scoreRound(round: UnscoredRound, roundIndex: number, history: RoundHistory): Round {
  const rules = getRoundRules(history, round);
  const pousseMultiplier =
    round.kind === 'contract' ? calculatePousseMultiplier(history.rounds, roundIndex, rules) : 1;
  const multipliedRound = { ...round, pousseMultiplier };
  const deltas = calculateRoundDeltas(multipliedRound, rules);
  const deltaSum = sumDeltas(deltas);
  if (deltaSum !== 0) {
    throw new Error(`Round deltas must sum to 0, got ${deltaSum} (roundId=${round.id})`);
  }
  return { ...multipliedRound, deltas };
}

/** Scores each round with its own rule set revision. */
export function scoreRounds(history: RoundHistory): Round[] {
  return history.rounds.map((round, roundIndex) => scoreRound(round, roundIndex, history));
}
