import { sumBy } from 'es-toolkit/math';

import type { PlayerId } from '@/domain/player';
import { getSearchKey } from '@/domain/text';

import { parseNumberCell } from './csv-cells';
import type { CsvColumns } from './csv-columns';
import type { ScoreRow } from './csv-row';
import type { CsvRow } from './csv-table';

const TOTAL_LABEL = '(grand |sous[- ]?|sub[- ]?)?(totals?|totaux|sum|somme|cumul)';
const TOTAL_PREFIX_PATTERN = new RegExp(`^${TOTAL_LABEL}\\b`);
const TOTAL_CELL_PATTERN = new RegExp(`^${TOTAL_LABEL}( general| final)? ?:?$`);

/** Outside the `round` column the label must be the whole cell, since a note may start with it. */
export function hasTotalLabel({ cells }: CsvRow, { detailIndexes, players }: CsvColumns): boolean {
  const keys = cells.map(getSearchKey);
  const roundKey = detailIndexes.round === undefined ? '' : (keys[detailIndexes.round] ?? '');
  if (parseNumberCell(roundKey) !== null) {
    return false;
  }
  const isPlayerName = (key: string): boolean =>
    players.some(({ name }) => getSearchKey(name) === key);
  return (
    TOTAL_PREFIX_PATTERN.test(roundKey) ||
    keys.some((key) => TOTAL_CELL_PATTERN.test(key) && !isPlayerName(key))
  );
}

function sumColumn(rows: ScoreRow[], playerId: PlayerId): number {
  return sumBy(rows, ({ scores }) => scores[playerId] ?? 0);
}

function getLastScore(rows: ScoreRow[], playerId: PlayerId): number {
  return rows.findLast(({ scores }) => playerId in scores)?.scores[playerId] ?? 0;
}

/** Whether the numbers of `totalRow` agree with `rows`, read as deltas or as running totals. */
export function isCorrectTotal(
  totalRow: CsvRow,
  rows: ScoreRow[],
  { players }: CsvColumns,
): boolean {
  const totals = players
    .map(({ id, columnIndex }) => ({
      id,
      total: parseNumberCell(totalRow.cells[columnIndex] ?? ''),
    }))
    .filter(({ total }) => total !== null);
  return (
    totals.every(({ id, total }) => total === sumColumn(rows, id)) ||
    totals.every(({ id, total }) => total === getLastScore(rows, id))
  );
}

/** The last row, if it equals the column sums and has no round number, taker or contract. */
export function findUnlabelledTotalRow(rows: ScoreRow[], playerIds: PlayerId[]): ScoreRow | null {
  const lastRow = rows.at(-1);
  const earlierRows = rows.slice(0, -1);
  if (!lastRow || earlierRows.length === 0) {
    return null;
  }
  const { label, kind, details, scores } = lastRow;
  const isTotal =
    parseNumberCell(label) === null &&
    kind === 'imported' &&
    details.takerId === null &&
    details.contract === null &&
    playerIds.every((playerId) => (scores[playerId] ?? 0) === sumColumn(earlierRows, playerId));
  return isTotal ? lastRow : null;
}
