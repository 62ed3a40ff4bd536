import { partition } from 'es-toolkit/array';

import type { IncomingPlayer } from '@/domain/game-transfer';
import { MAX_ROUND_COUNT } from '@/domain/limits';
import { collectResults, createFailure, createSuccess, type Result } from '@/domain/result';

import { type CsvColumns, readCsvColumns } from './csv-columns';
import type { CsvError } from './csv-error';
import { readScoreRow, type ScoreRow } from './csv-row';
import { type CsvRow, readCsvTable } from './csv-table';
import { findUnlabelledTotalRow, hasTotalLabel, isCorrectTotal } from './csv-totals';

interface SheetRows {
  /** Total rows are excluded. */
  rows: ScoreRow[];
  /** The number of the last row that was excluded as a total. */
  totalRowNumber: number | null;
  /** Excluded only because it equals the column sums. Among running totals it is a round. */
  unlabelledTotalRow: ScoreRow | null;
}

export interface ScoreSheet extends SheetRows {
  players: IncomingPlayer[];
  /** With no contract column, the rows may be running totals. */
  isPlain: boolean;
}

/** Allows a subtotal after every round, and a total. */
const MAX_TABLE_ROW_COUNT = 2 * MAX_ROUND_COUNT + 1;
const TOO_MANY_ROUNDS = createFailure({ kind: 'tooManyRounds', limit: MAX_ROUND_COUNT });

/** A numbered row with nothing else is an unused line of a score sheet template. */
function hasContent({ scores, details }: ScoreRow): boolean {
  return Object.keys(scores).length > 0 || details.takerId !== null || details.contract !== null;
}

function readSheetRows(tableRows: CsvRow[], columns: CsvColumns): Result<SheetRows, CsvError> {
  const [labelledRows, otherRows] = partition(tableRows, (row) => hasTotalLabel(row, columns));
  const scoreRows = collectResults(otherRows.map((row) => readScoreRow(row, columns)));
  if (!scoreRows.ok) {
    return scoreRows;
  }
  const rows = scoreRows.value.filter(hasContent);
  const lastRowNumber = rows.at(-1)?.rowNumber ?? 0;
  const finalTotalRow = labelledRows.findLast(({ rowNumber }) => rowNumber > lastRowNumber);
  if (!finalTotalRow) {
    const unlabelledTotalRow = findUnlabelledTotalRow(
      rows,
      columns.players.map(({ id }) => id),
    );
    return createSuccess({
      rows: rows.filter((row) => row !== unlabelledTotalRow),
      totalRowNumber: (unlabelledTotalRow ?? labelledRows.at(-1))?.rowNumber ?? null,
      unlabelledTotalRow,
    });
  }
  const { rowNumber } = finalTotalRow;
  return isCorrectTotal(finalTotalRow, rows, columns)
    ? createSuccess({ rows, totalRowNumber: rowNumber, unlabelledTotalRow: null })
    : createFailure({ kind: 'csvWrongTotal', rowNumber });
}

/** Reads the cells. `convertScoreSheet` then checks that the rows are valid rounds. */
export function decodeScoreSheet(text: string): Result<ScoreSheet, CsvError> {
  const table = readCsvTable(text);
  if (!table.ok) {
    return table;
  }
  if (table.value.rows.length > MAX_TABLE_ROW_COUNT) {
    return TOO_MANY_ROUNDS;
  }
  const columns = readCsvColumns(table.value);
  if (!columns.ok) {
    return columns;
  }
  const sheetRows = readSheetRows(table.value.rows, columns.value);
  if (!sheetRows.ok) {
    return sheetRows;
  }
  const roundCount = sheetRows.value.rows.length;
  const isPlain = !('contract' in columns.value.detailIndexes);
  if (isPlain && roundCount === 0) {
    return createFailure({ kind: 'csvHeaderMissing' });
  }
  const players = columns.value.players.map(({ id, name }) => ({ id, name }));
  return roundCount > MAX_ROUND_COUNT
    ? TOO_MANY_ROUNDS
    : createSuccess({ ...sheetRows.value, players, isPlain });
}
