import { countBy, uniq, xor } from 'es-toolkit/array';

import { type } from './arktype';
import {
  MAX_DEALT_PLAYER_COUNT,
  MAX_IMPORTED_DELTA,
  MAX_PENALTY_AMOUNT,
  MIN_DEALT_PLAYER_COUNT,
} from './limits';
import type { PlayerId } from './player';
import { createFailure, createSuccess, type Result } from './result';
import {
  allowsSecondPoignee,
  CHELEM_VALUES,
  type ContractRoundInput,
  CONTRACTS,
  getParticipantIds,
  hasPartnerStep,
  type ImportedRoundInput,
  OUDLER_COUNTS,
  PETIT_AU_BOUT_VALUES,
  POIGNEE_VALUES,
  type RoundInput,
} from './round';
import { sumDeltas } from './scoring';

export interface InvalidRoundError {
  kind: 'invalidRound';
  field: string;
}

/** Maps a field name to whether its value is consistent with the rest of the round. */
type FieldChecks = Record<string, boolean>;

const MAX_MISERE_COUNT_PER_PLAYER = 2;

export const takerPointsSchema = type('0 <= number <= 91').narrow((points) =>
  Number.isInteger(points * 2),
);
export const penaltyAmountSchema = type('number.integer >= 1').atMost(MAX_PENALTY_AMOUNT);
export const importedDeltaSchema = type('number.integer')
  .atLeast(-MAX_IMPORTED_DELTA)
  .atMost(MAX_IMPORTED_DELTA);

const contractSchema = type.enumerated(...CONTRACTS);
const oudlerCountSchema = type.enumerated(...OUDLER_COUNTS);
const poigneeSchema = type.enumerated(...POIGNEE_VALUES);

const lineupSchema = type({
  dealerPlayerId: 'string',
  dealtPlayerIds: type('string[]')
    .atLeastLength(MIN_DEALT_PLAYER_COUNT)
    .atMostLength(MAX_DEALT_PLAYER_COUNT),
  deadPlayerIds: 'string[]',
});

const SCHEMA_BY_KIND = {
  passed: lineupSchema,
  penalty: lineupSchema.merge({ penalizedPlayerId: 'string', penaltyAmount: penaltyAmountSchema }),
  contract: lineupSchema.merge({
    takerId: 'string',
    contract: contractSchema,
    partnerId: 'string | null',
    oudlers: oudlerCountSchema,
    takerPoints: takerPointsSchema,
    petitAuBout: type.enumerated(...PETIT_AU_BOUT_VALUES),
    poigneeAttack: poigneeSchema,
    poigneeDefense: poigneeSchema,
    secondPoignee: poigneeSchema,
    chelem: type.enumerated(...CHELEM_VALUES),
    miseres: 'string[]',
  }),
  imported: type({
    dealerPlayerId: 'string | null',
    dealtPlayerIds: 'string[] >= 1',
    deadPlayerIds: 'string[]',
    takerId: 'string | null',
    contract: contractSchema.or('null'),
    partnerId: 'string | null',
    oudlers: oudlerCountSchema.or('null'),
    takerPoints: takerPointsSchema.or('null'),
    deltas: { '[string]': importedDeltaSchema },
  }),
};

function checkLineup(round: RoundInput, seatedPlayerIds: readonly PlayerId[]): FieldChecks {
  const participantIds = getParticipantIds(round);
  return {
    dealtPlayerIds:
      uniq(participantIds).length === participantIds.length &&
      participantIds.every((playerId) => seatedPlayerIds.includes(playerId)),
    dealerPlayerId: round.dealerPlayerId === null || participantIds.includes(round.dealerPlayerId),
  };
}

function checkAttack({
  takerId,
  partnerId,
  dealtPlayerIds,
}: ContractRoundInput | ImportedRoundInput): FieldChecks {
  return {
    takerId: takerId === null || dealtPlayerIds.includes(takerId),
    partnerId: partnerId === null || (partnerId !== takerId && dealtPlayerIds.includes(partnerId)),
  };
}

function checkContract(round: ContractRoundInput): FieldChecks {
  const misereCounts = Object.entries(countBy(round.miseres, (playerId) => playerId));
  return {
    partnerId: round.partnerId === null || hasPartnerStep(round),
    secondPoignee: round.secondPoignee === 'none' || allowsSecondPoignee(round),
    miseres: misereCounts.every(
      ([playerId, count]) =>
        round.dealtPlayerIds.includes(playerId) && count <= MAX_MISERE_COUNT_PER_PLAYER,
    ),
  };
}

function checkImportedDeltas({ deltas, dealtPlayerIds }: ImportedRoundInput): FieldChecks {
  return {
    deltas: xor(Object.keys(deltas), dealtPlayerIds).length === 0 && sumDeltas(deltas) === 0,
  };
}

function listKindChecks(round: RoundInput): FieldChecks[] {
  switch (round.kind) {
    case 'contract':
      return [checkAttack(round), checkContract(round)];
    case 'imported':
      return [checkAttack(round), checkImportedDeltas(round)];
    case 'penalty':
      return [{ penalizedPlayerId: round.dealtPlayerIds.includes(round.penalizedPlayerId) }];
    case 'passed':
      return [];
  }
}

/** Checks value ranges, then consistency between fields. The error names the first invalid field. */
export function validateRoundInput<Input extends RoundInput>(
  round: Input,
  seatedPlayerIds: readonly PlayerId[],
): Result<Input, InvalidRoundError> {
  const schemaOutput = SCHEMA_BY_KIND[round.kind](round);
  if (schemaOutput instanceof type.errors) {
    return createFailure({ kind: 'invalidRound', field: String(schemaOutput.issues[0]?.path[0]) });
  }
  const failedCheck = [checkLineup(round, seatedPlayerIds), ...listKindChecks(round)]
    .flatMap((checks) => Object.entries(checks))
    .find(([, isValid]) => !isValid);
  return failedCheck
    ? createFailure({ kind: 'invalidRound', field: failedCheck[0] })
    : createSuccess(round);
}
