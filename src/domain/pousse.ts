import type { RoundInput } from './round';
import type { RuleSet } from './rule-set';

export const MAX_POUSSE_MULTIPLIER = 8;

type RoundKindOnly = Pick<RoundInput, 'kind'>;

/** All-passed rounds and penalties leave a pending Pousse in effect. */
export function resetsPousse(round: RoundKindOnly): boolean {
  return round.kind === 'contract' || round.kind === 'imported';
}

/** The multiplier of a contract at `roundIndex`. Reads only the rounds before that index. */
export function calculatePousseMultiplier(
  rounds: readonly RoundKindOnly[],
  roundIndex: number,
  rules: RuleSet,
): number {
  if (!rules.pousseEnabled) {
    return 1;
  }
  let passedRoundCount = 0;
  for (let index = roundIndex - 1; index >= 0; index -= 1) {
    const round = rounds[index];
    if (!round || resetsPousse(round)) {
      break;
    }
    if (round.kind === 'passed') {
      passedRoundCount += 1;
    }
  }
  return Math.min(MAX_POUSSE_MULTIPLIER, rules.pousseFactor ** passedRoundCount);
}
