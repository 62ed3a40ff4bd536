import { isEqual } from 'es-toolkit/predicate';

import type { PlayerId } from '@/domain/player';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Deltas, ImportedRoundInput, RoundInput } from '@/domain/round';
import { validateRoundInput } from '@/domain/round-validation';
import { DEFAULT_RULE_SET } from '@/domain/rule-set';
import { calculateRoundDeltas, sumDeltas } from '@/domain/scoring';

import type { CsvError } from './csv-error';
import type { ScoreRow } from './csv-row';

type SheetRound = Exclude<RoundInput, { kind: 'contract' }> & { deltas: Deltas };

function buildImportedRound({ details, scores: deltas }: ScoreRow): ImportedRoundInput {
  const { dealerPlayerId, takerId, partnerId } = details;
  return {
    kind: 'imported',
    ...details,
    partnerId: partnerId === takerId ? null : partnerId,
    dealtPlayerIds: Object.keys(deltas),
    deadPlayerIds: dealerPlayerId === null || dealerPlayerId in deltas ? [] : [dealerPlayerId],
    deltas,
  };
}

/** `round` as a round of `kind`, or `null` if it lacks a field that `kind` requires. */
function changeRoundKind(round: ImportedRoundInput, kind: ScoreRow['kind']): SheetRound | null {
  const { dealerPlayerId, dealtPlayerIds, deadPlayerIds, deltas } = round;
  if (kind === 'imported' || dealerPlayerId === null) {
    return null;
  }
  const sharedFields = { dealerPlayerId, dealtPlayerIds, deadPlayerIds, deltas };
  if (kind === 'passed') {
    return { kind, ...sharedFields };
  }
  const [penalizedPlayerId] = Object.entries(deltas).find(([, delta]) => delta < 0) ?? [];
  const penaltyAmount = Math.max(...Object.values(deltas));
  return penalizedPlayerId ? { kind, ...sharedFields, penalizedPlayerId, penaltyAmount } : null;
}

/** A row becomes an all-passed round or a penalty only if that gives exactly its scores. */
export function convertRowToRound(
  row: ScoreRow,
  playerIds: PlayerId[],
): Result<SheetRound, CsvError> {
  const { rowNumber, scores } = row;
  const sum = sumDeltas(scores);
  if (sum !== 0) {
    return createFailure({ kind: 'csvUnbalancedRow', rowNumber, sum });
  }
  const importedRound = buildImportedRound(row);
  const round = [changeRoundKind(importedRound, row.kind), importedRound].find(
    (candidate) =>
      candidate !== null &&
      validateRoundInput(candidate, playerIds).ok &&
      isEqual(calculateRoundDeltas(candidate, DEFAULT_RULE_SET), scores),
  );
  return round ? createSuccess(round) : createFailure({ kind: 'csvInconsistentRow', rowNumber });
}
