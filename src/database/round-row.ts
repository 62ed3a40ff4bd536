import type { PlayerId } from '@/domain/player';
import type { Round } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';
import { findContractOutcome } from '@/domain/scoring';

import type { rounds } from './schema';

type RoundRow = Omit<typeof rounds.$inferSelect, 'rowId' | 'gameId' | 'roundIndex'>;
export type DeltaEntry = [playerId: PlayerId, delta: number];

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

export class InvalidRowError extends Error {}

function requireColumn<Column extends keyof RoundRow>(
  row: RoundRow,
  column: Column,
): NonNullable<RoundRow[Column]> {
  const value = row[column];
  if (value === null) {
    throw new InvalidRowError(
      `Column ${column} must not be NULL for kind=${row.kind} (roundId=${row.id})`,
    );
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

/** `deltaEntries` are ordered by `dealtIndex`. */
export function convertRowToRound(row: RoundRow, deltaEntries: DeltaEntry[]): Round {
  const sharedFields = {
    id: row.id,
    createdAt: row.createdAt,
    ruleSetRevisionId: row.ruleSetRevisionId,
    pousseMultiplier: row.pousseMultiplier,
    deadPlayerIds: row.deadPlayerIds,
    dealtPlayerIds: deltaEntries.map(([playerId]) => playerId),
    deltas: Object.fromEntries(deltaEntries),
  };
  if (row.kind === 'imported') {
    const { kind, dealerPlayerId, takerId, contract, partnerId, oudlers, takerPoints } = row;
    return {
      kind,
      ...sharedFields,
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
      return { kind: 'passed', ...sharedFields, dealerPlayerId };
    case 'penalty':
      return {
        kind: 'penalty',
        ...sharedFields,
        dealerPlayerId,
        penalizedPlayerId: requireColumn(row, 'penalizedPlayerId'),
        penaltyAmount: requireColumn(row, 'penaltyAmount'),
      };
    case 'contract':
      return {
        kind: 'contract',
        ...sharedFields,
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
