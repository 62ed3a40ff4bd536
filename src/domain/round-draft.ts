import { isSubset } from 'es-toolkit/array';
import { mapValues, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { PlayerId } from './player';
import {
  countAttackOudlers,
  createPointsInput,
  isPointsInputEmpty,
  type PointsInput,
} from './points-input';
import {
  allowsSecondPoignee,
  type Bonuses,
  type Contract,
  type ContractRoundInput,
  CONTRACTS,
  getParticipantIds,
  hasPartnerStep,
  type Lineup,
  NO_BONUSES,
  type OudlerCount,
  type PassedRoundInput,
} from './round';
import type { RuleSet } from './rule-set';
import type { PointsMode } from './settings';

/** `corrected` applies only while the default lineup still equals `original`. */
export type LineupCorrection = Record<'original' | 'corrected', Lineup>;

/** The state of the round form. Stored as JSON, so a change of shape needs a migration. */
export interface RoundDraft {
  lineupCorrection: LineupCorrection | null;
  isPassed: boolean;
  takerId: PlayerId | null;
  contract: Contract | null;
  /** `null` while unanswered; `{ partnerId: null }` when the taker plays alone. */
  call: { partnerId: PlayerId | null } | null;
  oudlers: OudlerCount | null;
  points: PointsInput;
  bonuses: Bonuses;
}

/** What a draft is validated against. */
export interface DraftContext {
  defaultLineup: Lineup;
  seatedPlayerIds: PlayerId[];
  rules: RuleSet;
  /** The contract of the round being edited, which stays selectable whatever `rules` say. */
  recordedContract: Contract | null;
}

export function createEmptyDraft(pointsMode: PointsMode): RoundDraft {
  return {
    lineupCorrection: null,
    isPassed: false,
    takerId: null,
    contract: null,
    call: null,
    oudlers: null,
    points: createPointsInput(pointsMode, null, null),
    bonuses: NO_BONUSES,
  };
}

export function createDraftFromRound(round: ContractRoundInput | PassedRoundInput): RoundDraft {
  if (round.kind === 'passed') {
    return { ...createEmptyDraft('points'), isPassed: true };
  }
  return {
    lineupCorrection: null,
    isPassed: false,
    takerId: round.takerId,
    contract: round.contract,
    call: hasPartnerStep(round) ? { partnerId: round.partnerId } : null,
    oudlers: round.oudlers,
    points: createPointsInput('points', round.takerPoints, null),
    bonuses: pick(round, [
      'petitAuBout',
      'poigneeAttack',
      'poigneeDefense',
      'secondPoignee',
      'chelem',
      'miseres',
    ]),
  };
}

export function isDraftEmpty(draft: RoundDraft): boolean {
  const emptyDraft = createEmptyDraft(draft.points.mode);
  return (
    isPointsInputEmpty(draft.points) && isEqual({ ...draft, points: emptyDraft.points }, emptyDraft)
  );
}

export function getSelectableContracts({
  rules,
  recordedContract,
}: Pick<DraftContext, 'rules' | 'recordedContract'>): Contract[] {
  return CONTRACTS.filter(
    (contract) =>
      contract !== 'pousse' || rules.pousseContractEnabled || contract === recordedContract,
  );
}

export function getDraftLineup(draft: RoundDraft, context: DraftContext): Lineup {
  return draft.lineupCorrection?.corrected ?? context.defaultLineup;
}

export function getDraftThreshold(
  draft: Pick<RoundDraft, 'oudlers'>,
  rules: RuleSet,
): number | null {
  return draft.oudlers === null ? null : rules.thresholds[draft.oudlers];
}

/** The call is asked again if it was "alone", or if it named the new taker. */
export function setDraftTaker(draft: RoundDraft, takerId: PlayerId): RoundDraft {
  const isCallObsolete =
    takerId !== draft.takerId &&
    draft.call !== null &&
    [null, takerId].includes(draft.call.partnerId);
  return { ...draft, isPassed: false, takerId, call: isCallObsolete ? null : draft.call };
}

/** A counted pile also determines the oudler count. */
export function setDraftPoints(draft: RoundDraft, points: PointsInput): RoundDraft {
  const countedOudlers = points.mode === 'cards' ? countAttackOudlers(points) : null;
  return { ...draft, points, oudlers: countedOudlers ?? draft.oudlers };
}

/** `correction`, or `null` if the seats have changed since it was made. */
export function validateLineupCorrection(
  correction: LineupCorrection | null,
  context: DraftContext,
): LineupCorrection | null {
  const isValid =
    correction !== null &&
    isEqual(correction.original, context.defaultLineup) &&
    isSubset(context.seatedPlayerIds, getParticipantIds(correction.corrected));
  return isValid ? correction : null;
}

/** Clears each answer that the current players, the rules or another answer no longer allow. */
export function reconcileDraft(draft: RoundDraft, context: DraftContext): RoundDraft {
  const lineupCorrection = validateLineupCorrection(draft.lineupCorrection, context);
  const lineup = lineupCorrection?.corrected ?? context.defaultLineup;
  const isDealtIn = (playerId: PlayerId): boolean => lineup.dealtPlayerIds.includes(playerId);

  const takerId = draft.takerId !== null && isDealtIn(draft.takerId) ? draft.takerId : null;
  const partnerId = draft.call?.partnerId;
  const isCallValid = partnerId ? isDealtIn(partnerId) && partnerId !== takerId : takerId !== null;
  const bonuses: Bonuses = {
    ...draft.bonuses,
    secondPoignee: allowsSecondPoignee(draft.bonuses) ? draft.bonuses.secondPoignee : 'none',
    miseres: draft.bonuses.miseres.filter(isDealtIn),
  };
  return {
    ...draft,
    lineupCorrection,
    takerId,
    contract:
      getSelectableContracts(context).find((contract) => contract === draft.contract) ?? null,
    call: hasPartnerStep(lineup) && isCallValid ? draft.call : null,
    // An unchanged reference lets the memoised bonus controls skip a render.
    bonuses: isEqual(bonuses, draft.bonuses) ? draft.bonuses : bonuses,
  };
}

export function replaceDraftPlayer(
  draft: RoundDraft,
  oldPlayerId: PlayerId,
  newPlayerId: PlayerId,
): RoundDraft {
  const replaceId = (playerId: PlayerId): PlayerId =>
    playerId === oldPlayerId ? newPlayerId : playerId;
  const replaceInLineup = (lineup: Lineup): Lineup => ({
    dealerPlayerId: replaceId(lineup.dealerPlayerId),
    dealtPlayerIds: lineup.dealtPlayerIds.map(replaceId),
    deadPlayerIds: lineup.deadPlayerIds.map(replaceId),
  });
  const { lineupCorrection, takerId, call, bonuses } = draft;
  return {
    ...draft,
    lineupCorrection: lineupCorrection && mapValues(lineupCorrection, replaceInLineup),
    takerId: takerId && replaceId(takerId),
    call: call?.partnerId ? { partnerId: replaceId(call.partnerId) } : call,
    bonuses: { ...bonuses, miseres: bonuses.miseres.map(replaceId) },
  };
}
