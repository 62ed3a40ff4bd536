import type { Round } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';
import { findContractOutcome } from '@/domain/scoring';

import type { roundDeltas, rounds } from './schema';

type RoundRow = Omit<typeof rounds.$inferSelect, 'rowId' | 'gameId' | 'roundIndex'>;
type DeltaRow = Pick<typeof roundDeltas.$inferSelect, 'playerId' | 'delta'>;

const KIND_SPECIFIC_DEFAULTS = {
  takerId: null,
  contract: null,
  partnerId: null,
  oudlers: null,
  takerPoints: null,
  petitAuBout: null,
  poigneeAttack: null,
  poigneeDefense: null,
  secondPoignee: null,
  chelem: null,
  miseres: [],
  penalizedPlayerId: null,
  penaltyAmount: null,
} satisfies Partial<RoundRow>;

function requireColumn<Column extends keyof RoundRow>(
  row: RoundRow,
  column: Column,
): NonNullable<RoundRow[Column]> {
  const value = row[column];
  if (value === null) {
    throw new Error(`Column ${column} must not be NULL for kind=${row.kind} (roundId=${row.id})`);
  }
  return value;
}

export function convertRoundToRow(round: Round, rules: RuleSet): RoundRow {
  return {
    ...KIND_SPECIFIC_DEFAULTS,
    ...round,
    pointMargin: findContractOutcome(round, rules)?.pointMargin ?? null,
  };
}

/** `deltaRows` are ordered by `dealtIndex`. */
export function convertRowToRound(row: RoundRow, deltaRows: DeltaRow[]): Round {
  const sharedFields = {
    id: row.id,
    createdAt: row.createdAt,
    ruleSetRevisionId: row.ruleSetRevisionId,
    pousseMultiplier: row.pousseMultiplier,
    deadPlayerIds: row.deadPlayerIds,
    dealtPlayerIds: deltaRows.map(({ playerId }) => playerId),
    deltas: Object.fromEntries(deltaRows.map(({ playerId, delta }) => [playerId, delta])),
  };
  if (row.kind === 'imported') {
    const { kind, dealerPlayerId, takerId, contract, partnerId, oudlers, takerPoints } = row;
    return {
      ...sharedFields,
      kind,
      dealerPlayerId,
      takerId,
      contract,
      partnerId,
      oudlers,
      takerPoints,
    };
  }
  const dealerPlayerId = requireColumn(row, 'dealerPlayerId');
  switch (row.kind) {
    case 'passed':
      return { ...sharedFields, kind: 'passed', dealerPlayerId };
    case 'penalty':
      return {
        ...sharedFields,
        kind: 'penalty',
        dealerPlayerId,
        penalizedPlayerId: requireColumn(row, 'penalizedPlayerId'),
        penaltyAmount: requireColumn(row, 'penaltyAmount'),
      };
    case 'contract':
      return {
        ...sharedFields,
        kind: 'contract',
        dealerPlayerId,
        takerId: requireColumn(row, 'takerId'),
        contract: requireColumn(row, 'contract'),
        partnerId: row.partnerId,
        oudlers: requireColumn(row, 'oudlers'),
        takerPoints: requireColumn(row, 'takerPoints'),
        petitAuBout: requireColumn(row, 'petitAuBout'),
        poigneeAttack: requireColumn(row, 'poigneeAttack'),
        poigneeDefense: requireColumn(row, 'poigneeDefense'),
        secondPoignee: requireColumn(row, 'secondPoignee'),
        chelem: requireColumn(row, 'chelem'),
        miseres: row.miseres,
      };
  }
}
