import { compact, sortBy } from 'es-toolkit/array';
import { parse } from 'papaparse';

import { MIN_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { normalizeText } from '@/domain/text';

import { isBlankCell } from './csv-cells';
import type { CsvError } from './csv-error';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, empty rows included. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  header: CsvRow;
  /** The non-empty rows after the header. */
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t'];
/** The header must be among this many first rows. */
const HEADER_SEARCH_ROW_COUNT = 50;
/** Wider than a valid score, so that a cell such as "(50)" is reported with its row. */
const NUMERIC_CELL_PATTERN = /^[+\-−–(]? ?\d[\d .,]*[)-]?$/;

interface ParsedRows {
  rows: CsvRow[];
  /** The first row with an unbalanced quote, whose cell absorbs the rows after it. */
  malformedRowNumber: number | null;
}

function parseRows(text: string, delimiter: string, maxRowCount = 0): ParsedRows {
  const { data, errors } = parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const malformedRowIndex = errors.find(({ type }) => type === 'Quotes')?.row;
  return {
    rows: data
      .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells: cells.map(normalizeText) }))
      .filter(({ cells }) => cells.some((cell) => cell !== '')),
    malformedRowNumber: malformedRowIndex === undefined ? null : malformedRowIndex + 1,
  };
}

function countTextCells({ cells }: CsvRow): number {
  return cells.filter((cell) => !isBlankCell(cell) && !NUMERIC_CELL_PATTERN.test(cell)).length;
}

function hasScores({ cells }: CsvRow): boolean {
  return cells.filter((cell) => NUMERIC_CELL_PATTERN.test(cell)).length >= 2;
}

function hasNames(row: CsvRow): boolean {
  return countTextCells(row) >= MIN_ACTIVE_PLAYER_COUNT;
}

/** The first row of names that scores follow before any other names, or that ends the file. */
function findHeader(rows: CsvRow[]): CsvRow | undefined {
  const tableRows = rows.filter((row) => hasNames(row) || hasScores(row));
  return tableRows.find((row, rowIndex) => {
    const nextRow = tableRows[rowIndex + 1];
    return hasNames(row) && (nextRow === undefined || hasScores(nextRow));
  });
}

/**
 * Uses the delimiter that gives the earliest, then widest, header. Papa Parse's own guess counts
 * fields on every row, so a title row or decimal commas mislead it.
 */
export function readCsvTable(rawText: string): Result<CsvTable, CsvError> {
  const text = rawText.replace(/\r\n?/g, '\n');
  const candidates = DELIMITERS.map((delimiter) => {
    const header = findHeader(parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows);
    return header && { delimiter, header };
  });
  const [bestCandidate] = sortBy(compact(candidates), [
    ({ header }): number => header.rowNumber,
    ({ header }): number => -countTextCells(header),
  ]);
  if (!bestCandidate) {
    return createFailure({ kind: 'csvHeaderMissing' });
  }
  const { delimiter, header } = bestCandidate;
  const { rows, malformedRowNumber } = parseRows(text, delimiter);
  return malformedRowNumber === null
    ? createSuccess({ header, rows: rows.filter(({ rowNumber }) => rowNumber > header.rowNumber) })
    : createFailure({ kind: 'csvUnbalancedQuote', rowNumber: malformedRowNumber });
}
