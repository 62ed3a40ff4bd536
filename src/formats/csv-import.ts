import { sumBy } from 'es-toolkit/math';

import type { IncomingPlayer } from '@/domain/game-transfer';
import { MAX_ROUND_COUNT } from '@/domain/limits';
import { collectResults, createFailure, createSuccess, type Result } from '@/domain/result';

import { parseNumberCell } from './csv-cells';
import { type CsvColumns, readCsvColumns } from './csv-columns';
import type { CsvError } from './csv-error';
import { readScoreRow, type ScoreRow } from './csv-row';
import { type CsvRow, readCsvTable } from './csv-table';

export interface ScoreSheet {
  players: IncomingPlayer[];
  rows: ScoreRow[];
  /** With no contract column, the rows may be running totals. */
  isPlain: boolean;
  /** The number of the last row, if it was dropped as a total. */
  totalRowNumber: number | null;
}

const TOTAL_LABEL_PATTERN = /^(grand )?(total|totaux|sum|somme)/i;
const TOO_MANY_ROUNDS = createFailure({ kind: 'tooManyRounds', limit: MAX_ROUND_COUNT });

/** Moves a "Total" written in any detail column of `row` to its `label`. */
function readLastRow(row: CsvRow, columns: CsvColumns): Result<ScoreRow, CsvError> {
  const label = row.cells.find(
    (cell) => TOTAL_LABEL_PATTERN.test(cell) && !columns.players.some(({ name }) => name === cell),
  );
  const scoreRow = readScoreRow(
    { ...row, cells: row.cells.map((cell) => (cell === label ? '' : cell)) },
    columns,
  );
  return scoreRow.ok && label ? createSuccess({ ...scoreRow.value, label }) : scoreRow;
}

/** A last row that has a round number is always a round. */
function findTotalRow(
  rows: ScoreRow[],
  players: IncomingPlayer[],
): Result<ScoreRow | null, CsvError> {
  const lastRow = rows.at(-1);
  const earlierRows = rows.slice(0, -1);
  if (!lastRow || earlierRows.length === 0 || parseNumberCell(lastRow.label) !== null) {
    return createSuccess(null);
  }
  const equalsColumnSums = players.every(
    ({ id }) => (lastRow.scores[id] ?? 0) === sumBy(earlierRows, ({ scores }) => scores[id] ?? 0),
  );
  if (equalsColumnSums) {
    return createSuccess(lastRow);
  }
  if (!TOTAL_LABEL_PATTERN.test(lastRow.label)) {
    return createSuccess(null);
  }
  const equalsRunningTotals = players.every(
    ({ id }) =>
      (lastRow.scores[id] ?? 0) ===
      (earlierRows.findLast(({ scores }) => id in scores)?.scores[id] ?? 0),
  );
  return equalsRunningTotals
    ? createSuccess(lastRow)
    : createFailure({ kind: 'csvWrongTotal', rowNumber: lastRow.rowNumber });
}

/** A numbered row with nothing else is an unused line of a score sheet template. */
function hasContent({ scores, details }: ScoreRow): boolean {
  return Object.keys(scores).length > 0 || details.takerId !== null || details.contract !== null;
}

/** Reads the cells. `convertScoreSheet` then checks that the rows are valid rounds. */
export function decodeScoreSheet(text: string): Result<ScoreSheet, CsvError> {
  const table = readCsvTable(text);
  if (!table) {
    return createFailure({ kind: 'csvHeaderMissing' });
  }
  if (table.rows.length > MAX_ROUND_COUNT + 1) {
    return TOO_MANY_ROUNDS;
  }
  const columns = readCsvColumns(table);
  if (!columns.ok) {
    return columns;
  }
  const allRows = collectResults(
    table.rows.map((row) =>
      row === table.rows.at(-1)
        ? readLastRow(row, columns.value)
        : readScoreRow(row, columns.value),
    ),
  );
  if (!allRows.ok) {
    return allRows;
  }
  const players = columns.value.players.map(({ id, name }) => ({ id, name }));
  const filledRows = allRows.value.filter(hasContent);
  const totalRow = findTotalRow(filledRows, players);
  if (!totalRow.ok) {
    return totalRow;
  }
  const rows = filledRows.filter((row) => row !== totalRow.value);
  const isPlain = !('contract' in columns.value.detailIndexes);
  if (isPlain && rows.length === 0) {
    return createFailure({ kind: 'csvHeaderMissing' });
  }
  return rows.length > MAX_ROUND_COUNT
    ? TOO_MANY_ROUNDS
    : createSuccess({ players, rows, isPlain, totalRowNumber: totalRow.value?.rowNumber ?? null });
}
