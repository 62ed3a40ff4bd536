import { compact, sortBy } from 'es-toolkit/array';
import { parse } from 'papaparse';

import { MIN_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import { normalizeText } from '@/domain/text';

import { isBlankCell } from './csv-cells';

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
const NUMERIC_CELL_PATTERN = /^[+\-−]?\d[\d .,]*$/;

function parseRows(text: string, delimiter: string, maxRowCount = 0): CsvRow[] {
  return parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount })
    .data.map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells: cells.map(normalizeText) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function countTextCells({ cells }: CsvRow): number {
  return cells.filter((cell) => !isBlankCell(cell) && !NUMERIC_CELL_PATTERN.test(cell)).length;
}

function hasScores({ cells }: CsvRow): boolean {
  return cells.filter((cell) => NUMERIC_CELL_PATTERN.test(cell)).length >= 2;
}

/** The first row of names that a row of scores follows, or that ends the file. */
function findHeader(rows: CsvRow[]): CsvRow | undefined {
  return rows.find((row, rowIndex) => {
    const nextRow = rows[rowIndex + 1];
    return (
      countTextCells(row) >= MIN_ACTIVE_PLAYER_COUNT &&
      (nextRow === undefined || hasScores(nextRow))
    );
  });
}

/**
 * Uses the delimiter that gives the earliest, then widest, header. Papa Parse's own guess counts
 * fields on every row, so a title row or decimal commas mislead it.
 */
export function readCsvTable(rawText: string): CsvTable | null {
  const text = rawText.replace(/\r\n?/g, '\n');
  const candidates = DELIMITERS.map((delimiter) => {
    const header = findHeader(parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT));
    return header && { delimiter, header };
  });
  const [bestCandidate] = sortBy(compact(candidates), [
    ({ header }): number => header.rowNumber,
    ({ header }): number => -countTextCells(header),
  ]);
  if (!bestCandidate) {
    return null;
  }
  const { delimiter, header } = bestCandidate;
  return {
    header,
    rows: parseRows(text, delimiter).filter(({ rowNumber }) => rowNumber > header.rowNumber),
  };
}
