import { type PointsError, resolveTakerPoints } from './points-input';
import { createFailure, createSuccess, type Result } from './result';
import { type ContractRoundInput, hasPartnerStep, type PassedRoundInput } from './round';
import {
  type DraftContext,
  getDraftLineup,
  getDraftThreshold,
  type RoundDraft,
} from './round-draft';

export type DraftError =
  | PointsError
  | {
      kind:
        | 'missingTaker'
        | 'missingContract'
        | 'missingPartner'
        | 'missingOudlers'
        | 'missingPoints'
        | 'missingMargin'
        | 'missingCards';
    };

export const MISSING_POINTS_KINDS = {
  points: 'missingPoints',
  margin: 'missingMargin',
  cards: 'missingCards',
} as const;

/** Converts a reconciled draft to a round, or reports its first missing or invalid step. */
export function resolveDraft(
  draft: RoundDraft,
  context: DraftContext,
): Result<ContractRoundInput | PassedRoundInput, DraftError> {
  const lineup = getDraftLineup(draft, context);
  if (draft.isPassed) {
    return createSuccess({ kind: 'passed', ...lineup });
  }
  const { takerId, contract, call, oudlers, points, bonuses } = draft;
  if (takerId === null) {
    return createFailure({ kind: 'missingTaker' });
  }
  if (contract === null) {
    return createFailure({ kind: 'missingContract' });
  }
  if (hasPartnerStep(lineup) && call === null) {
    return createFailure({ kind: 'missingPartner' });
  }
  if (oudlers === null) {
    return createFailure({ kind: points.mode === 'cards' ? 'missingCards' : 'missingOudlers' });
  }
  const takerPoints = resolveTakerPoints(points, getDraftThreshold(draft, context.rules));
  if (!takerPoints.ok) {
    return takerPoints;
  }
  if (takerPoints.value === null) {
    return createFailure({ kind: MISSING_POINTS_KINDS[points.mode] });
  }
  return createSuccess({
    kind: 'contract',
    ...lineup,
    ...bonuses,
    takerId,
    contract,
    partnerId: call?.partnerId ?? null,
    oudlers,
    takerPoints: takerPoints.value,
  });
}
