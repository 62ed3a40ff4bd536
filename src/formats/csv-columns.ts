import { createPlaceholderPlayerId, type IncomingPlayer } from '@/domain/game-transfer';
import { MAX_SEAT_COUNT, MIN_ACTIVE_PLAYER_COUNT } from '@/domain/limits';
import { validatePlayerNames } from '@/domain/player';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { getSearchKey } from '@/domain/text';

import {
  CSV_DETAIL_COLUMNS,
  type CsvDetailColumn,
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

/** A column with one of these names is ignored, unless it holds scores. */
const ANNOTATION_COLUMN_PATTERN =
  /^(total|sum|somme|date|notes?|comments?|commentaires?|remarques?)$/;

export function readCsvColumns({ header, rows }: CsvTable): Result<CsvColumns, CsvError> {
  const detailIndexes: CsvColumns['detailIndexes'] = {};
  const playerColumns: CsvColumns['players'] = [];

  header.cells.forEach((cell, columnIndex) => {
    const key = getSearchKey(cell);
    // Only the first column of a name is a detail: a later "Points" is a player.
    const detailColumn = CSV_DETAIL_COLUMNS.find(
      (column) => !(column in detailIndexes) && DETAIL_COLUMN_NAMES[column].includes(key),
    );
    const isAnnotation =
      ANNOTATION_COLUMN_PATTERN.test(key) &&
      !rows.some(({ cells }) => parseNumberCell(cells[columnIndex] ?? ''));
    if (detailColumn) {
      detailIndexes[detailColumn] = columnIndex;
    } else if (cell !== '' && !isAnnotation) {
      playerColumns.push({
        id: createPlaceholderPlayerId(playerColumns.length),
        name: unescapeCsvName(cell),
        columnIndex,
      });
    }
  });

  // Hand-made sheets number their rounds in an untitled column before the first player.
  const precedingIndex = (playerColumns[0]?.columnIndex ?? 0) - 1;
  if (header.cells[precedingIndex] === '') {
    detailIndexes.round ??= precedingIndex;
  }

  if (playerColumns.length < MIN_ACTIVE_PLAYER_COUNT) {
    return createFailure({ kind: 'csvHeaderMissing' });
  }
  if (playerColumns.length > MAX_SEAT_COUNT) {
    return createFailure({ kind: 'tooManySeats', limit: MAX_SEAT_COUNT });
  }
  const players = validatePlayerNames(playerColumns);
  return players.ok ? createSuccess({ detailIndexes, players: players.value }) : players;
}
