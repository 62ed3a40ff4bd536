import { dropRightWhile } from 'es-toolkit/array';

import type { PlayerId } from '@/domain/player';
import {
  type Bonuses,
  CHELEM_VALUES,
  type ContractDeclaration,
  CONTRACTS,
  type ImportedRoundInput,
  OUDLER_COUNTS,
  PETIT_AU_BOUT_VALUES,
  POIGNEE_VALUES,
  type RoundInput,
  type UnscoredRound,
} from '@/domain/round';

import { type EncodedRound, getItemAt, PayloadError } from './payload-schema';
import {
  type ContextFields,
  decodeRoundContext,
  encodeRoundContext,
  type EncodingScope,
} from './round-context-encoding';

type Field = number | null;
type PartialDeclaration = Pick<ImportedRoundInput, keyof ContractDeclaration>;

const ROUND_KINDS = ['contract', 'passed', 'penalty', 'imported'] as const;
const DECLARATION_FIELD_COUNT = 5;

function requireField<Value>(value: Value | null | undefined, fieldName: string): Value {
  if (value === null || value === undefined) {
    throw new PayloadError(`Round field ${fieldName} must be present, got ${String(value)}`);
  }
  return value;
}

function encodeDeclaration(round: PartialDeclaration, playerIds: PlayerId[]): Field[] {
  const { takerId, partnerId, contract, oudlers, takerPoints } = round;
  const getSeatIndex = (playerId: PlayerId | null): Field =>
    playerId === null ? null : playerIds.indexOf(playerId);
  return [
    contract && CONTRACTS.indexOf(contract),
    oudlers,
    getSeatIndex(takerId),
    getSeatIndex(partnerId ?? takerId),
    takerPoints === null ? null : takerPoints * 2,
  ];
}

function decodeDeclaration(fields: Field[], playerIds: PlayerId[]): PartialDeclaration {
  const [
    contractIndex = null,
    oudlers = null,
    takerIndex = null,
    partnerIndex = null,
    halfPoints = null,
  ] = fields;
  return {
    contract: contractIndex === null ? null : getItemAt(CONTRACTS, contractIndex),
    oudlers: oudlers === null ? null : getItemAt(OUDLER_COUNTS, oudlers),
    takerId: takerIndex === null ? null : getItemAt(playerIds, takerIndex),
    partnerId:
      partnerIndex === null || partnerIndex === takerIndex
        ? null
        : getItemAt(playerIds, partnerIndex),
    takerPoints: halfPoints === null ? null : halfPoints / 2,
  };
}

function encodeBonuses(bonuses: Bonuses, playerIds: PlayerId[]): Field[] {
  const fields = [
    PETIT_AU_BOUT_VALUES.indexOf(bonuses.petitAuBout),
    POIGNEE_VALUES.indexOf(bonuses.poigneeAttack),
    POIGNEE_VALUES.indexOf(bonuses.poigneeDefense),
    POIGNEE_VALUES.indexOf(bonuses.secondPoignee),
    CHELEM_VALUES.indexOf(bonuses.chelem),
  ];
  return bonuses.miseres.length > 0
    ? [...fields, ...bonuses.miseres.map((playerId) => playerIds.indexOf(playerId))]
    : dropRightWhile(fields, (field) => field === 0);
}

function decodeBonuses(fields: Field[], playerIds: PlayerId[]): Bonuses {
  const [
    petitAuBout = 0,
    poigneeAttack = 0,
    poigneeDefense = 0,
    secondPoignee = 0,
    chelem = 0,
    ...miseres
  ] = fields;
  return {
    petitAuBout: getItemAt(PETIT_AU_BOUT_VALUES, petitAuBout),
    poigneeAttack: getItemAt(POIGNEE_VALUES, poigneeAttack),
    poigneeDefense: getItemAt(POIGNEE_VALUES, poigneeDefense),
    secondPoignee: getItemAt(POIGNEE_VALUES, secondPoignee),
    chelem: getItemAt(CHELEM_VALUES, chelem),
    miseres: miseres.map((seatIndex) => getItemAt(playerIds, seatIndex)),
  };
}

function encodeKindFields(round: RoundInput, playerIds: PlayerId[]): Field[] {
  switch (round.kind) {
    case 'contract':
      return [...encodeDeclaration(round, playerIds), ...encodeBonuses(round, playerIds)];
    case 'passed':
      return [];
    case 'penalty':
      return [playerIds.indexOf(round.penalizedPlayerId), round.penaltyAmount];
    case 'imported':
      return [
        ...encodeDeclaration(round, playerIds),
        ...round.dealtPlayerIds.map((playerId) => round.deltas[playerId] ?? 0),
      ];
  }
}

function decodeRoundInput(
  [kindIndex = null, ...fields]: Field[],
  context: ContextFields,
  playerIds: PlayerId[],
): RoundInput {
  const kind = getItemAt(ROUND_KINDS, kindIndex);
  const trailingFields = fields.slice(DECLARATION_FIELD_COUNT);
  if (kind === 'imported') {
    const deltas = Object.fromEntries(
      context.dealtPlayerIds.map((playerId, index) => [
        playerId,
        requireField(trailingFields[index], 'delta'),
      ]),
    );
    return { kind, ...context, ...decodeDeclaration(fields, playerIds), deltas };
  }
  const lineup = {
    ...context,
    dealerPlayerId: requireField(context.dealerPlayerId, 'dealerPlayerId'),
  };
  if (kind === 'passed') {
    return { kind, ...lineup };
  }
  if (kind === 'penalty') {
    const [seatIndex = null, penaltyAmount] = fields;
    return {
      kind,
      ...lineup,
      penalizedPlayerId: getItemAt(playerIds, seatIndex),
      penaltyAmount: requireField(penaltyAmount, 'penaltyAmount'),
    };
  }
  const { takerId, partnerId, contract, oudlers, takerPoints } = decodeDeclaration(
    fields,
    playerIds,
  );
  return {
    kind,
    ...lineup,
    ...decodeBonuses(trailingFields, playerIds),
    takerId: requireField(takerId, 'takerId'),
    partnerId,
    contract: requireField(contract, 'contract'),
    oudlers: requireField(oudlers, 'oudlers'),
    takerPoints: requireField(takerPoints, 'takerPoints'),
  };
}

export function encodeRounds(rounds: UnscoredRound[], scope: EncodingScope): EncodedRound[] {
  return rounds.map((round, roundIndex) => [
    encodeRoundContext(round, rounds[roundIndex - 1], scope),
    ROUND_KINDS.indexOf(round.kind),
    ...encodeKindFields(round, scope.playerIds),
  ]);
}

/** Throws `PayloadError`. Round ids are placeholders. */
export function decodeRounds(encodedRounds: EncodedRound[], scope: EncodingScope): UnscoredRound[] {
  const rounds: UnscoredRound[] = [];
  for (const [encodedContext, ...fields] of encodedRounds) {
    const context = decodeRoundContext(encodedContext, rounds.at(-1), scope);
    rounds.push({
      id: `round-${rounds.length + 1}`,
      ...context,
      ...decodeRoundInput(fields, context, scope.playerIds),
    });
  }
  return rounds;
}
