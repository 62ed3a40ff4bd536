import { type DraftError, resolveDraft } from '@/domain/draft-resolution';
import { createSuccess, type Result } from '@/domain/result';
import type { ContractRoundInput, Deltas, PassedRoundInput } from '@/domain/round';
import type { DraftContext, RoundDraft } from '@/domain/round-draft';
import {
  calculateRoundDeltas,
  calculateScoreBreakdown,
  type ScoreBreakdown,
} from '@/domain/scoring';

export interface ContractPreview {
  round: ContractRoundInput;
  breakdown: ScoreBreakdown;
  pousseMultiplier: number;
}

export interface DraftPreview {
  round: ContractRoundInput | PassedRoundInput;
  deltas: Deltas;
  /** `null` for an all-passed round. */
  contract: ContractPreview | null;
}

export function previewDraft(
  draft: RoundDraft,
  context: DraftContext,
  pousseMultiplier: number,
): Result<DraftPreview, DraftError> {
  const resolution = resolveDraft(draft, context);
  if (!resolution.ok) {
    return resolution;
  }
  const round = resolution.value;
  if (round.kind === 'passed') {
    return createSuccess({
      round,
      deltas: calculateRoundDeltas(round, context.rules),
      contract: null,
    });
  }
  const breakdown = calculateScoreBreakdown({ ...round, pousseMultiplier }, context.rules);
  return createSuccess({
    round,
    deltas: breakdown.deltas,
    contract: { round, breakdown, pousseMultiplier },
  });
}
