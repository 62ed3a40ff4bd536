import { createPlaceholderPlayerId, type IncomingPlayer } from '@/domain/game-transfer';
import { MAX_SEAT_COUNT, MIN_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import { validatePlayerNames } from '@/domain/player';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { getSearchKey } from '@/domain/text';

import {
  CSV_DETAIL_COLUMNS,
  type CsvDetailColumn,
  isAnnotationHeader,
  isBlankCell,
  parseNumberCell,
  unescapeCsvName,
} from './csv-cells';
import type { CsvError } from './csv-error';
import type { CsvTable } from './csv-table';

export interface CsvColumns {
  detailIndexes: Partial<Record<CsvDetailColumn, number>>;
  players: (IncomingPlayer & { columnIndex: number })[];
}

/** Search keys of the accepted header names. */
const DETAIL_COLUMN_NAMES: Record<CsvDetailColumn, string[]> = {
  round: ['round', 'deal', 'hand', 'donne', 'manche', 'tour', 'partie', '#', 'n°', 'no.', 'numero'],
  dealer: ['dealer', 'donneur'],
  taker: ['taker', 'preneur'],
  contract: ['contract', 'contrat'],
  partner: ['partner', 'appele', 'partenaire'],
  oudlers: ['oudlers', 'bouts'],
  points: ['points'],
};

/** A column such as "Total" with no score other than 0, or any column with only text. */
function isAnnotationColumn(headerCell: string, cells: string[]): boolean {
  if (isAnnotationHeader(headerCell)) {
    return cells.every((cell) => (parseNumberCell(cell) ?? 0) === 0);
  }
  const filledCells = cells.filter((cell) => !isBlankCell(cell));
  // A single text cell may be a mistyped score, which is reported instead.
  return filledCells.length > 1 && filledCells.every((cell) => !/\d/.test(cell));
}

export function readCsvColumns({ header, rows }: CsvTable): Result<CsvColumns, CsvError> {
  const detailIndexes: CsvColumns['detailIndexes'] = {};
  const playerColumns: CsvColumns['players'] = [];
  const getColumnCells = (columnIndex: number): string[] =>
    rows.map(({ cells }) => cells[columnIndex] ?? '');

  for (const [columnIndex, cell] of header.cells.entries()) {
    const key = getSearchKey(cell);
    // Only the first column of a name is a detail: a later "Points" is a player.
    const detailColumn = CSV_DETAIL_COLUMNS.find(
      (column) => !(column in detailIndexes) && DETAIL_COLUMN_NAMES[column].includes(key),
    );
    if (detailColumn) {
      detailIndexes[detailColumn] = columnIndex;
    } else if (cell !== '' && !isAnnotationColumn(cell, getColumnCells(columnIndex))) {
      playerColumns.push({
        id: createPlaceholderPlayerId(playerColumns.length),
        name: unescapeCsvName(cell),
        columnIndex,
      });
    }
    if (playerColumns.length > MAX_SEAT_COUNT) {
      return createFailure({ kind: 'tooManySeats', limit: MAX_SEAT_COUNT });
    }
  }

  // Hand-made sheets number their rounds in an untitled column before the first player.
  const precedingIndex = (playerColumns[0]?.columnIndex ?? 0) - 1;
  if (header.cells[precedingIndex] === '') {
    detailIndexes.round ??= precedingIndex;
  }

  if (playerColumns.length < MIN_ACTIVE_PLAYER_COUNT) {
    return createFailure({ kind: 'csvHeaderMissing' });
  }
  const players = validatePlayerNames(playerColumns);
  return players.ok ? createSuccess({ detailIndexes, players: players.value }) : players;
}
