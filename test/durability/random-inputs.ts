import type { Random } from '@dev/fixtures/random';

import {
  allowsSecondPoignee,
  CHELEM_VALUES,
  CONTRACTS,
  hasPartnerStep,
  type Lineup,
  OUDLER_COUNTS,
  PETIT_AU_BOUT_VALUES,
  POIGNEE_VALUES,
  type RoundInput,
} from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';

import { buildRules } from '../builders';

/** All-passed rounds are frequent, so that Pousse multipliers stack. */
export function generateRound(random: Random, lineup: Lineup): RoundInput {
  if (random.nextBoolean(30)) {
    return { kind: 'passed', ...lineup };
  }
  const pickPlayerId = () => random.pickItem(lineup.dealtPlayerIds);
  const takerId = pickPlayerId();
  const calledPlayerId = hasPartnerStep(lineup) ? pickPlayerId() : takerId;
  const poignees = {
    poigneeAttack: random.pickItem(POIGNEE_VALUES),
    poigneeDefense: random.pickItem(POIGNEE_VALUES),
  };
  return {
    kind: 'contract',
    ...lineup,
    ...poignees,
    takerId,
    partnerId: calledPlayerId === takerId ? null : calledPlayerId,
    contract: random.pickItem(CONTRACTS),
    oudlers: random.pickItem(OUDLER_COUNTS),
    takerPoints: random.nextInteger(0, 182) / 2,
    petitAuBout: random.pickItem(PETIT_AU_BOUT_VALUES),
    secondPoignee: allowsSecondPoignee(poignees) ? random.pickItem(POIGNEE_VALUES) : 'none',
    chelem: random.pickItem(CHELEM_VALUES),
    miseres: Array.from({ length: random.nextInteger(0, 2) }, pickPlayerId),
  };
}

export function generatePenalty(random: Random, lineup: Lineup): RoundInput {
  return {
    kind: 'penalty',
    ...lineup,
    penalizedPlayerId: random.pickItem(lineup.dealtPlayerIds),
    penaltyAmount: random.nextInteger(1, 1000),
  };
}

export function generateRules(random: Random): RuleSet {
  return buildRules({
    base: random.nextInteger(-50, 50),
    pousseEnabled: random.nextBoolean(70),
    pousseFactor: random.nextInteger(2, 4),
    miseryEnabled: random.nextBoolean(50),
    maxDealtPlayerCount: random.pickItem([4, 5] as const),
    pousseContractEnabled: random.nextBoolean(50),
    marginRoundingStep: random.pickItem([1, 5, 10] as const),
    scoringMethod: random.pickItem(['multiplier', 'fixedValue'] as const),
  });
}
