import { sum, sumBy } from 'es-toolkit/math';

import type { PlayerId } from './player';
import {
  type Bonuses,
  type ContractDeclaration,
  type Deltas,
  type ImportedRoundInput,
  listPoignees,
  type PenaltyRoundInput,
  type Poignee,
  type RoundInput,
} from './round';
import type { RuleSet } from './rule-set';

export interface ContractScoringInput extends ContractDeclaration, Omit<Bonuses, 'secondPoignee'> {
  kind: 'contract';
  dealtPlayerIds: PlayerId[];
  secondPoignee?: Poignee;
  pousseMultiplier: number;
}

type ScoringInput =
  | ContractScoringInput
  | { kind: 'passed'; dealtPlayerIds: PlayerId[] }
  | Pick<PenaltyRoundInput, 'kind' | 'dealtPlayerIds' | 'penalizedPlayerId' | 'penaltyAmount'>
  | Pick<ImportedRoundInput, 'kind' | 'deltas'>;

export interface ContractOutcome {
  /** Depends on `pointMargin` alone: a won contract can have a negative score. */
  isWon: boolean;
  /** `takerPoints` minus the threshold, in steps of 0.5. */
  pointMargin: number;
  /** The unsigned integer that players announce. The half point goes to the winning side. */
  announcedMargin: number;
}

/** Every `…Score` is signed from the attack's side and excludes `pousseMultiplier`. */
export interface ScoreBreakdown extends ContractOutcome {
  /** `announcedMargin` rounded to `marginRoundingStep`. */
  roundedMargin: number;
  /** `rules.base`, or the contract's fixed value. */
  base: number;
  /** 1 when `scoringMethod` is `fixedValue`. */
  multiplier: number;
  contractScore: number;
  petitScore: number;
  poigneeScores: { poignee: Exclude<Poignee, 'none'>; score: number }[];
  chelemScore: number;
  /** The sum of the scores above, paid by each defender. */
  signedScore: number;
  /** The declarations that count: none when `miseryEnabled` is false. */
  scoredMiseres: PlayerId[];
  deltas: Deltas;
}

const PETIT_SIGNS = { none: 0, attack: 1, defense: -1 } as const;

/** Rounds the product half away from zero, and never returns -0. */
function multiplyScore(score: number, factor: number): number {
  const product = score * factor;
  return product === 0 ? 0 : Math.sign(product) * Math.round(Math.abs(product));
}

function buildDeltas(playerIds: PlayerId[], getDelta: (playerId: PlayerId) => number): Deltas {
  return Object.fromEntries(playerIds.map((playerId) => [playerId, getDelta(playerId)]));
}

/** The number of times `playerId` receives `signedScore`. */
function getShareCount(round: ContractScoringInput, playerId: PlayerId): number {
  if (playerId === round.takerId) {
    return round.partnerId ? 2 : round.dealtPlayerIds.length - 1;
  }
  return playerId === round.partnerId ? 1 : -1;
}

/** The number of times `playerId` receives `miseryValue`. */
function getMisereShareCount(
  miseres: PlayerId[],
  playerId: PlayerId,
  dealtPlayerCount: number,
): number {
  return sumBy(miseres, (declarerId) => (declarerId === playerId ? dealtPlayerCount - 1 : -1));
}

export function calculateContractOutcome(
  { takerPoints, oudlers }: Pick<ContractDeclaration, 'takerPoints' | 'oudlers'>,
  rules: RuleSet,
): ContractOutcome {
  const pointMargin = takerPoints - rules.thresholds[oudlers];
  return {
    isWon: pointMargin >= 0,
    pointMargin,
    announcedMargin: Math.ceil(Math.abs(pointMargin)),
  };
}

/** `null` unless `round` is a contract, or an imported round with oudlers and points. */
export function findContractOutcome(round: RoundInput, rules: RuleSet): ContractOutcome | null {
  if (round.kind === 'passed' || round.kind === 'penalty') {
    return null;
  }
  const { takerPoints, oudlers } = round;
  return takerPoints === null || oudlers === null
    ? null
    : calculateContractOutcome({ takerPoints, oudlers }, rules);
}

export function calculateScoreBreakdown(
  round: ContractScoringInput,
  rules: RuleSet,
): ScoreBreakdown {
  const outcome = calculateContractOutcome(round, rules);
  const contractSign = outcome.isWon ? 1 : -1;
  const roundedMargin =
    Math.round(outcome.announcedMargin / rules.marginRoundingStep) * rules.marginRoundingStep;

  const isFixedValue = rules.scoringMethod === 'fixedValue';
  const base = isFixedValue ? rules.contractValues[round.contract] : rules.base;
  const multiplier = isFixedValue ? 1 : rules.multipliers[round.contract];

  const contractScore = multiplyScore(base + roundedMargin, contractSign * multiplier);
  const petitScore = multiplyScore(rules.petitBonus, PETIT_SIGNS[round.petitAuBout] * multiplier);
  const poigneeScores = listPoignees(round).map((poignee) => ({
    poignee,
    score: multiplyScore(rules.poignee[poignee], contractSign),
  }));
  const chelemScore = round.chelem === 'none' ? 0 : rules.chelem[round.chelem];
  const signedScore =
    contractScore + petitScore + sumBy(poigneeScores, ({ score }) => score) + chelemScore;

  const scoredMiseres = rules.miseryEnabled ? round.miseres : [];
  const deltas = buildDeltas(round.dealtPlayerIds, (playerId) => {
    const contractDelta = signedScore * getShareCount(round, playerId);
    const misereDelta =
      rules.miseryValue * getMisereShareCount(scoredMiseres, playerId, round.dealtPlayerIds.length);
    return multiplyScore(contractDelta + misereDelta, round.pousseMultiplier);
  });

  return {
    ...outcome,
    roundedMargin,
    base,
    multiplier,
    contractScore,
    petitScore,
    poigneeScores,
    chelemScore,
    signedScore,
    scoredMiseres,
    deltas,
  };
}

export function calculateRoundDeltas(round: ScoringInput, rules: RuleSet): Deltas {
  switch (round.kind) {
    case 'contract':
      return calculateScoreBreakdown(round, rules).deltas;
    case 'passed':
      return buildDeltas(round.dealtPlayerIds, () => 0);
    case 'penalty':
      return buildDeltas(round.dealtPlayerIds, (playerId) =>
        playerId === round.penalizedPlayerId
          ? -round.penaltyAmount * (round.dealtPlayerIds.length - 1)
          : round.penaltyAmount,
      );
    case 'imported':
      return round.deltas;
  }
}

export function sumDeltas(deltas: Deltas): number {
  return sum(Object.values(deltas));
}
