import { type Random } from '@dev/fixtures/random';
import { zipObject } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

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
import { DEFAULT_RULE_SET, type RuleSet } from '@/domain/rule-set';

export function generateRules(random: Random): RuleSet {
  return {
    ...DEFAULT_RULE_SET,
    base: random.pickItem([25, 0, -1000, 1000]),
    multipliers: { ...DEFAULT_RULE_SET.multipliers, pousse: random.pickItem([1.5, 2.5]) },
    thresholds: { ...DEFAULT_RULE_SET.thresholds, 2: random.pickItem([41, 46]) },
    pousseEnabled: random.nextBoolean(70),
    pousseFactor: random.nextInteger(2, 8),
    miseryEnabled: random.nextBoolean(70),
    maxDealtPlayerCount: random.pickItem([4, 5]),
    marginRoundingStep: random.pickItem([1, 5, 10]),
    scoringMethod: random.pickItem(['multiplier', 'fixedValue']),
  };
}

function generateDeclaration(random: Random, lineup: Lineup) {
  const [takerId, calledPlayerId] = random.shuffleItems(lineup.dealtPlayerIds);
  return {
    takerId,
    partnerId: hasPartnerStep(lineup) ? random.pickItem([calledPlayerId, null]) : null,
    contract: random.pickItem(CONTRACTS),
    oudlers: random.pickItem(OUDLER_COUNTS),
    takerPoints: random.nextInteger(0, 182) / 2,
  };
}

export function generateContractRound(random: Random, lineup: Lineup): RoundInput {
  const poignees = {
    poigneeAttack: random.pickItem(POIGNEE_VALUES),
    poigneeDefense: random.pickItem(POIGNEE_VALUES),
  };
  return {
    kind: 'contract',
    ...lineup,
    ...generateDeclaration(random, lineup),
    ...poignees,
    secondPoignee: allowsSecondPoignee(poignees) ? random.pickItem(POIGNEE_VALUES) : 'none',
    petitAuBout: random.pickItem(PETIT_AU_BOUT_VALUES),
    chelem: random.pickItem(CHELEM_VALUES),
    miseres: Array.from({ length: random.nextInteger(0, 2) }, () =>
      random.pickItem(lineup.dealtPlayerIds),
    ),
  };
}

export function generatePassedRound(_random: Random, lineup: Lineup): RoundInput {
  return { kind: 'passed', ...lineup };
}

export function generatePenaltyRound(random: Random, lineup: Lineup): RoundInput {
  return {
    kind: 'penalty',
    ...lineup,
    penalizedPlayerId: random.pickItem(lineup.dealtPlayerIds),
    penaltyAmount: random.nextInteger(1, 1000),
  };
}

export function generateImportedRound(random: Random, lineup: Lineup): RoundInput {
  const details = { dealerPlayerId: lineup.dealerPlayerId, ...generateDeclaration(random, lineup) };
  const otherDeltas = lineup.dealtPlayerIds.slice(1).map(() => random.nextInteger(-2000, 2000));
  // Unary minus would give -0 for a sum of 0, and toEqual distinguishes -0 from 0.
  const deltas = [0 - sum(otherDeltas), ...otherDeltas];
  return {
    kind: 'imported',
    ...lineup,
    ...mapValues(details, (value) => random.pickItem([value, null])),
    deltas: zipObject(lineup.dealtPlayerIds, deltas),
  };
}
