import { compact, sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import type { Game } from '@/domain/game';
import { createPlaceholderPlayerId, type GameTransfer } from '@/domain/game-transfer';
import { MAX_ACTIVE_PLAYER_COUNT, MAX_ROUND_COUNT } from '@/domain/limits';
import type { PlayerId } from '@/domain/player';
import { collectResults, createFailure, createSuccess, type Result } from '@/domain/result';
import { isPlayedRound } from '@/domain/round-numbering';
import { DEFAULT_RULE_SET } from '@/domain/rule-set';
import { getNextDealerId, type Seat } from '@/domain/seating';

import type { CsvError } from './csv-error';
import type { ScoreSheet } from './csv-import';
import type { ScoreRow } from './csv-row';
import { convertRowToRound } from './score-row-conversion';

export interface ScoreSheetOptions {
  rowMode: 'deltas' | 'runningTotals';
  createdAt: number;
}

function convertTotalsToDeltas(rows: ScoreRow[]): ScoreRow[] {
  let previousTotals: ScoreRow['scores'] = {};
  return rows.map((row) => {
    const deltas = mapValues(
      row.scores,
      (total, playerId) => total - (previousTotals[playerId] ?? 0),
    );
    previousTotals = { ...previousTotals, ...row.scores };
    return { ...row, scores: deltas };
  });
}

/** Beyond the table's capacity, those who played least recently are paused. */
function createSeats(playerIds: PlayerId[], rows: ScoreRow[]): Seat[] {
  const entries = playerIds.map((playerId) => ({
    playerId,
    lastRowIndex: rows.findLastIndex(({ scores }) => playerId in scores),
  }));
  const activeEntries = sortBy(entries, ['lastRowIndex']).slice(-MAX_ACTIVE_PLAYER_COUNT);
  return entries.map((entry) => ({
    playerId: entry.playerId,
    state: activeEntries.includes(entry) ? 'active' : 'paused',
  }));
}

/** Builds a finished game with the official rules and placeholder ids. */
export function convertScoreSheet(
  { players, rows, unlabelledTotalRow }: ScoreSheet,
  { rowMode, createdAt }: ScoreSheetOptions,
): Result<GameTransfer, CsvError> {
  const playerIds = players.map(({ id }) => id);
  const deltaRows =
    rowMode === 'deltas' ? rows : convertTotalsToDeltas(compact([...rows, unlabelledTotalRow]));
  if (deltaRows.length > MAX_ROUND_COUNT) {
    return createFailure({ kind: 'tooManyRounds', limit: MAX_ROUND_COUNT });
  }
  const rounds = collectResults(deltaRows.map((row) => convertRowToRound(row, playerIds)));
  if (!rounds.ok) {
    return rounds;
  }
  const seats = createSeats(playerIds, deltaRows);
  const firstDealerId = rounds.value[0]?.dealerPlayerId;
  const lastDealerId =
    rounds.value.findLast(isPlayedRound)?.dealerPlayerId ??
    createPlaceholderPlayerId(players.length - 1);
  const game: Game = {
    id: 'csv',
    sourceGameId: null,
    title: null,
    endCondition: null,
    createdAt,
    updatedAt: createdAt,
    status: 'finished',
    firstDealerSeat: firstDealerId ? playerIds.indexOf(firstDealerId) : 0,
    dealerPlayerId: getNextDealerId(seats, lastDealerId),
    seats,
    ruleSetRevisions: [DEFAULT_RULE_SET],
    rounds: rounds.value.map((round, roundIndex) => ({
      ...round,
      id: `round-${roundIndex + 1}`,
      createdAt,
      ruleSetRevisionId: 0,
      pousseMultiplier: 1,
    })),
  };
  return createSuccess({ game, players });
}
