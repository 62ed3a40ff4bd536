import type { PlayerId } from '@/domain/player';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import {
  type Contract,
  type ContractDeclaration,
  type ImportedRoundInput,
  OUDLER_COUNTS,
} from '@/domain/round';
import { takerPointsSchema } from '@/domain/round-validation';
import { getCaseInsensitiveKey, getSearchKey, truncateText } from '@/domain/text';

import { isBlankCell, parseNumberCell, unescapeCsvName } from './csv-cells';
import type { CsvColumns } from './csv-columns';
import type { CsvCellError } from './csv-error';
import type { CsvRow } from './csv-table';

export interface ScoreRow {
  rowNumber: number;
  /** The cell of the `round` column. */
  label: string;
  /** `imported`, unless the cell of the `contract` column names an all-passed round or a penalty. */
  kind: 'imported' | 'passed' | 'penalty';
  details: Pick<ImportedRoundInput, 'dealerPlayerId' | keyof ContractDeclaration>;
  /** Deltas or running totals. A player with a blank cell has no entry. */
  scores: Record<PlayerId, number>;
}

/** Keyed by `getContractKey`, like `KINDS_BY_NAME`. */
const CONTRACTS_BY_NAME = new Map<string, Contract>([
  ['petite', 'petite'],
  ['prise', 'petite'],
  ['p', 'petite'],
  ['pousse', 'pousse'],
  ['garde', 'garde'],
  ['g', 'garde'],
  ['gardesans', 'gardeSans'],
  ['gardesanslechien', 'gardeSans'],
  ['gs', 'gardeSans'],
  ['gardecontre', 'gardeContre'],
  ['gardecontrelechien', 'gardeContre'],
  ['gc', 'gardeContre'],
]);
const KINDS_BY_NAME = new Map<string, ScoreRow['kind']>([
  ['passed', 'passed'],
  ['passe', 'passed'],
  ['penalty', 'penalty'],
  ['penalite', 'penalty'],
]);

function getContractKey(cell: string): string {
  return getSearchKey(cell).replace(/[^a-z]/g, '');
}

// Each cell parser returns `undefined` for an invalid cell.

function parseContract(cell: string): Contract | null | undefined {
  const key = getContractKey(cell);
  return KINDS_BY_NAME.has(key) ? null : CONTRACTS_BY_NAME.get(key);
}

function parseTakerPoints(cell: string): number | undefined {
  const points = parseNumberCell(cell);
  return takerPointsSchema.allows(points) ? points : undefined;
}

function parseScore(cell: string): number | undefined {
  const score = parseNumberCell(cell);
  return score !== null && Number.isSafeInteger(score) ? score : undefined;
}

export function readScoreRow(
  { rowNumber, cells }: CsvRow,
  { detailIndexes, players }: CsvColumns,
): Result<ScoreRow, CsvCellError> {
  const errors: CsvCellError[] = [];
  const getCell = (columnIndex: number | undefined): string =>
    columnIndex === undefined ? '' : (cells[columnIndex] ?? '');

  /** Returns `null` for a blank cell, and for an invalid one after recording its error. */
  function readCell<Value>(
    columnIndex: number | undefined,
    parseCell: (cell: string) => Value | undefined,
    errorKind: CsvCellError['kind'],
  ): Value | null {
    const cell = getCell(columnIndex);
    const value = isBlankCell(cell) ? null : parseCell(cell);
    if (value === undefined) {
      errors.push({ kind: errorKind, rowNumber, value: truncateText(cell) });
    }
    return value ?? null;
  }

  function parsePlayerId(cell: string): PlayerId | undefined {
    const nameKey = getCaseInsensitiveKey(unescapeCsvName(cell));
    return players.find(({ name }) => getCaseInsensitiveKey(name) === nameKey)?.id;
  }

  const details = {
    dealerPlayerId: readCell(detailIndexes.dealer, parsePlayerId, 'csvUnknownPlayer'),
    takerId: readCell(detailIndexes.taker, parsePlayerId, 'csvUnknownPlayer'),
    contract: readCell(detailIndexes.contract, parseContract, 'csvUnknownContract'),
    partnerId: readCell(detailIndexes.partner, parsePlayerId, 'csvUnknownPlayer'),
    oudlers: readCell(
      detailIndexes.oudlers,
      (cell) => OUDLER_COUNTS.find((count) => count === parseNumberCell(cell)),
      'csvInvalidOudlers',
    ),
    takerPoints: readCell(detailIndexes.points, parseTakerPoints, 'csvInvalidPoints'),
  };
  const scores: ScoreRow['scores'] = {};
  for (const { id, columnIndex } of players) {
    const score = readCell(columnIndex, parseScore, 'csvInvalidScore');
    if (score !== null) {
      scores[id] = score;
    }
  }
  const kind = KINDS_BY_NAME.get(getContractKey(getCell(detailIndexes.contract))) ?? 'imported';
  const [firstError] = errors;
  return firstError
    ? createFailure(firstError)
    : createSuccess({ rowNumber, label: getCell(detailIndexes.round), kind, details, scores });
}
