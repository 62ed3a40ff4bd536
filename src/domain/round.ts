import { MAX_DEALT_PLAYER_COUNT, MIN_DEALT_PLAYER_COUNT } from './limits';
import type { PlayerId } from './player';
import type { RuleSet } from './rule-set';

// Game codes and files store indexes into these arrays: append new values, never reorder.
export const CONTRACTS = ['petite', 'pousse', 'garde', 'gardeSans', 'gardeContre'] as const;
export const OUDLER_COUNTS = [0, 1, 2, 3] as const;
export const SIDES = ['attack', 'defense'] as const;
export const PETIT_AU_BOUT_VALUES = ['none', ...SIDES] as const;
export const POIGNEE_VALUES = ['none', 'simple', 'double', 'triple'] as const;
export const CHELEM_VALUES = [
  'none',
  'announcedMade',
  'unannouncedMade',
  'announcedFailed',
  'defense',
] as const;

export type Contract = (typeof CONTRACTS)[number];
export type OudlerCount = (typeof OUDLER_COUNTS)[number];
export type Side = (typeof SIDES)[number];
export type PetitAuBout = (typeof PETIT_AU_BOUT_VALUES)[number];
export type Poignee = (typeof POIGNEE_VALUES)[number];
export type Chelem = (typeof CHELEM_VALUES)[number];

export type RoundId = string;

/** One integer per dealt player, summing to 0. Dead, paused and absent players have no entry. */
export type Deltas = Record<PlayerId, number>;

/** The players of one round. The dealer is either dealt in or dead. */
export interface Lineup {
  dealerPlayerId: PlayerId;
  dealtPlayerIds: PlayerId[];
  deadPlayerIds: PlayerId[];
}

export interface ContractDeclaration {
  takerId: PlayerId;
  contract: Contract;
  /** `null` when the taker plays alone, which is always the case below 5 dealt players. */
  partnerId: PlayerId | null;
  /** Oudlers in the attack's pile at the end of the round. */
  oudlers: OudlerCount;
  takerPoints: number;
}

export interface Bonuses {
  petitAuBout: PetitAuBout;
  poigneeAttack: Poignee;
  poigneeDefense: Poignee;
  /** Belongs to the one side that has a first poignée. */
  secondPoignee: Poignee;
  chelem: Chelem;
  /** An id that occurs twice is a double Misère. */
  miseres: PlayerId[];
}

export interface ContractRoundInput extends Lineup, ContractDeclaration, Bonuses {
  kind: 'contract';
}

export interface PassedRoundInput extends Lineup {
  kind: 'passed';
}

export interface PenaltyRoundInput extends Lineup {
  kind: 'penalty';
  penalizedPlayerId: PlayerId;
  penaltyAmount: number;
}

/** A CSV row. Its deltas are inputs; the other fields are informational. */
export interface ImportedRoundInput extends Omit<Lineup, 'dealerPlayerId'> {
  kind: 'imported';
  dealerPlayerId: PlayerId | null;
  takerId: PlayerId | null;
  contract: Contract | null;
  partnerId: PlayerId | null;
  oudlers: OudlerCount | null;
  takerPoints: number | null;
  deltas: Deltas;
}

export type RoundInput =
  ContractRoundInput | PassedRoundInput | PenaltyRoundInput | ImportedRoundInput;

export interface RoundMetadata {
  id: RoundId;
  createdAt: number;
  /** Index into `Game.ruleSetRevisions`. */
  ruleSetRevisionId: number;
}

export type UnscoredRound = RoundInput & RoundMetadata;

/** `pousseMultiplier` is 1 unless `kind` is `contract`. */
export type Round = UnscoredRound & { pousseMultiplier: number; deltas: Deltas };

export const NO_BONUSES: Bonuses = {
  petitAuBout: 'none',
  poigneeAttack: 'none',
  poigneeDefense: 'none',
  secondPoignee: 'none',
  chelem: 'none',
  miseres: [],
};

/** Dealt and dead players. */
export function getParticipantIds(
  lineup: Pick<Lineup, 'dealtPlayerIds' | 'deadPlayerIds'>,
): PlayerId[] {
  return [...lineup.dealtPlayerIds, ...lineup.deadPlayerIds];
}

export function hasPartnerStep(lineup: Pick<Lineup, 'dealtPlayerIds'>): boolean {
  return lineup.dealtPlayerIds.length === MAX_DEALT_PLAYER_COUNT;
}

/** A round holds two poignées at most, so a second one requires a first on exactly one side. */
export function allowsSecondPoignee(
  bonuses: Pick<Bonuses, 'poigneeAttack' | 'poigneeDefense'>,
): boolean {
  return (bonuses.poigneeAttack === 'none') !== (bonuses.poigneeDefense === 'none');
}

export function hasValidDealtPlayerCount({
  dealtPlayerIds,
}: Pick<Lineup, 'dealtPlayerIds'>): boolean {
  return (
    dealtPlayerIds.length >= MIN_DEALT_PLAYER_COUNT &&
    dealtPlayerIds.length <= MAX_DEALT_PLAYER_COUNT
  );
}

/** Copies the lineup out of a round, without the round's other fields. */
export function getLineup({ dealerPlayerId, dealtPlayerIds, deadPlayerIds }: Lineup): Lineup {
  return { dealerPlayerId, dealtPlayerIds, deadPlayerIds };
}

/** The poignées shown by either side. */
export function listPoignees({
  poigneeAttack,
  poigneeDefense,
  secondPoignee = 'none',
}: Pick<Bonuses, 'poigneeAttack' | 'poigneeDefense'> & Partial<Bonuses>): Exclude<
  Poignee,
  'none'
>[] {
  return [poigneeAttack, poigneeDefense, secondPoignee].filter((poignee) => poignee !== 'none');
}

/** A declaration stays editable after the rule is switched off, although it no longer scores. */
export function allowsMisere(bonuses: Pick<Bonuses, 'miseres'>, rules: RuleSet): boolean {
  return rules.miseryEnabled || bonuses.miseres.length > 0;
}
